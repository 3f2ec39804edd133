import { expect, test } from '../support/fixtures.js';
import { buildEmail, pressButton, signUp } from '../support/interactions.js';
import { findLinks } from '../support/mailbox.js';

/** Returns the path of the emailed link, which is the route that a phone opens in the app. */
async function requestSignInLink(page, mailbox, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a sign-in link');
  const [link] = findLinks(await mailbox.waitForMessage(email, /sign.in/i));
  return new URL(link).pathname;
}

test('a new user confirms the address with the emailed code', async ({ mailbox, openApp }) => {
  const email = buildEmail();
  const page = await openApp(null);
  await signUp(page, email);
  const verificationCard = page.getByRole('button', { name: /Confirm your email/ });

  await verificationCard.click();
  const message = await mailbox.waitForMessage(email, /code/i);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(message.text.match(/\d{6}/)[0]);
  await pressButton(page, 'Confirm');

  await expect(page.getByText('Your email is confirmed.')).toBeVisible();
  await expect(verificationCard).toBeHidden();
});

test('an emailed link signs an existing user in', async ({ api, mailbox, openApp }) => {
  const user = await api.createUser({ displayName: 'Ana Ruiz', isVerified: true });
  const linkPath = await requestSignInLink(await openApp(null), mailbox, user.email);

  const page = await openApp(null, linkPath);
  await pressButton(page, 'Not now');

  await expect(page.getByRole('heading', { name: 'Welcome, Ana' })).toBeVisible();
});

test('an emailed link creates an account for an unknown address', async ({ mailbox, openApp }) => {
  const linkPath = await requestSignInLink(await openApp(null), mailbox, buildEmail());
  const page = await openApp(null, linkPath);

  await page.getByRole('textbox', { name: 'Your name' }).fill('Tom Berger');
  await pressButton(page, 'Create account');
  await pressButton(page, 'Not now');

  await expect(page.getByRole('heading', { name: 'Welcome, Tom' })).toBeVisible();
  await expect(page.getByText('Confirm your email')).toBeHidden();
});
