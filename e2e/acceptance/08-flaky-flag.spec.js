import { createCompletedOccurrences, putAttendance } from '../support/attendance.js';
import { expect, test } from '../support/fixtures.js';

test('a third no-show flags the member on Members and Analytics', async ({ api, openApp }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const users = await api.addMembers(group, 1, { displayName: 'Omar Said' });
  const occurrences = await createCompletedOccurrences(api, { admin, group, users, count: 3 });
  await putAttendance(api, admin, occurrences[0], users, false);
  await putAttendance(api, admin, occurrences[1], users, false);
  const page = await openApp(admin, `/groups/${group.id}?tab=analytics`);
  await expect(page.getByText('Nobody is flagged')).toBeVisible();

  await page.getByRole('button', { name: /Mark attendance/ }).click();
  await page.getByRole('checkbox', { name: 'Omar Said' }).click();
  await page.getByRole('button', { name: 'Save attendance' }).click();

  await expect(page.getByText('3 no-shows in the last 3 replies')).toBeVisible();
  await expect(page.getByText('Flaky')).toBeVisible();
  await page.getByRole('tab', { name: 'Members' }).click();
  await expect(page.getByRole('button', { name: /Omar Said.*Flaky/ })).toBeVisible();
});
