import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ProfileHeader } from '../../../src/features/account/components/ProfileHeader';
import { buildErrorResponse, buildUser, pressButton, renderInApp } from '../../support';

const AVATAR_URL = 'https://regulars.example/media/avatars/1';

async function openAvatarMenu(handlers) {
  const app = await renderInApp(<ProfileHeader />, {
    user: buildUser({ premium: true }),
    handlers: {
      'PUT /me/avatar': buildUser({ premium: true, avatarUrl: AVATAR_URL }),
      ...handlers,
    },
  });
  await pressButton('Add a profile photo');
  return app;
}

test('opens the Paywall for a free user', async () => {
  const app = await renderInApp(<ProfileHeader />);

  await pressButton('Add a profile photo');

  expect(app.getPathname()).toBe('/paywall');
});

test.each([
  ['Choose from library', 'library'],
  ['Take a photo', 'camera'],
])('"%s" uploads a 512 px square from the %s', async (label, source) => {
  const app = await openAvatarMenu();

  await pressButton(label);

  expect(app.adapters.imagePicker.pickImage).toHaveBeenCalledWith({ source, squareSize: 512 });
  expect(await screen.findByRole('button', { name: 'Change profile photo' })).toBeOnTheScreen();
});

test('uploads nothing when the picker is dismissed', async () => {
  const app = await openAvatarMenu();
  app.adapters.imagePicker.pickImage.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Choose from library');

  expect(app.server.getRequests('PUT /me/avatar')).toEqual([]);
});

test('offers the system settings when the camera is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const app = await openAvatarMenu();
  app.adapters.imagePicker.pickImage.mockResolvedValue({ status: 'denied' });
  await pressButton('Take a photo');

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('explains an unreadable photo', async () => {
  const app = await openAvatarMenu();
  app.adapters.imagePicker.pickImage.mockRejectedValue(new Error('Cannot decode'));

  await pressButton('Choose from library');

  expect(await screen.findByText(/photo couldn’t be opened/)).toBeOnTheScreen();
});

test('shows the refusal of an upload', async () => {
  await openAvatarMenu({ 'PUT /me/avatar': buildErrorResponse(413, 'too_large', 'Too large') });

  await pressButton('Choose from library');

  expect(await screen.findByText('Too large')).toBeOnTheScreen();
});

test('lets a lapsed user remove their photo', async () => {
  await renderInApp(<ProfileHeader />, {
    user: buildUser({ avatarUrl: AVATAR_URL }),
    handlers: { 'DELETE /me/avatar': buildUser() },
  });
  await pressButton('Change profile photo');

  await pressButton('Remove photo');

  expect(await screen.findByRole('button', { name: 'Add a profile photo' })).toBeOnTheScreen();
});
