import { expect, LOGINS, test } from '../support/fixtures.js';
import { createStoreAccount, refuseReceipts } from '../support/store.js';

const TEXT_BY_OUTCOME = {
  cancelled: /Purchase cancelled/,
  pending: /waiting for approval/,
  failed: /store couldn’t finish/,
  expired: /subscription has ended/,
};

async function openPaywall({ api, openApp, request }, outcome) {
  const user = await api.createUser();
  const buildDeviceOptions = await createStoreAccount(request, outcome);
  return openApp(user, '/paywall', buildDeviceOptions(user));
}

test('paywall', async ({ api, openApp, request, capture }) => {
  const page = await openPaywall({ api, openApp, request });
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
  await capture('paywall', { includeNarrow: true });

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: /^Continue/ })).toBeDisabled();
  await capture('paywall-offline');
});

for (const [outcome, text] of Object.entries(TEXT_BY_OUTCOME)) {
  test(`paywall after the outcome ${outcome}`, async ({ api, openApp, request, capture }) => {
    const page = await openPaywall({ api, openApp, request }, outcome);
    await page.getByRole('button', { name: /^Continue/ }).click();
    await expect(page.getByText(text)).toBeVisible();
    await capture(`paywall-${outcome}`);
  });
}

test('paywall without plans', async ({ api, openApp, request, capture }) => {
  const page = await openPaywall({ api, openApp, request }, 'unavailable');
  await expect(page.getByText('Ask for Premium')).toBeVisible();
  await capture('paywall-unavailable');

  await page.route('**/dev/store/*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Prices didn’t load')).toBeVisible();
  await capture('paywall-error');

  await page.route('**/dev/store/*', () => {});
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('paywall-loading');
});

for (const outcome of ['purchased', 'unavailable']) {
  test(`paywall at the group limit, ${outcome}`, async ({ api, openApp, request, capture }) => {
    const user = await api.createUser();
    const currentGroup = await api.createGroup(await api.createUser(), { name: 'Football' });
    await api.joinGroup(user, currentGroup);
    const { inviteCode } = await api.createGroup(await api.createUser(), { name: 'Chess Club' });
    const buildDeviceOptions = await createStoreAccount(request, outcome);
    const page = await openApp(user, `/join/${inviteCode}`, buildDeviceOptions(user));
    await page.getByRole('button', { name: 'Join group' }).click();
    await expect(page.getByText(/Joining Chess Club/)).toBeVisible();
    await expect(page.getByText('Leave Football')).toBeVisible();
    await capture(outcome === 'purchased' ? 'paywall-joining' : 'paywall-joining-without-store', {
      includeNarrow: true,
    });
  });
}

test('paywall with an unconfirmed purchase', async ({ api, openApp, request, capture }) => {
  const page = await openPaywall({ api, openApp, request });
  await refuseReceipts(page);
  await page.getByRole('button', { name: /^Continue/ }).click();
  await expect(page.getByText(/Your purchase is safe/)).toBeVisible();
  await capture('paywall-unconfirmed');
});

test('paywall with Premium', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.admin), '/paywall');
  await expect(page.getByText('You have Premium')).toBeVisible();
  await capture('paywall-active');
});

test('premium settings after a lapse', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.lapsed), '/settings');
  await page
    .getByText('Renew Premium')
    .evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await capture('premium-lapsed', { includeNarrow: true });
});

test('calendar feed', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.signIn(LOGINS.admin), '/settings');
  await page.getByRole('button', { name: 'Calendar feed' }).click();
  await expect(page.getByText(/\.ics$/)).toBeVisible();
  await capture('calendar-feed', { includeNarrow: true });
});
