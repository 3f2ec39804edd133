import { setPremium } from '../support/commands.js';
import { expect, LOGINS, test } from '../support/fixtures.js';
import { getPushBanner, openAppWithPush } from '../support/push.js';

const PREFERENCES_URL = '**/api/v1/me/notification-preferences';

const waitForSwitches = (page) => expect(page.getByRole('switch').first()).toBeVisible();

test('settings of a Premium user', async ({ api, openApp, capture }) => {
  const page = await openAppWithPush({ api, openApp }, await api.signIn(LOGINS.admin), '/settings');
  await expect(page.getByRole('switch', { name: 'Chat by push' })).toBeChecked();
  await capture('settings', { includeNarrow: true });

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 2000);
  await capture('settings-account');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('settings-sign-out');
});

test('password sheet', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.admin), '/settings');
  await page.getByRole('button', { name: /password/i }).click();
  await expect(page.getByLabel('New password', { exact: true })).toBeVisible();
  await capture('settings-password', { includeNarrow: true });
});

test('settings of a free user who denied notifications', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.free), '/settings');
  await waitForSwitches(page);
  await capture('settings-free-denied', { includeNarrow: true });

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await capture('settings-offline');
});

test('settings of a new account', async ({ api, openApp, capture }) => {
  const user = await api.createUser({ displayName: 'Nina Berg' });
  const page = await openApp(user, '/settings', { notificationPermission: 'undetermined' });
  await waitForSwitches(page);
  await capture('settings-new-account');
});

test('settings while loading and after a failure', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.premium), '/agenda');
  const pendingRoutes = [];
  await page.route(PREFERENCES_URL, (route) => pendingRoutes.push(route));
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible();
  await capture('settings-loading');

  await page.route(PREFERENCES_URL, (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(page.getByRole('button', { name: /Retry|Try again/ })).toBeVisible();
  await capture('settings-error');
});

test('group notifications', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, 'Tuesday Football');
  await waitForSwitches(await openApp(admin, `/groups/${group.id}/notifications`));
  await capture('group-notifications', { includeNarrow: true });
});

test('permission prompt', async ({ api, openApp, capture }) => {
  const admin = await api.signIn(LOGINS.admin);
  const group = await api.findGroup(admin, 'Tuesday Football');
  const page = await openApp(admin, `/groups/${group.id}`, {
    notificationPermission: 'undetermined',
  });
  await expect(page.getByRole('heading', { name: 'Know when it’s on' })).toBeVisible();
  await capture('notification-prompt', { includeNarrow: true });
});

test('push in the preview', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin, { name: 'Thursday Padel' });
  const [member] = await api.addMembers(group, 1);
  await setPremium(member, 'active');
  const page = await openAppWithPush({ api, openApp }, member, '/agenda');
  await api.createSeries(admin, group, { title: 'Doubles' });
  await expect(getPushBanner(page)).toContainText('Doubles');
  await capture('push-banner');
});
