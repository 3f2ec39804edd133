import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { apiClient } from '../../../src/api/client';
import { Button } from '../../../src/components/ui';
import { SESSION_TOKEN_KEY, useSession, useSignOutCleanup } from '../../../src/contexts/session';
import {
  advanceTime,
  buildErrorResponse,
  buildSession,
  buildUser,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  renderInApp,
  SESSION_TOKEN,
} from '../../support';
import { createFakeSecureStore } from '../../support/fakes/secure-store';
import { buildRedemption, REDEEM_ROUTE } from '../auth/builders';
import { signIn } from './support';

const UNAUTHENTICATED = buildErrorResponse(401, 'unauthenticated', 'Sign in again');
const SIGN_IN_HANDLERS = { 'POST /auth/sign-in': buildSession() };
const PERSIST_THROTTLE_MS = 1_000;

const requestAgenda = () => apiClient.get('/agenda');

function SignOutButton() {
  const { user, signOut } = useSession();
  useSignOutCleanup(requestAgenda);
  return <Button label={`Sign out ${user.displayName}`} onPress={signOut} />;
}

describe('starting', () => {
  test('opens Sign in without a session', async () => {
    const app = await renderApp({ user: null });

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('uses the cached user when offline', async () => {
    const app = await renderInApp(<SignOutButton />);
    await advanceTime(PERSIST_THROTTLE_MS);
    await app.setOnline(false);

    await app.restart();

    expect(screen.getByText('Sign out Sam Okafor')).toBeOnTheScreen();
  });

  test('offers Retry when the user is neither cached nor reachable', async () => {
    const app = await renderInApp(<SignOutButton />, { handlers: { 'GET /me': NETWORK_ERROR } });
    app.server.on('GET /me', buildUser());

    await pressButton('Retry');

    expect(screen.getByText('Sign out Sam Okafor')).toBeOnTheScreen();
  });

  test('keeps the session when the keychain fails once', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const secureStore = createFakeSecureStore();
    jest.spyOn(secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));
    const app = await renderApp({ adapters: { secureStore } });

    await pressButton('Retry');

    expect(app.server.getRequests('GET /me')[0].headers.Authorization).toBe(
      `Bearer ${SESSION_TOKEN}`,
    );
  });

  test('links to Groups from an unknown route', async () => {
    const app = await renderApp({ route: '/no/such/page' });

    await pressButton('Go to your groups');

    expect(app.getPathname()).toBe('/');
  });
});

describe('a link opened while signed out', () => {
  const options = { user: null, handlers: SIGN_IN_HANDLERS };

  test('opens after signing in, with its parameters', async () => {
    const app = await renderInApp(<SignOutButton />, { ...options, route: '/subject?tab=chat' });

    await signIn();

    expect([app.getPathname(), app.getSearchParams()]).toEqual(['/subject', { tab: 'chat' }]);
  });

  test('opens after signing in when the app was already running', async () => {
    const app = await renderInApp(<SignOutButton />, { ...options, route: '/' });
    await app.navigate('/subject');

    await signIn();

    expect(app.getPathname()).toBe('/subject');
  });

  test('survives a restart by a sign-in link', async () => {
    const app = await renderInApp(<SignOutButton />, options);
    app.server.on(REDEEM_ROUTE, buildRedemption());

    await app.restart({ route: '/sign-in-link/abc' });
    await pressButton('Not now');
    await advanceTime(100);

    expect(app.getPathname()).toBe('/subject');
  });
});

describe('signing out', () => {
  test('runs clean-ups before it revokes the session', async () => {
    const app = await renderInApp(<SignOutButton />);

    await pressButton(/Sign out/);

    const paths = app.server.requests.map(({ path }) => path);
    expect(paths.slice(-2)).toEqual(['/agenda', '/auth/sign-out']);
  });

  test('deletes the stored data of the user', async () => {
    const app = await renderInApp(<SignOutButton />);

    await pressButton(/Sign out/);
    await advanceTime(PERSIST_THROTTLE_MS * 2);

    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toContain('Sam');
    expect(await app.adapters.secureStore.getItem(SESSION_TOKEN_KEY)).toBeNull();
  });

  test('works offline', async () => {
    const app = await renderInApp(<SignOutButton />, { isOnline: false });

    await pressButton(/Sign out/);

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('starts the next session at Groups', async () => {
    const app = await renderInApp(<SignOutButton />, { handlers: SIGN_IN_HANDLERS });
    await pressButton(/Sign out/);

    await signIn();

    expect(app.getPathname()).toBe('/');
  });

  test('happens when the server has revoked the session', async () => {
    const app = await renderApp();
    app.server.on('GET /me', UNAUTHENTICATED);

    await app.disconnectSocket();

    expect(app.getPathname()).toBe('/sign-in');
  });
});
