import { mergeBreaks } from '../../../src/features/breaks/break-entries';

const OCCURRENCES = [
  { id: 'first', localStartsAt: '2027-01-12T19:00:00', breakId: null },
  { id: 'second', localStartsAt: '2027-01-19T19:00:00', breakId: null },
];

test.each([
  ['between the dates around it', '2027-01-13', '2027-01-18', false, ['first', 'break', 'second']],
  ['first once it has begun', '2027-01-01', '2027-01-11', false, ['break', 'first', 'second']],
  ['last if it is distant', '2027-08-01', '2027-08-14', false, ['first', 'second', 'break']],
  ['nowhere before its page is loaded', '2027-08-01', '2027-08-14', true, ['first', 'second']],
  ['nowhere once it is over', '2027-01-01', '2027-01-09', false, ['first', 'second']],
])('lists a break %s', (_, startDate, endDate, hasNextPage, expected) => {
  const breaks = [{ id: 'break', startDate, endDate }];

  const entries = mergeBreaks(OCCURRENCES, breaks, {
    localTime: '2027-01-10T12:00:00',
    hasNextPage,
  });

  expect(entries.map(({ id }) => id)).toEqual(expected);
});
