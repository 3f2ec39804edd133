import { expect, test } from '../support/fixtures.js';
import { pickDateTime, shiftDate } from '../support/series-editor.js';

test('an admin moves a series, and an answered date keeps its link and answers', async ({
  api,
  openApp,
}) => {
  const { admin, members, group, series, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
  });
  await api.putRsvp(members[0], occurrence);
  const newDate = shiftDate(series.anchorDate, 2);
  const page = await openApp(admin, `/series/${series.id}`);

  await pickDateTime(page, 'First date', newDate);
  await page.getByRole('button', { name: 'Review changes' }).click();
  await page.getByRole('switch', { name: /^Move/ }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.waitForURL((url) => url.pathname === `/groups/${group.id}`);

  const [first] = await api.listOccurrences(members[0], group);
  expect(first).toMatchObject({
    id: occurrence.id,
    localStartsAt: `${newDate}T19:00:00`,
    myRsvp: { answer: 'in' },
  });
});
