import { createApiError } from '../../src/api/errors';

test.each([
  ['put', '/series/1/standing-answer', undefined, /may have gone through/],
  ['post', '/occurrences/1/lineup/split', { status: 504 }, /may have gone through/],
  ['get', '/groups', undefined, /try again/],
  ['post', '/series/1/preview', undefined, /try again/],
])('%s %s with the response %j reads %s', (method, url, response, expected) => {
  expect(createApiError({ config: { method, url }, response }).message).toMatch(expected);
});
