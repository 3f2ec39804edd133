import { expect, LOGINS, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

const LONG_NAME = 'Wednesday Evening Walking Football for the Over Fifties Club';

const waitForText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function openSeededGroup({ api, openApp }, login, groupName, subpath = '') {
  const user = await api.signIn(login);
  const group = await api.findGroup(user, groupName);
  return openApp(user, `/groups/${group.id}${subpath}`);
}

test('groups', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.admin));
  await waitForText(page, 'Your groups');
  await capture('groups', { includeNarrow: true });
});

test('groups, empty and unverified', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser());
  await waitForText(page, 'No groups yet');
  await capture('groups-empty');
  await page.getByRole('button', { name: /Confirm your email/ }).click();
  await waitForText(page, 'Send a new code');
  await capture('email-verification');
});

test('groups, answered offline', async ({ api, openApp, capture }) => {
  const { admin } = await api.createOpenOccurrence({ threshold: 6, rsvpLeadDays: 14 });
  const page = await openApp(admin);
  await waitForText(page, 'Your groups');
  await page.context().setOffline(true);
  await pressButton(page, 'I’m in');
  await waitForText(page, 'Next to answer');
  await capture('groups-answered-offline');
});

test('groups with a read-only group', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.lapsed));
  await waitForText(page, 'Read-only');
  await capture('groups-read-only');
  await page.getByRole('button', { name: /^Chapter One Book Club/ }).click();
  await waitForText(page, 'Renew');
  await capture('group-read-only');
});

test('groups, loading and failed', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser(), '/settings');
  const pendingRoutes = [];
  await page.route('**/api/v1/groups', (route) => pendingRoutes.push(route));
  await page.evaluate(() => localStorage.removeItem('queryCache'));
  await page.goto(new URL('/', page.url()).href);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await capture('groups-loading');
  await page.route('**/api/v1/groups', (route) => route.abort('internetdisconnected'));
  await Promise.all(pendingRoutes.map((route) => route.abort('internetdisconnected')));
  await waitForText(page, 'Retry');
  await capture('groups-error');
});

test('group, upcoming and menus', async ({ api, openApp, capture }) => {
  const page = await openSeededGroup({ api, openApp }, LOGINS.admin, 'Tuesday Football');
  await waitForText(page, 'Next up');
  await capture('group-upcoming', { includeNarrow: true });
  await page.getByText('About this group').scrollIntoViewIfNeeded();
  await capture('group-description');
  await pressButton(page, 'More options');
  await waitForText(page, 'Delete group');
  await capture('group-menu', { includeNarrow: true });
  await pressButton(page, 'Series');
  await waitForText(page, 'Add a series');
  await capture('group-series-menu');
});

test('group, new with a long name', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin, { name: LONG_NAME });
  const page = await openApp(admin, `/groups/${group.id}`);
  await page.getByRole('button', { name: 'Hide these steps' }).click();
  await waitForText(page, 'Nothing planned yet');
  await capture('group-empty', { includeNarrow: true });
  await api.delete(admin, `/groups/${group.id}`);
  await waitForText(page, 'You’re not in this group');
  await capture('group-not-found');
});

test('group, loading', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.free));
  await page.route('**/api/v1/groups/*', () => {});
  await page.getByRole('button', { name: /^Tuesday Football/ }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  await capture('group-loading');
});

test('create group', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser(), '/groups/new');
  await waitForText(page, 'New group');
  await capture('group-create', { includeNarrow: true });
  await pressButton(page, 'Create group');
  await waitForText(page, 'Give the group a name');
  await capture('group-create-invalid');
  await page.getByRole('textbox', { name: 'Name' }).fill('Thursday Padel');
  await waitForText(page, '🎾');
  await capture('group-create-named');
});

test('edit group', async ({ api, openApp, capture }) => {
  const page = await openSeededGroup({ api, openApp }, LOGINS.admin, 'Tuesday Football', '/edit');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await expect(page.getByRole('radio', { name: /^London/ })).toBeVisible();
  await capture('group-time-zones');
  await page.getByLabel('Search city or country').fill('Manchester');
  await waitForText(page, 'For Manchester, England, United Kingdom');
  await capture('group-time-zone-search');
  await page.getByLabel('Search city or country').fill('new york');
  await page.getByRole('radio', { name: /^New York/ }).click();
  await waitForText(page, 'Series keep their start time');
  await capture('group-edit');
});

test('join by code', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser(), '/join');
  await waitForText(page, 'Invite code');
  await capture('join');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ZZZZ-2222');
  await pressButton(page, 'Join group');
  await waitForText(page, 'No group has this code');
  await capture('join-unknown-code');
});

test('invitation', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const { inviteCode } = await api.findGroup(admin, 'Tuesday Football');
  await waitForText(await openApp(await api.createUser(), `/join/${inviteCode}`), 'Join group');
  await capture('invitation', { includeNarrow: true });
  await waitForText(await openApp(admin, `/join/${inviteCode}`), 'Open group');
  await capture('invitation-already-member');
});

test('invitation, refused', async ({ api, openApp, capture }) => {
  const { admin, members, group } = await api.createOpenOccurrence({ memberCount: 1 });
  await api.delete(admin, `/groups/${group.id}/members/${members[0].id}?keepInviteCode=true`);
  const page = await openApp(members[0], `/join/${group.inviteCode}`);
  await waitForText(page, 'You were removed');
  await capture('invitation-removed');
  await waitForText(await openApp(members[0], '/join/ZZZZ2222'), 'Enter a code');
  await capture('invitation-unknown');
});
