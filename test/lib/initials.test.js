import { getGroupInitials, getInitials } from '../../src/lib/initials';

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
  ['Canal Run Club', 'CR'],
  ['🏃 Run Club', 'RC'],
  ['⚽', '⚽'],
])('returns the initials of the group %j', (name, expected) => {
  expect(getGroupInitials(name)).toBe(expected);
});
