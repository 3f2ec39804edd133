import { expect, test } from '../support/fixtures.js';

const TRIP = { title: 'Lake District weekend', frequency: 'monthly', durationMin: 48 * 60 };

test('a trip of two days, with two members named Sam', async ({ api, openApp, capture }) => {
  const { admin, group, occurrence } = await api.createOpenOccurrence(TRIP);
  for (const member of await api.addMembers(group, 2, { displayName: 'Sam' })) {
    await api.putRsvp(member, occurrence);
  }

  const page = await openApp(admin, `/events/${occurrence.id}`);
  await expect(page.getByText('Sam #2')).toBeAttached();
  await capture('event-trip', { includeNarrow: true });

  await page.goto('/agenda');
  await expect(page.getByText(/^Until /).first()).toBeVisible();
  await capture('agenda-trip', { includeNarrow: true });
});
