import { expect, test } from '../support/fixtures.js';
import { buildEmail, pressButton } from '../support/interactions.js';
import { createStoreAccount } from '../support/store.js';

async function createInvitingGroup(api) {
  return api.createGroup(await api.createUser(), { name: 'Sunday Padel' });
}

async function fillCredentials(page, email, password) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

test('an invite link leads through sign-up into the group', async ({ api, openApp }) => {
  const group = await createInvitingGroup(api);
  const page = await openApp(null, `/join/${group.inviteCode}`);
  await expect(page.getByRole('heading', { name: 'Sunday Padel' })).toBeVisible();

  await page.getByRole('textbox', { name: 'Your name' }).fill('Nina Rossi');
  await fillCredentials(page, buildEmail(), 'correct horse battery');
  await pressButton(page, 'Create account and join');

  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}$`));
  await expect(page.getByText('2 members').filter({ visible: true })).toBeVisible();
});

test('an invitation survives a restart and a sign-in', async ({ api, openApp }) => {
  const group = await createInvitingGroup(api);
  const user = await api.createUser();
  const page = await openApp(null, `/join/${group.inviteCode}`);
  await expect(page.getByRole('heading', { name: 'Sunday Padel' })).toBeVisible();

  await page.goto(new URL('/', page.url()).href);
  await expect(page.getByRole('heading', { name: 'Sunday Padel' })).toBeVisible();
  await pressButton(page, 'Sign in');
  await fillCredentials(page, user.email, user.password);
  await pressButton(page, 'Sign in and join');

  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}$`));
});

test('an invitation survives the Paywall', async ({ api, openApp, request }) => {
  const group = await createInvitingGroup(api);
  const user = await api.createUser();
  await api.createGroup(user);
  const buildDeviceOptions = await createStoreAccount(request);
  const page = await openApp(user, `/join/${group.inviteCode}`, buildDeviceOptions(user));

  await pressButton(page, 'Join group');
  await page.getByRole('button', { name: /^Continue/ }).click();

  await expect(page).toHaveURL(new RegExp(`/groups/${group.id}$`));
  expect((await api.get(user, '/groups')).items).toHaveLength(2);
});

const CODE_FORMATS = {
  'a code typed in lower case with a hyphen': ({ inviteCode }) =>
    ` ${inviteCode.slice(0, 4)}-${inviteCode.slice(4)} `.toLowerCase(),
  'a pasted message with the link': ({ inviteUrl }) => `Join us on Regulars: ${inviteUrl}`,
};

for (const [formatName, formatCode] of Object.entries(CODE_FORMATS)) {
  test(`Join by code accepts ${formatName}`, async ({ api, openApp }) => {
    const group = await createInvitingGroup(api);
    const page = await openApp(await api.createUser());

    await pressButton(page, 'Join by code');
    await page.getByRole('textbox', { name: 'Invite code' }).fill(formatCode(group));
    await pressButton(page, 'Join group');

    await expect(page).toHaveURL(new RegExp(`/groups/${group.id}$`));
  });
}
