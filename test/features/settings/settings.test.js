import { act, screen, userEvent, within } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildOccurrenceDetail,
  buildUser,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import { buildPreferences, buildPush } from '../notifications/builders';

const renderSettings = ({ handlers, ...options } = {}) =>
  renderApp({
    route: '/settings',
    handlers: { 'GET /me/notification-preferences': buildPreferences(), ...handlers },
    ...options,
  });

describe('the theme', () => {
  const getChip = (name) => screen.getByRole('radio', { name });

  async function selectTheme(name) {
    await userEvent.press(getChip(name));
    await settleApp();
  }

  test('is saved on the user', async () => {
    const app = await renderSettings({ handlers: { 'PATCH /me': buildUser({ theme: 'dark' }) } });

    await selectTheme('Dark');

    expect(app.server.getRequests('PATCH /me')).toMatchObject([{ body: { theme: 'dark' } }]);
    expect(getChip('Dark')).toBeChecked();
  });

  test('is applied before the server responds', async () => {
    await renderSettings({ handlers: { 'PATCH /me': () => new Promise(() => {}) } });

    await selectTheme('Dark');

    expect(getChip('Dark')).toBeChecked();
  });

  test('reverts offline and shows the error', async () => {
    await renderSettings({ isOnline: false });

    await selectTheme('Dark');

    expect(getChip('System')).toBeChecked();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('reverts to the saved value when two overlapping saves fail', async () => {
    const error = buildErrorResponse(500, 'internal_error', 'Something broke');
    const failAfterDelay = () => new Promise((resolve) => setTimeout(resolve, 1_000, error));
    await renderSettings({ handlers: { 'PATCH /me': failAfterDelay } });

    await selectTheme('Dark');
    await selectTheme('Light');
    await advanceTime(3_000);

    expect(getChip('System')).toBeChecked();
  });
});

describe('signing out', () => {
  async function signOut() {
    await pressButton('Sign out');
    const [dialog] = screen.getAllByLabelText('Sign out?');
    await userEvent.press(within(dialog).getByRole('button', { name: 'Sign out' }));
    await settleApp();
  }

  test('revokes the session and returns to Sign in', async () => {
    const app = await renderSettings();

    await signOut();

    expect(app.server.getRequests('POST /auth/sign-out')).toHaveLength(1);
    expect(app.getPathname()).toBe('/sign-in');
  });

  test('invalidates the device token and dismisses notifications, also offline', async () => {
    const app = await renderSettings({ isOnline: false });
    const { notifications } = app.adapters;
    await notifications.present(buildPush());

    await signOut();

    expect(notifications.invalidateDeviceToken).toHaveBeenCalled();
    expect(notifications.getPresented()).toEqual([]);
  });

  test('keeps the session when cancelled', async () => {
    const app = await renderSettings();

    await pressButton('Sign out');
    await pressButton('Cancel');

    expect(app.getPathname()).toBe('/settings');
  });

  test('warns about an answer that is still queued', async () => {
    const app = await renderSettings({
      route: `/events/${OCCURRENCE_ID}`,
      handlers: { 'GET /occurrences/{id}': buildOccurrenceDetail() },
      isOnline: false,
    });
    await pressButton('Out');
    await app.navigate('/settings');

    await pressButton('Sign out');

    expect(screen.getByText(/One of your answers hasn’t been sent yet/)).toBeOnTheScreen();
  });

  test('warns about an unsent answer from a notification', async () => {
    const app = await renderSettings({ isOnline: false });
    await act(() => app.adapters.notifications.respond(buildPush(), 'in'));

    await pressButton('Sign out');

    expect(screen.getByText(/One of your answers hasn’t been sent yet/)).toBeOnTheScreen();
  });
});
