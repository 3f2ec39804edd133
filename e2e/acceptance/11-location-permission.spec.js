import { moveOccurrence } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';

const NEAR_VENUE = { geolocation: { latitude: 51.4826, longitude: -0.1571 } };

test('a live event asks for location permission before it shows a map', async ({
  api,
  openApp,
}) => {
  const { admin, occurrence } = await api.createOpenOccurrence();
  await moveOccurrence(occurrence, -10);

  const page = await openApp(admin, `/events/${occurrence.id}`, NEAR_VENUE);

  await expect(page.getByRole('alertdialog')).toContainText('Allow location access');
  await expect(page.getByTestId('map')).toHaveCount(0);

  await page.context().grantPermissions(['geolocation']);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByTestId('map')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Share my location' })).toBeEnabled();
});

test('another member sees a share appear and disappear', async ({ api, openApp }) => {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  await moveOccurrence(occurrence, -10);
  const options = { ...NEAR_VENUE, permissions: ['geolocation'] };
  const viewerPage = await openApp(admin, `/events/${occurrence.id}`, options);
  const sharerPage = await openApp(members[0], `/events/${occurrence.id}`, options);
  const toggle = sharerPage.getByRole('switch', { name: 'Share my location' });

  await toggle.click();
  await expect(viewerPage.getByText('110 m from the venue · just now')).toBeVisible();

  await toggle.click();
  await expect(viewerPage.getByText('Nobody else is sharing yet')).toBeVisible();
});
