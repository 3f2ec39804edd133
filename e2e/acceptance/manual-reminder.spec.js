import { expect, test } from '../support/fixtures.js';

test('a reminder counts the members that it reaches and names the others', async ({
  api,
  openApp,
}) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
  });
  const mutedMember = await api.createUser({ displayName: 'Leo Kim', isVerified: true });
  await api.joinGroup(mutedMember, group);
  await api.put(mutedMember, `/groups/${group.id}/mute`, { isMuted: true });
  const page = await openApp(admin, `/events/${occurrence.id}`);
  await page.getByRole('button', { name: 'More options' }).click();

  await page.getByRole('button', { name: /Goes to 1 person\. Can’t reach Leo Kim/ }).click();
  await page.getByRole('button', { name: 'Send reminder' }).click();

  await expect(page.getByText('Reminder sent to 1 person')).toBeVisible();
});
