import { expect, test } from '../support/fixtures.js';
import { findLinks } from '../support/mailbox.js';

test('the last admin deletes their account in the app, and a member is promoted', async ({
  api,
  openApp,
}) => {
  const { admin, members, group } = await api.createOpenOccurrence({ memberCount: 1 });
  const page = await openApp(admin, '/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page).toHaveURL(/\/sign-in$/);
  expect(await api.get(members[0], `/groups/${group.id}`)).toMatchObject({ role: 'admin' });
});

test('deletion from the web page signs the open app out', async ({ api, openApp, mailbox }) => {
  const user = await api.createUser();
  const appPage = await openApp(user);
  await expect(appPage.getByText('No groups yet')).toBeVisible();
  const webPage = await openApp(null, `${process.env.E2E_SERVER_URL}/delete-account`);

  await webPage.getByLabel('Email').fill(user.email);
  await webPage.getByRole('button', { name: 'Email me the link' }).click();
  await webPage.goto(findLinks(await mailbox.waitForMessage(user.email, /delete/))[0]);
  await webPage.getByRole('button', { name: 'Delete my account' }).click();

  await expect(webPage.getByRole('heading', { name: 'Your account was deleted' })).toBeVisible();
  await expect(appPage).toHaveURL(/\/sign-in$/);
});
