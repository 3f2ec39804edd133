import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

test('unseen changes', async ({ api, openApp, capture }) => {
  const { admin, members, group, series } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
    threshold: 6,
    rsvpLeadDays: 14,
  });
  const [first, second] = await api.listOccurrences(admin, group);
  await api.post(admin, `/occurrences/${first.id}/cancel`, { reason: 'The pitch is flooded' });
  await api.moveOccurrence(admin, second);
  const page = await openApp(members[0]);
  await expect(page.getByText('Moved: Five-a-side')).toBeVisible();
  await capture('groups-changes', { includeNarrow: true });

  await api.post(admin, `/series/${series.id}/end`);
  await expect(page.getByText(/more dates$/)).toBeVisible();
  await capture('groups-series-ended');
});

test('a cancelled date that has moved', async ({ api, openApp, capture }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({
    memberCount: 1,
    isVerified: true,
  });
  await api.moveOccurrence(admin, occurrence);
  await api.post(admin, `/occurrences/${occurrence.id}/cancel`, { reason: 'The pitch is flooded' });
  const page = await openApp(members[0]);
  await expect(page.getByText(/^Was /)).toBeVisible();
  await capture('groups-cancelled-and-moved');
});

test('a muted group', async ({ api, openApp, capture }) => {
  const { members, group } = await api.createOpenOccurrence({ memberCount: 1, isVerified: true });
  await api.put(members[0], `/groups/${group.id}/mute`, { isMuted: true });
  const page = await openApp(members[0]);
  await expect(page.getByText('Muted')).toBeVisible();
  await capture('groups-muted');

  await page.getByRole('button', { name: /^Tuesday Football/ }).click();
  await pressButton(page, 'More options');
  await expect(page.getByText('Unmute group')).toBeVisible();
  await capture('group-menu-muted');
});
