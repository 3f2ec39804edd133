import { describeSchedule, listMonthlyOptions } from '../../../src/features/series/schedule-text';
import { buildSeries } from '../../support/builders';

test.each([
  ['2027-02-04', ['On the 4th', 'First Thursday', 'Last Thursday']],
  ['2027-01-28', ['On the 28th', 'Fourth Thursday', 'Last Thursday']],
  ['2027-01-31', ['On the 31st', 'Last Sunday']],
])('offers the monthly patterns of %s', (anchorDate, expectedLabels) => {
  expect(listMonthlyOptions(anchorDate).map(({ label }) => label)).toEqual(expectedLabels);
});

test.each([
  ['Tuesdays', { frequency: 'weekly' }],
  ['Every 2 weeks on Tuesday', { frequency: 'biweekly' }],
  ['Monthly on the 12th', { frequency: 'monthly' }],
  ['Second Tuesday of the month', { frequency: 'monthly', monthlyMode: 'nth_weekday' }],
  [
    'Last Friday of the month',
    { frequency: 'monthly', monthlyMode: 'nth_weekday', anchorDate: '2027-01-29' },
  ],
])('describes a schedule as "%s"', (expectedPattern, schedule) => {
  expect(describeSchedule(buildSeries(schedule))).toContain(`${expectedPattern} · `);
});
