// The states that no feature's screenshot file captures.
import { setPremium } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';
import { waitForContent } from '../support/interactions.js';

/** Every API route except `/me`, without which no screen is shown. */
const SCREEN_DATA_URL = /\/api\/v1\/(?!me$)/;

const buildPaths = ({ group, series, occurrence }) => ({
  group: `/groups/${group.id}`,
  members: `/groups/${group.id}?tab=members`,
  analytics: `/groups/${group.id}?tab=analytics`,
  'group-create': '/groups/new',
  'group-edit': `/groups/${group.id}/edit`,
  'group-notifications': `/groups/${group.id}/notifications`,
  'admin-events': `/groups/${group.id}/events`,
  'one-off': `/groups/${group.id}/one-off`,
  series: `/series/${series.id}`,
  'occurrence-edit': `/events/${occurrence.id}/edit`,
  attendance: `/events/${occurrence.id}/attendance`,
  teams: `/events/${occurrence.id}/teams`,
  invitation: `/join/${group.inviteCode}`,
  'poll-editor': `/groups/${group.id}/polls/new`,
  announcement: `/groups/${group.id}/announcement`,
  break: `/groups/${group.id}/break`,
  'usual-answer': `/groups/${group.id}/usual-answer`,
  'members-away': `/groups/${group.id}/away`,
  join: '/join',
});

const ADMIN_SCREEN_NAMES = [
  'teams',
  'group-edit',
  'group-notifications',
  'admin-events',
  'one-off',
  'poll-editor',
  'announcement',
  'break',
  'usual-answer',
  'members-away',
];
const SCREEN_NAMES_BY_STATE = {
  loading: [...ADMIN_SCREEN_NAMES, 'occurrence-edit', 'attendance', 'invitation'],
  error: [...ADMIN_SCREEN_NAMES, 'occurrence-edit', 'attendance', 'invitation', 'group'],
  offline: [
    ...ADMIN_SCREEN_NAMES,
    'group',
    'members',
    'analytics',
    'series',
    'group-create',
    'invitation',
    'join',
  ],
  'read-only': [...ADMIN_SCREEN_NAMES, 'occurrence-edit', 'series', 'analytics'],
};

/** Opens each screen of `state`, and captures it once `enterState` has resolved. */
async function captureScreens({ page, capture, content, state, enterState }) {
  test.slow();
  for (const screenName of SCREEN_NAMES_BY_STATE[state]) {
    await page.context().setOffline(false);
    await page.goto(buildPaths(content)[screenName]);
    await enterState();
    await capture(`${screenName}-${state}`);
  }
}

test('screens while loading', async ({ api, openApp, capture }) => {
  const content = await api.createOpenOccurrence();
  const page = await openApp(content.admin, '/join');
  await waitForContent(page);
  await page.route(SCREEN_DATA_URL, () => {});
  async function enterState() {
    await expect(page.getByRole('button', { name: /^(Back|Close)$/ })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
  }
  await captureScreens({ page, capture, content, state: 'loading', enterState });
});

test('screens after a failed request', async ({ api, openApp, capture }) => {
  const content = await api.createOpenOccurrence();
  const page = await openApp(content.admin, '/join');
  await waitForContent(page);
  await page.route(SCREEN_DATA_URL, (route) => route.abort());
  const enterState = () => expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreens({ page, capture, content, state: 'error', enterState });
});

test('screens offline', async ({ api, openApp, capture }) => {
  const content = await api.createOpenOccurrence({ memberCount: 3 });
  const page = await openApp(content.admin);
  async function enterState() {
    await waitForContent(page);
    await page.context().setOffline(true);
    await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  }
  await captureScreens({ page, capture, content, state: 'offline', enterState });
});

test('screens of a read-only group', async ({ api, openApp, capture }) => {
  const admin = await api.createUser();
  await setPremium(admin, 'active');
  await api.createGroup(admin, { name: 'Earlier group' });
  const group = await api.createGroup(admin);
  const series = await api.createSeries(admin, group);
  const [occurrence] = await api.listOccurrences(admin, group);
  await setPremium(admin, 'lapsed');
  const page = await openApp(admin);
  async function enterState() {
    await waitForContent(page);
    await expect.soft(page.getByText(/read-only/).filter({ visible: true })).toBeVisible();
  }
  const content = { group, series, occurrence };
  await captureScreens({ page, capture, content, state: 'read-only', enterState });
});

test('settings on a server without push', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser({ isVerified: true }), '/join');
  await page.route('**/api/v1/me/notification-preferences', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isPushAvailable: false } });
  });
  await page.goto('/settings');
  await expect(page.getByRole('switch', { name: 'Chat by email' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Chat by push' })).toBeHidden();
  await capture('settings-without-push');
});
