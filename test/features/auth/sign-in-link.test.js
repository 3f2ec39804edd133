import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildId,
  buildSession,
  buildUser,
  fillField,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  SESSION_TOKEN,
} from '../../support';

const REDEEM_ROUTE = 'POST /auth/sign-in-links/redeem';
const EMAIL = 'sam@example.com';

const openLink = (result, user = null) =>
  renderApp({ route: '/sign-in-link/abc', user, handlers: { [REDEEM_ROUTE]: result } });

test('signs in with one redemption of the token', async () => {
  const app = await openLink({ email: EMAIL, session: buildSession() });

  expect(app.getPathname()).toBe('/');
  expect(app.server.getRequests(REDEEM_ROUTE)).toMatchObject([{ body: { token: 'abc' } }]);
});

test('asks an unknown address for a name only', async () => {
  const app = await openLink(({ body }) => ({
    email: EMAIL,
    session: body.displayName ? buildSession() : null,
  }));

  await fillField('Your name', 'Sam Okafor');
  await pressButton('Create account');

  expect(app.getPathname()).toBe('/');
});

test('replaces the session of another user', async () => {
  const session = buildSession({ token: 'new-token' });

  const app = await openLink({ email: EMAIL, session }, buildUser({ id: buildId(2) }));

  expect(app.getSocket().options.extraHeaders.Authorization).toBe('Bearer new-token');
  expect(app.getPathname()).toBe('/');
});

test('revokes the session that it replaces', async () => {
  const session = buildSession({ token: 'new-token' });

  const app = await openLink({ email: EMAIL, session }, buildUser({ id: buildId(2) }));

  expect(app.server.getRequests('POST /auth/sign-out')).toMatchObject([
    { headers: { Authorization: `Bearer ${SESSION_TOKEN}` } },
  ]);
});

test('leads back to Sign in from an expired link', async () => {
  const app = await openLink(buildErrorResponse(410, 'link_expired', 'Expired'));
  expect(screen.getByText('This link no longer works')).toBeOnTheScreen();

  await pressButton('Back to sign in');

  expect(app.getPathname()).toBe('/sign-in');
});

test('offers Retry after a network error', async () => {
  const app = await openLink(NETWORK_ERROR);
  app.server.on(REDEEM_ROUTE, { email: EMAIL, session: buildSession() });

  await pressButton('Retry');

  expect(app.getPathname()).toBe('/');
});
