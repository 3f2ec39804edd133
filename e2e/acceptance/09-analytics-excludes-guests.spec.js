import { completeOccurrence, putAttendance } from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

test('four attendees with three guests average 4', async ({ api, openApp }) => {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({ memberCount: 4 });
  for (const [index, guests] of [2, 1, 0, 0].entries()) {
    await api.putRsvp(members[index], occurrence, { guests });
  }
  await completeOccurrence(occurrence);
  await putAttendance(api, admin, occurrence, members, true);
  const page = await openApp(admin, `/groups/${group.id}`);

  await page.getByRole('tab', { name: 'Analytics' }).click();

  const averageCard = page.getByRole('heading', { name: 'Average attendance' }).locator('..');
  await expect(averageCard.getByText('4', { exact: true })).toBeVisible();
});
