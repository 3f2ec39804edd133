import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildGroupCard,
  buildGroupList,
  buildUser,
  GROUP_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import { createMemoryNotifications, DEVICE_TOKEN } from '../../support/fakes/notifications';
import { buildPreferences } from './builders';

const PROMPT_DELAY_MS = 1_000;
const PUT_ROUTE = 'PUT /me/device-token';
const DELETE_ROUTE = 'DELETE /me/device-token';

const buildOneGroupList = () => buildGroupList({ items: [buildGroupCard()] });

const renderWithPermission = (permission, { handlers, ...options } = {}) =>
  renderApp({
    adapters: { notifications: createMemoryNotifications(permission) },
    handlers: {
      'GET /groups': buildOneGroupList(),
      'GET /me/notification-preferences': buildPreferences(),
      [PUT_ROUTE]: null,
      [DELETE_ROUTE]: null,
      ...handlers,
    },
    ...options,
  });

async function queryPromptAfterDelay() {
  await settleApp();
  await advanceTime(PROMPT_DELAY_MS);
  return screen.queryByRole('heading', { name: 'Know when it’s on' });
}

async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await settleApp();
}

describe('the permission prompt', () => {
  test('appears only once the user has a group', async () => {
    const app = await renderWithPermission('undetermined', {
      handlers: { 'GET /groups': buildGroupList() },
    });
    expect(await queryPromptAfterDelay()).toBeNull();

    app.server.on('GET /groups', buildOneGroupList());
    await returnToForeground();

    expect(await queryPromptAfterDelay()).toBeOnTheScreen();
  });

  test('waits until the user has left the series editor', async () => {
    const app = await renderWithPermission('undetermined', {
      route: `/groups/${GROUP_ID}/series/new`,
    });
    expect(await queryPromptAfterDelay()).toBeNull();

    await app.navigate(`/groups/${GROUP_ID}`);

    expect(await queryPromptAfterDelay()).toBeOnTheScreen();
  });

  test('waits until another sheet is closed', async () => {
    await renderWithPermission('undetermined', { user: buildUser({ isEmailVerified: false }) });
    await pressButton(/Confirm your email/);
    expect(await queryPromptAfterDelay()).toBeNull();

    await pressButton('Close');

    expect(await queryPromptAfterDelay()).toBeOnTheScreen();
  });

  test.each(['granted', 'denied'])('does not appear when permission is %s', async (permission) => {
    await renderWithPermission(permission);

    expect(await queryPromptAfterDelay()).toBeNull();
  });

  test('does not appear when the server sends no pushes', async () => {
    const preferences = buildPreferences({ isPushAvailable: false });
    await renderWithPermission('undetermined', {
      handlers: { 'GET /me/notification-preferences': preferences },
    });

    expect(await queryPromptAfterDelay()).toBeNull();
  });

  test('does not reappear after Not now', async () => {
    const app = await renderWithPermission('undetermined');
    await advanceTime(PROMPT_DELAY_MS);
    await pressButton('Not now');

    await app.restart();

    expect(await queryPromptAfterDelay()).toBeNull();
  });

  test('registers the device token when accepted', async () => {
    const app = await renderWithPermission('undetermined');
    await advanceTime(PROMPT_DELAY_MS);

    await pressButton('Turn on notifications');

    expect(app.server.getRequests(PUT_ROUTE)).toMatchObject([{ body: DEVICE_TOKEN }]);
  });
});

describe('the device token', () => {
  test('is neither registered nor deleted without permission', async () => {
    const app = await renderWithPermission('denied');

    expect([PUT_ROUTE, DELETE_ROUTE].flatMap((route) => app.server.getRequests(route))).toEqual([]);
  });

  test('is registered again when the push service replaces it', async () => {
    const app = await renderWithPermission('granted');
    const { getDeviceToken, subscribeToDeviceToken } = app.adapters.notifications;
    const [notifyTokenChanged] = subscribeToDeviceToken.mock.lastCall;
    getDeviceToken.mockResolvedValue({ ...DEVICE_TOKEN, token: 'replacement' });

    await act(() => notifyTokenChanged());

    expect(app.server.getRequests(PUT_ROUTE).at(-1).body.token).toBe('replacement');
  });

  test('is deleted when the permission was revoked in the background', async () => {
    const app = await renderWithPermission('granted');
    app.adapters.notifications.setPermission('denied');

    await returnToForeground();

    expect(app.server.getRequests(DELETE_ROUTE)).not.toEqual([]);
    expect(app.server.getRequests(PUT_ROUTE)).toHaveLength(1);
  });
});
