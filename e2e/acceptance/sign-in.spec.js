import { expect, test } from '../support/fixtures.js';

test('a link opened while signed out opens after signing in', async ({ api, openApp }) => {
  const user = await api.createUser();
  const page = await openApp(null, '/agenda');

  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page).toHaveURL(/\/agenda$/);
});

test('revoking the session signs the open app out', async ({ api, openApp }) => {
  const user = await api.createUser();
  const page = await openApp(user);
  await expect(page.getByRole('tab', { name: 'Agenda' })).toBeVisible();

  await api.post(user, '/auth/sign-out');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
});
