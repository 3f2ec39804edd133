import { screen, userEvent } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupDetail,
  buildUser,
  GROUP_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import { createMemoryNotifications } from '../../support/fakes/notifications';
import { buildGroupSettings, buildPreferences } from './builders';

const GET_ROUTE = 'GET /me/notification-preferences';
const PATCH_ROUTE = 'PATCH /me/notification-preferences/{type}';
const GROUP_PUT_ROUTE = 'PUT /groups/{id}/notification-settings/{type}';
const SERVER_ERROR = buildErrorResponse(500, 'internal_error', 'Something broke');

const getSwitch = (name) => screen.getByRole('switch', { name });

async function pressSwitch(name) {
  await userEvent.press(getSwitch(name));
  await settleApp();
}

describe('the preferences in Settings', () => {
  const renderSettings = ({ permission = 'granted', handlers, ...options } = {}) =>
    renderApp({
      route: '/settings',
      user: buildUser({ premium: true }),
      adapters: { notifications: createMemoryNotifications(permission) },
      handlers: { [GET_ROUTE]: buildPreferences(), 'PUT /me/device-token': null, ...handlers },
      ...options,
    });

  test('save one channel of one type', async () => {
    const saved = buildPreferences({ fieldsByType: { chat: { email: false } } });
    const app = await renderSettings({ handlers: { [PATCH_ROUTE]: saved } });

    await pressSwitch('Chat by email');

    const [{ path, body }] = app.server.getRequests(PATCH_ROUTE);
    expect([path, body]).toEqual(['/me/notification-preferences/chat', { email: false }]);
    expect(getSwitch('Chat by email')).not.toBeChecked();
  });

  test('show every change while its request is pending', async () => {
    await renderSettings({ handlers: { [PATCH_ROUTE]: () => new Promise(() => {}) } });

    await pressSwitch('Chat by push');
    await pressSwitch('Reminder by email');

    expect(getSwitch('Chat by push')).not.toBeChecked();
    expect(getSwitch('Reminder by email')).not.toBeChecked();
  });

  test('revert a change that failed, and show the error', async () => {
    await renderSettings({ handlers: { [PATCH_ROUTE]: SERVER_ERROR } });

    await pressSwitch('Chat by push');

    expect(getSwitch('Chat by push')).toBeChecked();
    expect(screen.getByText('Something broke')).toBeOnTheScreen();
  });

  test('open the Paywall from a Premium-only push for a free user', async () => {
    const app = await renderSettings({ user: buildUser({ premium: false }) });

    await pressButton('Reminder by push, needs Premium');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('show only the free push switches to a free user', async () => {
    await renderSettings({ user: buildUser({ premium: false }) });

    const pushSwitches = screen.getAllByRole('switch', { name: /by push/ });

    expect(pushSwitches).toEqual(
      ['Chat', 'Event status', 'Announcements', 'Polls'].map((type) =>
        getSwitch(`${type} by push`),
      ),
    );
  });

  test('show a banner for a denied permission, which opens the system settings', async () => {
    const app = await renderSettings({ permission: 'denied' });

    await pressButton('Open settings');

    expect(screen.getByText(/so we email you instead/)).toBeOnTheScreen();
    expect(app.adapters.notifications.openSettings).toHaveBeenCalled();
  });

  test('hide Turn on once the permission is granted', async () => {
    await renderSettings({ permission: 'undetermined' });

    await pressButton('Turn on');

    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });

  test.each([true, false])(
    'mark a fallback email if isPushAvailable: %s',
    async (isPushAvailable) => {
      const fieldsByType = { chat: { isEmailFallback: true } };

      await renderSettings({
        handlers: { [GET_ROUTE]: buildPreferences({ fieldsByType, isPushAvailable }) },
      });

      expect(screen.queryByText(/^Email only if push/) !== null).toBe(isPushAvailable);
    },
  );

  test('offer no push when the server sends none', async () => {
    await renderSettings({
      handlers: { [GET_ROUTE]: buildPreferences({ isPushAvailable: false }) },
    });

    expect(screen.queryByRole('switch', { name: /by push/ })).toBeNull();
    expect(screen.getByText(/notifications come by email/)).toBeOnTheScreen();
  });

  test('show a warning for an unverified address', async () => {
    await renderSettings({ user: buildUser({ isEmailVerified: false }) });

    expect(screen.getByText(/Reminders can’t reach/)).toBeOnTheScreen();
  });
});

describe('the notification settings of a group', () => {
  const renderGroupSettings = (groupFields) =>
    renderApp({
      route: `/groups/${GROUP_ID}/notifications`,
      handlers: {
        'GET /groups/{id}': buildGroupDetail({ role: 'admin', ...groupFields }),
        'GET /groups/{id}/notification-settings': buildGroupSettings(),
        [GROUP_PUT_ROUTE]: buildGroupSettings(['reminder']),
      },
    });

  test('switch one type off for the group', async () => {
    const app = await renderGroupSettings();

    await pressSwitch('Reminder');

    expect(app.server.getRequests(GROUP_PUT_ROUTE)).toMatchObject([
      { path: `/groups/${GROUP_ID}/notification-settings/reminder`, body: { isEnabled: false } },
    ]);
    expect(getSwitch('Reminder')).not.toBeChecked();
  });

  test('are disabled in a read-only group', async () => {
    await renderGroupSettings({ isReadOnly: true });

    expect(getSwitch('Reminder')).toBeDisabled();
  });
});
