import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

test('the setup guide', async ({ api, openApp, capture }) => {
  const admin = await api.createUser({ isVerified: true });
  const group = await api.createGroup(admin);
  const page = await openApp(admin, `/groups/${group.id}`);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await capture('setup-series', { includeNarrow: true });

  await api.createSeries(admin, group);
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await capture('setup-people');

  const [member] = await api.addMembers(group, 2);
  const [occurrence] = await api.listOccurrences(admin, group);
  await api.putRsvp(member, occurrence, { guests: 1 });
  await expect(page.getByText('Step 3 of 3')).toBeVisible();
  await capture('setup-share', { includeNarrow: true });

  await pressButton(page, 'Share event');
  await expect(page.getByText('Step 3 of 3')).toHaveCount(0);
  await capture('setup-finished');
});
