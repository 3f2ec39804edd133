import { setPremium } from '../support/commands.js';
import { expect, LOGINS, test } from '../support/fixtures.js';

const MEMBERS_URL = '**/api/v1/groups/*/members';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh III';

async function getMembersPath(api, user) {
  const group = await api.findGroup(user, 'Tuesday Football');
  return `/groups/${group.id}?tab=members`;
}

async function openMembers(api, openApp, login = LOGINS.admin) {
  const user = await api.signIn(login);
  const page = await openApp(user, await getMembersPath(api, user));
  await expect(page.getByText('Sam Okafor')).toBeVisible();
  return page;
}

test('members', async ({ api, openApp, capture }) => {
  const page = await openMembers(api, openApp);
  await capture('members', { includeNarrow: true });

  await page.getByRole('searchbox').fill('xyz');
  await capture('members-no-match');

  await page.getByRole('searchbox').fill('omar');
  await page.getByRole('button', { name: /Omar Said/ }).click();
  await capture('members-actions', { includeNarrow: true });

  await page.getByRole('button', { name: 'Remove from group' }).click();
  await expect(page.getByRole('switch', { name: 'Replace the invite code' })).toBeVisible();
  await capture('members-remove', { includeNarrow: true });
});

test('members as a member', async ({ api, openApp, capture }) => {
  await openMembers(api, openApp, LOGINS.free);
  await capture('members-as-member');
});

test('invitation', async ({ api, openApp, capture }) => {
  const page = await openMembers(api, openApp);
  await page.getByRole('button', { name: 'Invite people' }).click();
  await capture('members-invite', { includeNarrow: true });

  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByRole('button', { name: 'New invite code' }).click();
  await capture('members-new-code');
});

test('members of a new group', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  await api.createGroup(admin);
  const page = await openApp(admin, await getMembersPath(api, admin));
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await capture('members-empty');

  await page.getByRole('button', { name: /Sam Okafor/ }).click();
  await capture('members-last-admin');
});

test('members of a read-only group', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  await setPremium(admin, 'active');
  await api.createGroup(admin, { name: 'Earlier group' });
  await api.addMembers(await api.createGroup(admin), 1, { displayName: LONG_NAME });
  await setPremium(admin, 'lapsed');
  const page = await openApp(admin, await getMembersPath(api, admin));
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await capture('members-read-only', { includeNarrow: true });
});

test('members loading and failed', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, 'Tuesday Football');
  const page = await openApp(admin, `/groups/${group.id}`);
  const pendingRoute = new Promise((resolve) => page.route(MEMBERS_URL, resolve));
  await page.getByRole('tab', { name: 'Members' }).click();
  await capture('members-loading');

  await page.context().setOffline(true);
  await (await pendingRoute).abort('internetdisconnected');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('members-error');
});

test('new members and the last admin', async ({ api, openApp, capture }) => {
  const { admin, group } = await api.createOpenOccurrence({ memberCount: 5 });
  const page = await openApp(admin, `/groups/${group.id}?tab=chat`);
  await expect(page.getByText(/3 others joined/)).toBeVisible();
  await capture('chat-new-members');

  await page.getByRole('button', { name: 'More options' }).click();
  await expect(page.getByText(/make someone else an admin/)).toBeVisible();
  await capture('group-menu-last-admin');

  await page.getByRole('button', { name: 'Edit group' }).click();
  await page.getByRole('button', { name: /Increase/ }).click();
  await page.getByText(/Existing ones keep/).scrollIntoViewIfNeeded();
  await capture('group-edit-threshold');
});

test('a new admin is told on Groups', async ({ api, openApp, capture }) => {
  const { admin, members } = await api.createOpenOccurrence({ memberCount: 1 });
  const page = await openApp(members[0], '/');
  await expect(page.getByRole('button', { name: 'I’m in' })).toBeVisible();

  await api.delete(admin, '/me');

  await expect(page.getByText(/You’re now an admin/)).toBeVisible();
  await capture('groups-promoted', { includeNarrow: true });
});
