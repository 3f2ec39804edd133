import { screen } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { confirmMessage, PHOTO, SEND_MESSAGE } from '../features/chat/builders';
import { buildUser, pressButton } from '../support';
import { createPhone, testOnAndroid } from './support/fake-phone';
import { GROUP_PATH } from './support/screens';

const UPLOAD_ROUTE = 'POST /groups/{id}/photos';
const AVATAR_ROUTE = 'PUT /me/avatar';
const CAMERA_PHOTO = { uri: 'file:///a.heic', mimeType: 'image/heic', width: 4032, height: 3024 };

const getUploadedFile = (phone, route) => phone.server.getRequests(route)[0].body.get('file');

async function pickChatPhoto(sourceLabel, options) {
  const phone = createPhone({
    pickedPhoto: CAMERA_PHOTO,
    handlers: { [UPLOAD_ROUTE]: PHOTO, [SEND_MESSAGE]: confirmMessage },
    ...options,
  });
  await phone.openLink(`regulars:/${GROUP_PATH}?tab=chat`);
  await pressButton('Add a photo, a poll and more');
  await pressButton(sourceLabel);
  return phone;
}

test('a HEIC photo is uploaded to the chat as a JPEG of at most 2048 px', async () => {
  const phone = await pickChatPhoto('Choose from library');

  await pressButton('Send');

  expect(getUploadedFile(phone, UPLOAD_ROUTE)).toMatchObject({
    uri: expect.stringContaining('2048x1536.jpeg'),
    type: 'image/jpeg',
  });
  expect(phone.server.getRequests(SEND_MESSAGE)).toMatchObject([{ body: { photoId: PHOTO.id } }]);
});

test('a profile photo is uploaded as a square of 512 px', async () => {
  const user = buildUser({ premium: true });
  const phone = createPhone({
    user,
    pickedPhoto: CAMERA_PHOTO,
    handlers: { [AVATAR_ROUTE]: user },
  });
  await phone.openLink('regulars://settings');
  await pressButton('Add a profile photo');

  await pressButton('Take a photo');

  expect(getUploadedFile(phone, AVATAR_ROUTE).uri).toContain('512x512.jpeg');
});

test('a denied camera leads to the system settings', async () => {
  const phone = await pickChatPhoto('Take a photo', { permissions: { camera: 'denied' } });

  await pressButton('Open settings');

  expect(phone.openedUrls).toEqual(['app-settings:']);
});

test('the app starts on Groups after it was ended behind a picker that was then closed', async () => {
  const phone = await pickChatPhoto('Take a photo', { pickedPhoto: new Promise(() => {}) });
  await phone.killApp();

  await phone.openApp();

  expect(phone.getPathname()).toBe('/');
  expect(screen.queryByText(i18n.t('account:picker.unreadable'))).not.toBeOnTheScreen();
});

testOnAndroid('a photo can be sent after the app was ended behind the camera', async () => {
  const phone = await pickChatPhoto('Take a photo', { pickedPhoto: new Promise(() => {}) });
  await phone.killApp();
  phone.pendingPhoto = CAMERA_PHOTO;

  await phone.openApp();
  await pressButton('Send');

  expect(getUploadedFile(phone, UPLOAD_ROUTE).type).toBe('image/jpeg');
});
