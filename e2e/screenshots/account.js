import { expect, LOGINS, test } from '../support/fixtures.js';
import { findLinks } from '../support/mailbox.js';

const SHEETS = [
  { name: 'avatar', rowName: 'Add a profile photo', actionName: 'Take a photo' },
  { name: 'name', rowName: /^Name/, actionName: 'Save' },
  { name: 'deletion', rowName: 'Delete account', actionName: 'Delete my account' },
];

const buildPageUrl = (path) => process.env.E2E_SERVER_URL + path;

for (const { name, rowName, actionName } of SHEETS) {
  test(`account ${name} sheet`, async ({ api, openApp, capture }) => {
    const page = await openApp(await api.signIn(LOGINS.admin), '/settings');
    await page.getByRole('button', { name: rowName }).click();
    await expect(page.getByRole('button', { name: actionName })).toBeVisible();
    await capture(`account-${name}`);
  });
}

test('account with a long name', async ({ api, openApp, capture }) => {
  const displayName = 'Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh Jones';
  const page = await openApp(await api.createUser({ displayName }), '/settings');
  await expect(page.getByRole('heading', { name: displayName })).toBeVisible();
  await capture('account-long-name', { includeNarrow: true });
});

for (const name of ['terms', 'privacy']) {
  test(`${name} page`, async ({ openApp, capture }) => {
    await openApp(null, buildPageUrl(`/${name}`));
    await capture(`web-${name}`, { fullPage: true });
  });
}

test('account deletion pages', async ({ api, openApp, mailbox, capture }) => {
  const user = await api.createUser();
  const page = await openApp(null, buildPageUrl('/delete-account'));
  await capture('web-deletion-request');

  await page.getByLabel('Email').fill(user.email);
  await page.getByRole('button', { name: 'Email me the link' }).click();
  await capture('web-deletion-link-sent');

  const [link] = findLinks(await mailbox.waitForMessage(user.email, /delete/));
  await page.goto(link);
  await capture('web-deletion-confirmation');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await capture('web-deletion-done');

  await page.goto(link);
  await capture('web-deletion-link-expired');
});
