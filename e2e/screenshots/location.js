import { moveOccurrence } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';

const SHARE_POSITIONS = [
  { lat: 51.4829, lng: -0.1606 },
  { lat: 51.4824, lng: -0.1553 },
  { lat: 51.4804, lng: -0.1541 },
];
const GRANTED = {
  permissions: ['geolocation'],
  geolocation: { latitude: 51.4807, longitude: -0.1588 },
};

async function createLiveOccurrence(api) {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 3 });
  await Promise.all([admin, ...members].map((user) => api.putRsvp(user, occurrence)));
  await moveOccurrence(occurrence, -10);
  await Promise.all(
    members.map((member, index) =>
      api.post(member, `/occurrences/${occurrence.id}/location-share`, SHARE_POSITIONS[index]),
    ),
  );
  return { admin, path: `/events/${occurrence.id}` };
}

test('location prompt and denial', async ({ api, openApp, capture }) => {
  const { admin, path } = await createLiveOccurrence(api);
  const page = await openApp(admin, path);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('location-prompt');

  // Granting no permission makes Chromium deny all of them.
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await capture('location-denied');
});

test('location sharing', async ({ api, openApp, capture }) => {
  const { admin, path } = await createLiveOccurrence(api);
  const page = await openApp(admin, path, GRANTED);
  await page.getByRole('switch', { name: 'Share my location' }).click();
  await expect(page.getByText(/away/).first()).toBeVisible();
  await capture('location-sharing', { includeNarrow: true });

  await page.getByRole('button', { name: 'Open the map' }).click();
  await capture('location-map');
});

test('location switched off while offline', async ({ api, openApp, capture }) => {
  const { admin, path } = await createLiveOccurrence(api);
  const page = await openApp(admin, path, GRANTED);
  const toggle = page.getByRole('switch', { name: 'Share my location' });
  await toggle.click();
  await expect(page.getByText(/away/).first()).toBeVisible();
  await page.context().setOffline(true);
  await toggle.click();
  await capture('location-stopping');
});

test('venue card', async ({ api, openApp, capture }) => {
  const { admin, occurrence } = await api.createOpenOccurrence();
  const page = await openApp(admin, `/events/${occurrence.id}`);
  await page.getByText(/^Use the gate/).scrollIntoViewIfNeeded();
  await capture('venue-card');
});
