import { Button } from '../../../src/components/ui';
import { useSession } from '../../../src/contexts/session';
import {
  advanceTime,
  buildErrorResponse,
  buildSession,
  NETWORK_ERROR,
  pressButton,
  renderInApp,
  SESSION_TOKEN,
} from '../../support';
import { signIn } from './support';

const SIGN_OUT_ROUTE = 'POST /auth/sign-out';
const RETRY_INTERVAL_MS = 30_000;
const AUTHORIZATION = `Bearer ${SESSION_TOKEN}`;

const SignOutButton = () => <Button label="Sign out" onPress={useSession().signOut} />;

const listRevocations = (app) =>
  app.server.getRequests(SIGN_OUT_ROUTE).map(({ headers }) => headers.Authorization);

async function signOut(options) {
  const app = await renderInApp(<SignOutButton />, options);
  await pressButton('Sign out');
  return app;
}

test('ends the session once the connection returns', async () => {
  const app = await signOut({ isOnline: false });

  await app.setOnline(true);

  expect(listRevocations(app)).toEqual([AUTHORIZATION]);
});

test('ends the session after a restart', async () => {
  const app = await signOut({ isOnline: false });
  await app.restart();

  await app.setOnline(true);

  expect(listRevocations(app)).toEqual([AUTHORIZATION]);
});

test('sends the old token although a new session has started', async () => {
  const app = await signOut({
    handlers: {
      [SIGN_OUT_ROUTE]: NETWORK_ERROR,
      'POST /auth/sign-in': buildSession({ token: 'new-token' }),
    },
  });
  app.server.on(SIGN_OUT_ROUTE, null);

  await signIn();
  await advanceTime(RETRY_INTERVAL_MS);

  expect(listRevocations(app).at(-1)).toBe(AUTHORIZATION);
});

test.each([
  [503, 'unavailable', 2],
  [401, 'unauthenticated', 1],
])('after a %i (%s) has made %i attempts', async (status, code, expectedCount) => {
  const app = await signOut({
    handlers: { [SIGN_OUT_ROUTE]: buildErrorResponse(status, code, 'Refused') },
  });

  await advanceTime(RETRY_INTERVAL_MS);

  expect(listRevocations(app)).toHaveLength(expectedCount);
});
