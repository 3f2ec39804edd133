import { formatUtcOffset, moveSelectedZoneFirst } from '../../../src/features/groups/time-zones';

test('the selected zone comes first', () => {
  const timeZones = [{ id: 'Asia/Tokyo' }, { id: 'Europe/London' }, { id: 'UTC' }];

  const ids = moveSelectedZoneFirst(timeZones, 'Europe/London').map(({ id }) => id);

  expect(ids).toEqual(['Europe/London', 'Asia/Tokyo', 'UTC']);
});

test.each([
  [0, 'GMT'],
  [60, 'GMT+1'],
  [345, 'GMT+5:45'],
  [-210, 'GMT−3:30'],
])('an offset of %i minutes reads %s', (utcOffsetMin, expectedText) => {
  expect(formatUtcOffset(utcOffsetMin)).toBe(expectedText);
});
