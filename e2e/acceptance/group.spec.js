import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

test('Back from the Series editor skips the submitted group form', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());
  await pressButton(page, 'Create group');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday Padel');
  await pressButton(page, 'Create group');
  await expect(page).toHaveURL(/\/series\/new$/);

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Sunday Padel' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('heading', { name: 'Your groups' })).toBeVisible();
});

test('a member who is removed loses the open group at once', async ({ api, openApp }) => {
  const { admin, members, group } = await api.createOpenOccurrence({ memberCount: 1 });
  const page = await openApp(members[0], `/groups/${group.id}`);
  await expect(page.getByText('Next up')).toBeVisible();

  await api.delete(admin, `/groups/${group.id}/members/${members[0].id}`);

  await expect(page.getByText('You’re not in this group')).toBeVisible();
});
