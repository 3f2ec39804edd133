import { createCompletedOccurrences, putAttendance } from '../support/attendance.js';
import { moveOccurrence } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

test('a member added at the start counts as attended', async ({ api, openApp }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence();
  await api.addMembers(group, 1, { displayName: 'Omar Said' });
  await api.putRsvp(admin, occurrence);
  await moveOccurrence(occurrence, -1);
  const page = await openApp(admin, `/events/${occurrence.id}/attendance`);

  await pressButton(page, /Add someone/);
  await pressButton(page, 'Omar Said');
  await pressButton(page, 'Save attendance');

  await expect(page.getByText('Attendance saved')).toBeVisible();
  await moveOccurrence(occurrence, -24 * 60);
  const analytics = await api.get(admin, `/groups/${group.id}/analytics`);
  expect(analytics.averageAttendance).toBe(2);
});

test('an event leaves the average while it is marked as not held', async ({ api, openApp }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const users = await api.addMembers(group, 3);
  const [held, notHeld] = await createCompletedOccurrences(api, { admin, group, users, count: 2 });
  await putAttendance(api, admin, held, users, true);
  const analyticsPage = await openApp(admin, `/groups/${group.id}?tab=analytics`);
  const memberPage = await openApp(users[0], `/events/${notHeld.id}`);
  const page = await openApp(admin, `/events/${notHeld.id}`);
  await expect(analyticsPage.getByText('1.5', { exact: true })).toBeVisible();

  await pressButton(page, 'More options');
  await pressButton(page, 'Mark as not held');
  await pressButton(page, 'Yes, it wasn’t held');

  await expect(memberPage.getByText('This event wasn’t held')).toBeVisible();
  await expect(analyticsPage.getByText(/^3\s*came to the last event/)).toBeVisible();

  await pressButton(page, 'It was held after all');

  await expect(analyticsPage.getByText('1.5', { exact: true })).toBeVisible();
});
