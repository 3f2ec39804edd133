import { expect, test } from '../support/fixtures.js';

test('the theme follows the user to another device', async ({ api, openApp }) => {
  const user = await api.createUser();
  const page = await openApp(user, '/settings');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect.poll(() => api.get(user, '/me')).toMatchObject({ theme: 'dark' });

  const secondPage = await openApp(user, '/settings');
  await expect(secondPage.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('neither the permission nor the push switch changes the email switch', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  const page = await openApp(user, '/settings', { notificationPermission: 'undetermined' });
  await page.getByRole('button', { name: 'Turn on' }).click();
  // Chat, Announcements and Polls each have this hint.
  const fallbackHints = page.getByText('Email only if push can’t reach you');
  await expect(fallbackHints).toHaveCount(3);

  await page.getByRole('switch', { name: 'Chat by push' }).click();

  await expect(fallbackHints).toHaveCount(2);
  await expect(page.getByRole('switch', { name: 'Chat by email' })).toBeChecked();
});

test('an admin switches a notification type off for the group', async ({ api, openApp }) => {
  const admin = await api.createUser();
  const group = await api.createGroup(admin);
  const page = await openApp(admin, `/groups/${group.id}/notifications`);

  await page.getByRole('switch', { name: 'Reminder' }).click();

  await expect
    .poll(async () => (await api.get(admin, `/groups/${group.id}/notification-settings`)).items)
    .toContainEqual({ type: 'reminder', isEnabled: false });
});
