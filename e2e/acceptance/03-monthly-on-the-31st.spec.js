import { addDays, getDaysInMonth } from 'date-fns';

import { expect, test } from '../support/fixtures.js';
import { saveSeries } from '../support/series-editor.js';

function getYearOfNextJanuary31() {
  const earliestDate = addDays(new Date(), 2);
  return earliestDate.getFullYear() + (earliestDate.getMonth() === 0 ? 0 : 1);
}

test('a monthly series on the 31st falls on the last day of February', async ({ api, openApp }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const year = getYearOfNextJanuary31();
  const lastDay = getDaysInMonth(new Date(year, 1));
  const page = await openApp(admin, `/groups/${group.id}/series/new`);

  await saveSeries(page, group, { anchorDate: `${year}-01-31`, frequencyLabel: 'Monthly' });

  await expect(page.getByRole('button', { name: new RegExp(`Feb ${lastDay}`, 'i') })).toBeVisible();
  const [, february] = await api.listOccurrences(admin, group);
  expect(february.localStartsAt).toBe(`${year}-02-${lastDay}T19:00:00`);
});
