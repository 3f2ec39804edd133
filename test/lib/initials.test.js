import { findEmoji, getInitials } from '../../src/lib/initials';

test.each([
  ['Sam Okafor', 'SO'],
  ['  ana  maría  ruiz ', 'AR'],
  ['Cher', 'C'],
  ['Sam (coach)', 'SC'],
  ['🏃 Run Club', 'RC'],
  ['E\u0301mile Zola', 'E\u0301Z'],
  ['Ольга Иванова', 'ОИ'],
  ['𠮷田', '𠮷'],
  ['👩🏽‍🚀👍', '👩🏽‍🚀'],
  ['🇵🇹🇬🇧', '🇵🇹'],
  ['', ''],
])('returns the initials of %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['⚽', '⚽'],
  ['go 👩🏽‍🚀👍', '👩🏽‍🚀'],
  ['🇵🇹🇬🇧', '🇵🇹'],
  ['1️⃣', '1️⃣'],
  ['❤️', '❤️'],
  ['ball 1 #', undefined],
  ['', undefined],
])('finds the first emoji in %j', (text, expected) => {
  expect(findEmoji(text)).toBe(expected);
});
