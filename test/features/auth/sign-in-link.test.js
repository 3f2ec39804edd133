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
import { buildRedemption, REDEEM_ROUTE } from './builders';

const openLink = (result, { user = null, handlers } = {}) =>
  renderApp({
    route: '/sign-in-link/abc',
    user,
    handlers: { [REDEEM_ROUTE]: result, ...handlers },
  });

test('signs in with one redemption of the token', async () => {
  const app = await openLink(buildRedemption());

  await pressButton('Not now');

  expect(app.getPathname()).toBe('/');
  expect(app.server.getRequests(REDEEM_ROUTE)).toMatchObject([{ body: { token: 'abc' } }]);
});

test('asks an unknown address for a name only', async () => {
  await openLink(({ body }) => buildRedemption(body.displayName ? {} : { session: null }));

  await fillField('Your name', 'Sam Okafor');
  await pressButton('Create account');

  expect(screen.getByText('You’re signed in')).toBeOnTheScreen();
});

test('offers to set a password', async () => {
  const app = await openLink(buildRedemption(), { handlers: { 'PUT /me/password': buildUser() } });

  await fillField('New password', 'a new password');
  await pressButton('Save password');

  const [{ body }] = app.server.getRequests('PUT /me/password');
  expect(body).toEqual({ newPassword: 'a new password' });
});

test.each([
  [true, 1],
  [false, 0],
])('with wasPasswordRemoved %s shows %i notices', async (wasPasswordRemoved, expectedCount) => {
  await openLink(buildRedemption({ wasPasswordRemoved }));

  expect(screen.queryAllByText(/we removed the old password/)).toHaveLength(expectedCount);
});

test('does not report the end of the stored session', async () => {
  const respondToCurrentUser = ({ headers }) =>
    headers.Authorization === `Bearer ${SESSION_TOKEN}`
      ? buildErrorResponse(401, 'unauthenticated', 'Sign in again')
      : buildUser();

  await openLink(buildRedemption({ session: buildSession({ token: 'new-token' }) }), {
    user: buildUser(),
    handlers: { 'GET /me': respondToCurrentUser },
  });

  expect(screen.getByText('You’re signed in')).toBeOnTheScreen();
  expect(screen.queryByText(/You’ve been signed out/)).toBeNull();
});

describe('a link of another account', () => {
  const respondToRedemption = ({ body }) =>
    buildRedemption(
      body.keepAccount
        ? { session: null, isOtherAccount: true }
        : { session: buildSession({ token: 'new-token' }) },
    );
  const openOtherLink = () =>
    openLink(respondToRedemption, {
      user: buildUser({ id: buildId(2), email: 'ana@example.com' }),
    });
  const getSocketAuthorization = (app) => app.getSocket().options.extraHeaders.Authorization;

  test('names both accounts before it switches', async () => {
    await openOtherLink();

    expect(screen.getByText(/for sam@example.com.*signs ana@example.com out/)).toBeOnTheScreen();
  });

  test('keeps the session when the switch is declined', async () => {
    const app = await openOtherLink();

    await pressButton('Stay signed in');

    expect(getSocketAuthorization(app)).toBe(`Bearer ${SESSION_TOKEN}`);
  });

  test('replaces the session when the switch is confirmed', async () => {
    const app = await openOtherLink();

    await pressButton('Switch accounts');
    await pressButton('Not now');

    expect(getSocketAuthorization(app)).toBe('Bearer new-token');
    expect(app.getPathname()).toBe('/');
  });

  test('revokes the session that it replaces', async () => {
    const app = await openOtherLink();

    await pressButton('Switch accounts');

    expect(app.server.getRequests('POST /auth/sign-out')).toMatchObject([
      { headers: { Authorization: `Bearer ${SESSION_TOKEN}` } },
    ]);
  });
});

test('navigates to Sign in from an expired link', async () => {
  const app = await openLink(buildErrorResponse(410, 'link_expired', 'Expired'));
  expect(screen.getByText('This link no longer works')).toBeOnTheScreen();

  await pressButton('Back to sign in');

  expect(app.getPathname()).toBe('/sign-in');
});

test('offers Retry after a network error', async () => {
  const app = await openLink(NETWORK_ERROR);
  app.server.on(REDEEM_ROUTE, buildRedemption());

  await pressButton('Retry');

  expect(screen.getByText('You’re signed in')).toBeOnTheScreen();
});
