import { completeOccurrence, createCompletedOccurrences } from '../support/attendance.js';
import { setPremium } from '../support/commands.js';
import { expect, LOGINS, test } from '../support/fixtures.js';

async function openSeededGroup(api, openApp, pathSuffix, groupName = 'Tuesday Football') {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, groupName);
  return openApp(admin, `/groups/${group.id}${pathSuffix}`);
}

test('analytics', async ({ api, openApp, capture }) => {
  const page = await openSeededGroup(api, openApp, '?tab=analytics');
  await expect(page.getByText('Average attendance')).toBeVisible();
  await capture('analytics', { includeNarrow: true });
});

test('group opened from the list', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.admin));
  await page.route('**/api/v1/groups/*', () => {});
  await page
    .getByRole('button', { name: /^Tuesday Football/ })
    .last()
    .click();
  await expect(page.getByText('Next up')).toBeVisible();
  await capture('group-from-list');
});

test('analytics loading', async ({ api, openApp, capture }) => {
  const page = await openSeededGroup(api, openApp, '');
  await page.route('**/api/v1/groups/*/analytics', () => {});
  await page.getByRole('tab', { name: 'Analytics' }).click();
  await capture('analytics-loading');
});

test('unmarked occurrence', async ({ api, openApp, capture }) => {
  const page = await openSeededGroup(api, openApp, '?tab=analytics', 'Chapter One Book Club');
  await expect(page.getByText('Not marked yet')).toBeVisible();
  await capture('analytics-unmarked');

  await page.getByRole('button', { name: /Mark attendance/ }).click();
  await page.getByRole('checkbox').nth(3).click();
  await capture('attendance-unsaved', { includeNarrow: true });

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('attendance-discard');
});

test('new group', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const page = await openApp(admin, `/groups/${group.id}?tab=analytics`);
  await expect(page.getByText('No attendance yet')).toBeVisible();
  await capture('analytics-empty');

  await page.getByRole('button', { name: 'See upcoming events' }).click();
  await expect(page.getByRole('button', { name: 'Add a recurring event' })).toBeVisible();
  await capture('admin-events-empty');
});

test('saved attendance', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, 'Tuesday Football');
  const { occurrences } = await api.get(admin, `/groups/${group.id}/analytics`);
  const page = await openApp(admin, `/events/${occurrences.at(-1).id}/attendance`);
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('attendance');

  await page.context().setOffline(true);
  await expect(
    page
      .getByText(/Offline/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await capture('attendance-offline');
});

test('attendance with guests', async ({ api, openApp, capture }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence({ costMinor: 6000 });
  const [host, ...users] = await api.addMembers(group, 3);
  await api.putRsvp(host, occurrence, { answer: 'in', guests: 2 });
  await Promise.all(users.map((user) => api.putRsvp(user, occurrence)));
  await completeOccurrence(occurrence);
  const page = await openApp(admin, `/events/${occurrence.id}/attendance`);
  await page.getByRole('button', { name: /^Decrease guests/ }).click();
  await capture('attendance-guests', { includeNarrow: true });
});

test('attendance with an empty roster', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await api.createOpenOccurrence();
  await completeOccurrence(occurrence);
  const page = await openApp(admin, `/events/${occurrence.id}/attendance`);
  await expect(page.getByText('Nobody said they were in')).toBeVisible();
  await capture('attendance-empty');
});

test('unlisted attendance', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, 'Tuesday Football');
  const { occurrences } = await api.get(admin, `/groups/${group.id}/analytics`);
  const page = await openApp(admin, `/events/${occurrences.at(-1).id}/attendance`);
  await page.getByRole('button', { name: /Add someone/ }).click();
  await expect(page.getByRole('button', { name: 'Tom Berger' })).toBeAttached();
  await capture('attendance-add-someone');

  await page.getByRole('button', { name: 'Tom Berger' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('attendance-unlisted', { includeNarrow: true });
});

test('not held', async ({ api, openApp, capture }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence();
  await completeOccurrence(occurrence);
  const page = await openApp(admin, `/groups/${group.id}?tab=analytics`);
  await expect(page.getByText('Nobody came')).toBeVisible();
  await capture('analytics-unattended');

  await page.getByRole('button', { name: /Did it go ahead/ }).click();
  await page.getByRole('button', { name: 'Mark as not held' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('attendance-not-held-confirmation');

  await page.getByRole('button', { name: 'Yes, it wasn’t held' }).click();
  await expect(page.getByText('This event wasn’t held')).toBeVisible();
  await capture('attendance-not-held');

  await page.goto(`/events/${occurrence.id}`);
  await expect(page.getByText('This event wasn’t held')).toBeVisible();
  await capture('event-not-held', { includeNarrow: true });
});

test('attendance in a read-only group', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  await setPremium(admin, 'active');
  await api.createGroup(admin, { name: 'Earlier group' });
  const group = await api.createGroup(admin);
  const users = await api.addMembers(group, 3);
  const [occurrence] = await createCompletedOccurrences(api, { admin, group, users, count: 1 });
  await setPremium(admin, 'lapsed');
  const page = await openApp(admin, `/events/${occurrence.id}/attendance`);
  await expect(page.getByText('Ana Ruiz')).toBeVisible();
  await capture('attendance-read-only');
});

test('admin event list', async ({ api, openApp, capture }) => {
  const page = await openSeededGroup(api, openApp, '/events');
  await expect(page.getByRole('button', { name: /Cancelled/ })).toBeVisible();
  await capture('admin-events-upcoming');
});

test('past admin event list', async ({ api, openApp, capture }) => {
  const page = await openSeededGroup(api, openApp, '/events?period=past', 'Chapter One Book Club');
  await expect(page.getByText('Not marked')).toBeVisible();
  await capture('admin-events-past', { includeNarrow: true });
});
