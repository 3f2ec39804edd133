import { expect, test } from '../support/fixtures.js';

test('an app that is too old for the server', async ({ api, openApp, capture }) => {
  const page = await openApp(await api.createUser());
  await page.route('**/api/v1/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'regulars-app-version': '0.9.0' } }),
  );

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Update Regulars' })).toBeVisible();
  await capture('update-required', { includeNarrow: true });
});
