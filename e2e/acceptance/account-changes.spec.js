import { expect, test } from '../support/fixtures.js';
import { buildEmail, pressButton } from '../support/interactions.js';
import { requestSignInPath } from '../support/sign-in-links.js';

test('a new member corrects a mistyped address after joining', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, group } = await api.createOpenOccurrence({ isVerified: true });
  const adminPage = await openApp(admin, `/groups/${group.id}?tab=chat`);
  const user = await api.createUser({ displayName: 'Ana Ruiz' });
  const email = buildEmail();
  const page = await openApp(user, `/join/${group.inviteCode}`);
  await pressButton(page, 'Join group');
  await expect(adminPage.getByText('Ana Ruiz joined')).toBeVisible();

  await page.getByRole('button', { name: /Confirm your email/ }).click();
  await pressButton(page, 'Wrong address?');
  await page.getByRole('textbox', { name: 'New email' }).fill(email);
  await page.getByLabel('Current password').fill(user.password);
  await pressButton(page, 'Send the code');
  const message = await mailbox.waitForMessage(email, /code/);
  await page.getByRole('textbox', { name: '6-digit code' }).fill(message.text.match(/\d{6}/)[0]);
  await pressButton(page, 'Confirm');

  await expect(page.getByText(`Your email is now ${email}.`)).toBeVisible();
  expect((await api.signIn({ ...user, email })).isEmailVerified).toBe(true);
});

test('a link of another account asks first, and reports the removed password', async ({
  api,
  mailbox,
  openApp,
}) => {
  const [currentUser, linkUser] = [await api.createUser(), await api.createUser()];
  const page = await openApp(currentUser, await requestSignInPath(api, mailbox, linkUser.email));

  await pressButton(page, 'Switch accounts');
  await expect(page.getByText(/we removed the old password/)).toBeVisible();
  await page.getByLabel('New password').fill('a new password');
  await pressButton(page, 'Save password');

  await expect(page.getByText('Your password is saved.')).toBeVisible();
  expect((await api.signIn({ ...linkUser, password: 'a new password' })).id).toBe(linkUser.id);
  await expect(api.get(currentUser, '/me')).rejects.toThrow('401');
});

test('a link of the signed-in account keeps its password', async ({ api, mailbox, openApp }) => {
  const user = await api.createUser();
  const page = await openApp(user, await requestSignInPath(api, mailbox, user.email));

  await pressButton(page, 'Not now');

  await expect(page.getByRole('heading', { name: 'Welcome, Sam' })).toBeVisible();
  expect((await api.signIn(user)).isEmailVerified).toBe(true);
});

test('the successor of a deleted admin is notified and can manage the group', async ({
  api,
  mailbox,
  openApp,
}) => {
  const { admin, members, group } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
  });
  const page = await openApp(members[0], `/groups/${group.id}`);
  await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible();

  await api.delete(admin, '/me');

  await mailbox.waitForMessage(members[0].email, /now an admin of Tuesday Football/);
  await expect(page.getByRole('tab', { name: 'Analytics' })).toBeVisible();
});
