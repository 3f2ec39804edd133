import { moveOccurrence } from '../support/commands.js';
import { expect, test } from '../support/fixtures.js';
import { pressButton } from '../support/interactions.js';

const GRANTED = {
  permissions: ['geolocation'],
  geolocation: { latitude: 51.4826, longitude: -0.1571 },
};
const SHARE_TEXT = /110 m from the venue/;

const getToggle = (page) => page.getByRole('switch', { name: 'Share my location' });

async function startSharing(api, openApp) {
  const { admin, members, occurrence } = await api.createOpenOccurrence({ memberCount: 1 });
  await moveOccurrence(occurrence, -10);
  const viewerPage = await openApp(admin, `/events/${occurrence.id}`, GRANTED);
  const sharerPage = await openApp(members[0], `/events/${occurrence.id}`, GRANTED);
  await getToggle(sharerPage).click();
  await expect(viewerPage.getByText(SHARE_TEXT)).toBeVisible();
  return { viewerPage, sharerPage };
}

test('a switch-off without a connection is completed later', async ({ api, openApp }) => {
  const { viewerPage, sharerPage } = await startSharing(api, openApp);
  await sharerPage.context().setOffline(true);

  await getToggle(sharerPage).click();
  await expect(sharerPage.getByText(/Your last position stays visible/)).toBeVisible();
  await sharerPage.context().setOffline(false);

  await expect(viewerPage.getByText(SHARE_TEXT)).toBeHidden();
  await expect(getToggle(sharerPage)).not.toBeChecked();
});

test('an offline sign-out after a restart ends the share', async ({ api, openApp }) => {
  const { viewerPage, sharerPage } = await startSharing(api, openApp);
  await sharerPage.goto(new URL('/settings', sharerPage.url()).href);
  await pressButton(sharerPage, 'Sign out');
  await sharerPage.context().setOffline(true);

  await sharerPage.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(sharerPage.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await sharerPage.context().setOffline(false);

  await expect(viewerPage.getByText(SHARE_TEXT)).toBeHidden();
});
