import { expect, test } from '../support/fixtures.js';

/** Returns the admin and the group of an occurrence with two In members, one with a guest. */
async function createRoster(api) {
  const { admin, members, group, occurrence } = await api.createOpenOccurrence({
    memberCount: 2,
    threshold: 0,
  });
  await api.putRsvp(members[0], occurrence, { guests: 1 });
  await api.putRsvp(members[1], occurrence);
  return { admin, group };
}

test('the group screen shows "3" for two members and a guest', async ({ api, openApp }) => {
  const { admin, group } = await createRoster(api);

  const page = await openApp(admin, `/groups/${group.id}`);

  await expect(page.getByRole('tab', { name: 'Upcoming' })).toBeVisible();
  await expect(
    page.getByText('3', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
  await expect(page.getByText('3/0')).toHaveCount(0);
});

test('the admin event list shows "3" for two members and a guest', async ({ api, openApp }) => {
  const { admin, group } = await createRoster(api);

  const page = await openApp(admin, `/groups/${group.id}/events`);

  const firstRow = page.getByRole('button', { name: /Five-a-side/ }).first();
  await expect(firstRow.getByText(/· 3 in$/)).toBeVisible();
});
