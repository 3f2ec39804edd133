import { setPremium } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';
import { createStoreAccount, refuseReceipts } from '../support/store.js';

test('a second device restores a purchase that never reached the server', async ({
  api,
  openApp,
  request,
}) => {
  const user = await api.createUser();
  const buildDeviceOptions = await createStoreAccount(request);
  const firstDevice = await openApp(user, '/paywall', buildDeviceOptions(user));
  await refuseReceipts(firstDevice);
  await firstDevice.getByRole('button', { name: /^Continue/ }).click();
  await expect(firstDevice.getByText(/Your purchase is safe/)).toBeVisible();
  const secondDevice = await openApp(user, '/settings', buildDeviceOptions(user));
  await expect(secondDevice.getByText('Get Premium')).toBeVisible();

  await secondDevice.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(secondDevice.getByText(/^Active until/)).toBeVisible();
});

test('another account cannot restore the same purchase', async ({ api, openApp, request }) => {
  const [buyer, otherUser] = [await api.createUser(), await api.createUser()];
  const buildDeviceOptions = await createStoreAccount(request);
  const buyerPage = await openApp(buyer, '/paywall', buildDeviceOptions(buyer));
  await buyerPage.getByRole('button', { name: /^Continue/ }).click();
  await expect(buyerPage.getByText('Premium is active')).toBeVisible();
  const page = await openApp(otherUser, '/paywall', buildDeviceOptions(otherUser));

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText(/belongs to another Regulars account/)).toBeVisible();
});

test('an unsent receipt stays with its buyer', async ({ api, openApp, request }) => {
  const [buyer, nextUser] = [await api.createUser(), await api.createUser()];
  const buildDeviceOptions = await createStoreAccount(request);
  const buyerPage = await openApp(buyer, '/paywall', buildDeviceOptions(buyer));
  await refuseReceipts(buyerPage);
  await buyerPage.getByRole('button', { name: /^Continue/ }).dblclick();
  await expect(buyerPage.getByText(/Your purchase is safe/)).toBeVisible();
  const page = await openApp(nextUser, '/settings', buildDeviceOptions(nextUser));

  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByText(/belongs to another Regulars account/)).toBeVisible();
  await buyerPage.unrouteAll();
  await buyerPage.reload();
  await expect(buyerPage.getByText('You have Premium')).toBeVisible();
});

test('a chosen photo becomes a 512 px avatar', async ({ api, openApp }) => {
  const user = await api.createUser();
  await setPremium(user, 'active');
  const page = await openApp(user, '/settings');
  await page.getByRole('button', { name: 'Add a profile photo' }).click();
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(photo);

  const avatar = page.getByRole('button', { name: 'Change profile photo' }).locator('img');
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);
  await expect(avatar).toHaveJSProperty('naturalHeight', 512);
});

test('the URL in Settings serves the calendar feed', async ({ api, openApp, request }) => {
  const { admin, occurrence } = await api.createOpenOccurrence();
  await setPremium(admin, 'active');
  const page = await openApp(admin, '/settings');

  await page.getByRole('button', { name: 'Calendar feed' }).click();

  const feed = await request.get(await page.getByText(/\.ics$/).textContent());
  expect(await feed.text()).toContain(`UID:${occurrence.id}`);
});
