import { expect, test } from '../support/fixtures.js';
import { buildEmail, pressButton } from '../support/interactions.js';

const CARD_URL = '**/invitations/*/card*';

test('an invitation while signed out', async ({ api, openApp, capture }) => {
  const { group } = await api.createOpenOccurrence({ memberCount: 2 });
  const page = await openApp(null, `/join/${group.inviteCode}`);
  await expect(page.getByRole('heading', { name: group.name })).toBeVisible();
  await capture('invited', { includeNarrow: true });

  await pressButton(page, 'Sign in');
  await capture('invited-sign-in');

  await page.getByRole('textbox', { name: 'Email' }).fill(buildEmail());
  await pressButton(page, 'Email me a sign-in link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await capture('invited-link-sent');
});

test('an invitation with long names while signed out', async ({ api, openApp, capture }) => {
  const admin = await api.createUser({ displayName: 'نور الدين عبد الرحمن حداد' });
  const name = 'The Thursday Evening Walking Football and Social Association';
  const group = await api.createGroup(admin, { name });
  const page = await openApp(null, `/join/${group.inviteCode}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await capture('invited-long', { includeNarrow: true });
});

test('an invitation that is unavailable while signed out', async ({ openApp, capture }) => {
  const page = await openApp(null, '/join/ZZZZ2222');
  await expect(page.getByText('This invitation doesn’t work')).toBeVisible();
  await capture('invited-dead-link');

  const heldRoutes = [];
  await page.route(CARD_URL, (route) => heldRoutes.push(route));
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('invited-loading');

  await heldRoutes[0].abort();
  await expect(page.getByText('Your invitation didn’t load')).toBeVisible();
  await capture('invited-offline');
});
