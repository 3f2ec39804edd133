import { expect, test } from '../support/fixtures.js';
import { chooseGroupPhoto, openPictureSheet } from '../support/group-pictures.js';
import { pressButton } from '../support/interactions.js';

async function openFormAndList({ api, openApp }) {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const [member] = await api.addMembers(group, 1);
  const memberPage = await openApp(member);
  await expect(memberPage.getByText('Your groups')).toBeVisible();
  return { memberPage, adminPage: await openApp(admin, `/groups/${group.id}/edit`) };
}

test('a saved photo appears on a member’s card at once', async ({ api, openApp }) => {
  const { adminPage, memberPage } = await openFormAndList({ api, openApp });
  await chooseGroupPhoto(adminPage);

  await pressButton(adminPage, 'Save');

  const photo = memberPage.locator('img[src*="/media/groups/"]');
  await expect(photo).toHaveJSProperty('naturalWidth', 512);
});

test('a typed emoji appears on a member’s card at once', async ({ api, openApp }) => {
  const { adminPage, memberPage } = await openFormAndList({ api, openApp });
  await openPictureSheet(adminPage);
  await adminPage.getByLabel('Or type any emoji').fill('🦩');

  await pressButton(adminPage, 'Save');

  await expect(memberPage.getByText('🦩')).toBeVisible();
});
