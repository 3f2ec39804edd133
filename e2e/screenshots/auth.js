import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';
import { requestSignInPath } from '../support/sign-in-links.js';

async function fillCredentials(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('not the password');
}

test('sign in', async ({ openApp, capture }) => {
  const page = await openApp(null);
  await fillCredentials(page, 'sam@example.com');
  await page.getByLabel('Password', { exact: true }).blur();
  await capture('sign-in', { includeNarrow: true });
});

test('sign in with a wrong password', async ({ api, openApp, capture }) => {
  const user = await api.createUser();
  const page = await openApp(null);
  await fillCredentials(page, user.email);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-refused');
});

test('sign-in link sent', async ({ openApp, capture }) => {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'Email' }).fill('ana.ruiz@example.com');
  await pressButton(page, 'Email me a sign-in link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await capture('sign-in-link-sent');
});

test('sign-in link expired', async ({ openApp, capture }) => {
  const page = await openApp(null, '/sign-in-link/expired');
  await expect(page.getByText('This link no longer works')).toBeVisible();
  await capture('sign-in-link-expired');
});

test('sign-in link of another account', async ({ api, mailbox, openApp, capture }) => {
  const path = await requestSignInPath(api, mailbox, (await api.createUser()).email);
  const page = await openApp(await api.createUser(), path);
  await expect(page.getByText('Switch accounts?')).toBeVisible();
  await capture('sign-in-link-switch');

  await pressButton(page, 'Switch accounts');
  await expect(page.getByText('Set a password?')).toBeVisible();
  await capture('sign-in-link-password', { includeNarrow: true });
});

test('email verification after joining', async ({ api, openApp, capture }) => {
  const { members, group } = await api.createOpenOccurrence({ memberCount: 1 });
  const page = await openApp(members[0], `/groups/${group.id}`);
  const card = page.getByRole('button', { name: /Confirm your email/ });
  await expect(card).toBeVisible();
  await capture('group-unverified');

  await card.click();
  await capture('email-verification', { includeNarrow: true });

  await pressButton(page, 'Wrong address?');
  await expect(page.getByRole('button', { name: 'Send the code' })).toBeVisible();
  await capture('email-change');
});

test('profile setup', async ({ openApp, capture }) => {
  const page = await openApp(null);
  await fillCredentials(page, 'new.player@example.com');
  await pressButton(page, 'Sign in');
  await expect(page.getByText('Set up your profile')).toBeVisible();
  await capture('profile-setup', { includeNarrow: true });
});

test('unknown link', async ({ openApp, capture }) => {
  const page = await openApp(null, '/no/such/page');
  await expect(page.getByText('Nothing here')).toBeVisible();
  await capture('not-found');
});
