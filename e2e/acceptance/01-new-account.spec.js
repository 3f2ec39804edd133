import { expect, test } from '../support/fixtures.js';

test('a new account sees an empty Groups list with both actions', async ({ api, openApp }) => {
  const user = await api.createUser();

  const page = await openApp(user);

  await expect(page.getByText('No groups yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create group' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join by code' })).toBeVisible();
});
