import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { Button } from '../../../src/components/ui';
import { useSession } from '../../../src/contexts/session';
import { updateProfile } from '../../../src/features/account/api';
import { useCreateGroup, useGroupMutation } from '../../../src/features/groups/api';
import {
  advanceTime,
  buildErrorResponse,
  buildGroupDetail,
  buildId,
  buildOccurrence,
  buildSession,
  buildUser,
  pressButton,
  renderInApp,
} from '../../support';
import { renderOccurrenceScreen, RSVP_ROUTE } from '../occurrences/render-occurrence';
import { signIn } from './support';

const UNAUTHENTICATED = buildErrorResponse(401, 'unauthenticated', 'Sign in again');

describe('an RSVP that gets status 401', () => {
  async function answerWithEndedSession() {
    const app = await renderOccurrenceScreen({}, { handlers: { [RSVP_ROUTE]: UNAUTHENTICATED } });
    await pressButton('Out');
    app.server.on(RSVP_ROUTE, buildOccurrence({ version: 2 }));
    return app;
  }

  test('leads to Sign in with an explanation', async () => {
    await answerWithEndedSession();

    expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  test('is delivered when the same user signs in again', async () => {
    const app = await answerWithEndedSession();
    app.server.on('POST /auth/sign-in', buildSession());

    await signIn();

    expect(app.server.getRequests(RSVP_ROUTE)).toHaveLength(2);
  });

  test('is deleted unsent when another user signs in', async () => {
    const app = await answerWithEndedSession();
    const user = buildUser({ id: buildId(2) });
    app.server.on('POST /auth/sign-in', buildSession({ user }));
    app.server.on('GET /me', user);

    await signIn();

    expect(app.server.getRequests(RSVP_ROUTE)).toHaveLength(1);
    expect(await AsyncStorage.getAllKeys()).not.toContain('user:rsvpQueue');
  });
});

test('a profile response that arrives after sign-out stores nothing', async () => {
  function SaveAndSignOutButton() {
    const { setUser, signOut } = useSession();
    const saveProfileThenSignOut = () => Promise.all([updateProfile({}).then(setUser), signOut()]);
    return <Button label="Save and sign out" onPress={saveProfileThenSignOut} />;
  }
  const delayResponse = () => new Promise((resolve) => setTimeout(resolve, 3_000, buildUser()));
  await renderInApp(<SaveAndSignOutButton />, { handlers: { 'PATCH /me': delayResponse } });

  await pressButton('Save and sign out');
  await advanceTime(6_000);

  expect(await AsyncStorage.getItem('user:queryCache')).not.toContain('Sam');
});

test('a group that is saved after sign-out does not reach the next user', async () => {
  function CreateAndSignOutButton() {
    const { signOut } = useSession();
    const { mutate } = useGroupMutation(useCreateGroup());
    const createGroupThenSignOut = () => {
      mutate({ name: 'Private club', timeZone: 'UTC' });
      return signOut();
    };
    return <Button label="Create and sign out" onPress={createGroupThenSignOut} />;
  }
  const group = buildGroupDetail({ name: 'Private club' });
  const user = buildUser({ id: buildId(2) });
  const app = await renderInApp(<CreateAndSignOutButton />, {
    handlers: {
      'POST /groups': () => new Promise((resolve) => setTimeout(resolve, 3_000, group)),
      'POST /auth/sign-in': buildSession({ user }),
    },
  });
  await pressButton('Create and sign out');
  await advanceTime(6_000);
  app.server.on('GET /me', user);

  await signIn();
  await advanceTime(2_000);

  expect(app.server.getRequests('POST /groups')).toHaveLength(1);
  expect(await AsyncStorage.getItem('user:queryCache')).not.toContain('Private club');
});

test('a suspended user is signed out with the server’s message', async () => {
  const suspension = buildErrorResponse(
    401,
    'account_suspended',
    'This account has been suspended.',
  );
  const app = await renderOccurrenceScreen({}, { handlers: { [RSVP_ROUTE]: suspension } });

  await pressButton('Out');

  expect(app.getPathname()).toBe('/sign-in');
  expect(screen.getByText('This account has been suspended.')).toBeOnTheScreen();
});
