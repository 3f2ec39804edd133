import { filterTimeZones, formatUtcOffset } from '../../../src/features/groups/time-zones';

const TIME_ZONES = [
  { id: 'Pacific/Auckland', city: 'Auckland', searchText: 'auckland new zealand' },
  { id: 'Europe/London', city: 'London', searchText: 'london united kingdom' },
  { id: 'America/New_York', city: 'New York', searchText: 'new york united states' },
];

test.each([
  ['no text puts the selected zone first', ' ', ['London', 'Auckland', 'New York']],
  ['a city ranks above a country', 'New', ['New York', 'Auckland']],
  ['every word must match', 'london, United ', ['London']],
  ['accents are ignored', 'Nëw Yórk', ['New York']],
  ['an unknown name matches nothing', 'Atlantis', []],
])('%s', (_, searchText, expectedCities) => {
  const timeZones = filterTimeZones(TIME_ZONES, searchText, 'Europe/London');

  expect(timeZones.map(({ city }) => city)).toEqual(expectedCities);
});

test.each([
  [0, 'GMT'],
  [60, 'GMT+1'],
  [345, 'GMT+5:45'],
  [-210, 'GMT−3:30'],
])('an offset of %i minutes reads %s', (utcOffsetMin, expectedText) => {
  expect(formatUtcOffset(utcOffsetMin)).toBe(expectedText);
});
