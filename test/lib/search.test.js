import { filterByDisplayName } from '../../src/lib/search';

test.each([
  ['Zoë Müller', 'zoe MULLER'],
  ['Zoe', 'Zoë'],
  ['Łukasz Sørensen', 'lukasz sorensen'],
  ['Sam Okafor', '  oka sam '],
  ['Siobhán O’Neil', "o'neil"],
  ['İpek Yılmaz', 'ipek yilmaz'],
  ['李明', '李'],
  ['Sam Okafor', ' '],
])('finds %j by %j', (displayName, searchText) => {
  expect(filterByDisplayName([{ displayName }], searchText)).toHaveLength(1);
});

test.each(['sam kim', '.*'])('does not find Sam Okafor by %j', (searchText) => {
  expect(filterByDisplayName([{ displayName: 'Sam Okafor' }], searchText)).toEqual([]);
});
