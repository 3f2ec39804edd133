import { splitLinks } from '../../src/lib/links';

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(www.example.com)', ['https://www.example.com']],
  ['Write to pat@example.com', ['mailto:pat@example.com']],
  ['javascript:alert(1) file:///etc/hosts', []],
  ['Kick-off is 19.30, pitch no.2', []],
  ['https://example.com/pitch👍 see you', ['https://example.com/pitch']],
  ['https://example.com/a?b=1❤️', ['https://example.com/a?b=1']],
  ['https://example.com/a🇬🇧', ['https://example.com/a']],
  ['https://example.com/a1️⃣', ['https://example.com/a']],
  ['(https://example.com/a)👨‍👩‍👧', ['https://example.com/a']],
  ['Here👉🏽example.com', ['https://example.com']],
  ['https://example.com/café/東京/12', ['https://example.com/café/東京/12']],
])('the links of "%s" are %j', (text, expectedLinks) => {
  const parts = splitLinks(text);

  expect(parts.map(({ href }) => href).filter(Boolean)).toEqual(expectedLinks);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
