import { expect, test } from '../support/fixtures.js';
import { createStoreAccount } from '../support/store.js';

/** Has a free user who belongs to one group enter the invite code of a second. */
async function enterSecondInviteCode({ api, openApp, request }) {
  const user = await api.createUser();
  await api.createGroup(user, { name: 'Football' });
  const secondGroup = await api.createGroup(await api.createUser(), { name: 'Chess Club' });
  const buildDeviceOptions = await createStoreAccount(request);

  const page = await openApp(user, '/join', buildDeviceOptions(user));
  await page.getByRole('textbox', { name: 'Invite code' }).fill(secondGroup.inviteCode);
  await page.getByRole('button', { name: 'Join group' }).click();
  return { user, page };
}

async function listGroupNames(api, user) {
  const { items } = await api.get(user, '/groups');
  return items.map((group) => group.name).sort();
}

test('an invite code opens the Paywall for a free user, who does not join', async ({
  api,
  openApp,
  request,
}) => {
  const { user, page } = await enterSecondInviteCode({ api, openApp, request });

  await expect(page.getByRole('button', { name: 'Continue · £19.99 a year' })).toBeVisible();
  expect(await listGroupNames(api, user)).toEqual(['Football']);
});

test('a purchase continues with the join', async ({ api, openApp, request }) => {
  const { user, page } = await enterSecondInviteCode({ api, openApp, request });

  await page.getByRole('button', { name: /^Continue/ }).click();

  await expect(page.getByRole('heading', { name: 'Chess Club' })).toBeVisible();
  expect(await listGroupNames(api, user)).toEqual(['Chess Club', 'Football']);
});

test('without a store, leaving the current group continues with the join', async ({
  api,
  openApp,
  request,
}) => {
  const user = await api.createUser();
  const firstGroup = await api.createGroup(await api.createUser(), { name: 'Football' });
  await api.joinGroup(user, firstGroup);
  const { inviteCode } = await api.createGroup(await api.createUser(), { name: 'Chess Club' });
  const buildDeviceOptions = await createStoreAccount(request, 'unavailable');
  const page = await openApp(user, '/join', buildDeviceOptions(user));
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
  await page.getByRole('button', { name: 'Join group' }).click();
  await expect(page.getByText(/Joining Chess Club/)).toBeVisible();

  await page.getByRole('button', { name: /^Leave Football/ }).click();
  await page.getByRole('button', { name: 'Leave', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Chess Club' })).toBeVisible();
  expect(await listGroupNames(api, user)).toEqual(['Chess Club']);
});
