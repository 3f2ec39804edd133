import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildOwnShare, pressToggle } from '../features/location/support';
import {
  advanceTime,
  buildGroupCard,
  buildGroupList,
  buildOccurrenceDetail,
  NOW,
  pressButton,
  settleApp,
} from '../support';
import { createPhone, testOnAndroid } from './support/fake-phone';
import { OCCURRENCE_ROUTE, OCCURRENCE_URL } from './support/screens';

describe('notifications', () => {
  const PROMPT_DELAY_MS = 1_000;

  const listTokenBodies = (phone) =>
    phone.server.getRequests('PUT /me/device-token').map(({ body }) => body);

  async function answerPrompt(promptAnswer) {
    const phone = createPhone({
      permissions: { notifications: 'undetermined' },
      promptAnswer,
      handlers: { 'GET /groups': buildGroupList({ items: [buildGroupCard()] }) },
    });
    await phone.openApp();
    await advanceTime(PROMPT_DELAY_MS);
    await pressButton('Turn on notifications');
    return phone;
  }

  test('a granted permission registers the token once', async () => {
    const phone = await answerPrompt('granted');

    await advanceTime(PROMPT_DELAY_MS);

    expect(listTokenBodies(phone)).toEqual([
      { token: 'device-token-1', platform: Platform.OS, hasWaitlistCategory: true },
    ]);
  });

  test('a denied permission registers no token, and Settings leads to the system', async () => {
    const phone = await answerPrompt('denied');

    await phone.openLink('regulars://settings');
    await pressButton('Open settings');

    expect(listTokenBodies(phone)).toEqual([]);
    expect(phone.openedUrls).toEqual(['app-settings:']);
  });

  test('a revoked permission deletes the token', async () => {
    const phone = createPhone();
    await phone.openApp();
    await phone.leaveApp();
    phone.permissions.notifications = 'denied';

    await phone.openApp();

    expect(phone.server.getRequests('DELETE /me/device-token')).toHaveLength(1);
  });

  test('a changed token is registered', async () => {
    const phone = createPhone();
    await phone.openApp();
    phone.devicePushToken = 'device-token-2';

    await phone.emitExpoEvent('ExpoPushTokenManager', 'onDevicePushToken', {
      devicePushToken: phone.devicePushToken,
    });

    expect(listTokenBodies(phone).at(-1).token).toBe('device-token-2');
  });

  testOnAndroid('a build without Firebase starts, and registers no token', async () => {
    const phone = createPhone({ devicePushToken: null });

    await phone.openLink(OCCURRENCE_URL);

    expect(screen.getByText('Five-a-side')).toBeOnTheScreen();
    expect(listTokenBodies(phone)).toEqual([]);
  });
});

describe('location', () => {
  const SHARE_PATH = '/occurrences/{id}/location-share';
  const UPDATE_INTERVAL_MS = 30_000;

  async function answerPrompt(promptAnswer) {
    const phone = createPhone({
      permissions: { location: 'undetermined' },
      promptAnswer,
      handlers: {
        [OCCURRENCE_ROUTE]: buildOccurrenceDetail({ startsAt: NOW }),
        [`POST ${SHARE_PATH}`]: buildOwnShare(),
        [`DELETE ${SHARE_PATH}`]: null,
      },
    });
    await phone.openLink(OCCURRENCE_URL);
    await pressButton('Continue');
    return phone;
  }

  test('a granted permission shares the position of the phone', async () => {
    const phone = await answerPrompt('granted');

    await pressToggle();

    expect(phone.server.getRequests(`POST ${SHARE_PATH}`)).toMatchObject([
      { body: { lat: 51.501, lng: -0.121 } },
    ]);
  });

  test('a denied permission is reported until it is granted in the system', async () => {
    const phone = await answerPrompt('denied');
    expect(screen.getByText('Location access is off for Regulars')).toBeOnTheScreen();
    await phone.leaveApp();
    phone.permissions.location = 'granted';

    await phone.openApp();

    expect(screen.getByRole('switch', { name: 'Share my location' })).toBeEnabled();
  });

  test('a revoked permission ends the share', async () => {
    const phone = await answerPrompt('granted');
    await pressToggle();
    await phone.leaveApp();
    phone.permissions.location = 'denied';

    await phone.openApp();
    await advanceTime(UPDATE_INTERVAL_MS);
    await settleApp();

    expect(phone.server.getRequests(`DELETE ${SHARE_PATH}`)).toHaveLength(1);
  });
});
