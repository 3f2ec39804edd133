import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupDetail,
  buildUser,
  fillField,
  GROUP_ID,
  pressButton,
  renderApp,
} from '../../support';
import { GROUP_PATH, PREMIUM_REQUIRED } from '../groups/fixtures';
import { createUpgradeHandlers } from '../premium/fixtures';
import { buildInvitation, JOIN_ROUTE } from './fixtures';

const UNKNOWN_CODE = buildErrorResponse(422, 'unknown_invite_code', 'No group has this code.', {
  inviteCode: 'No group has this code.',
});

const renderRoute = (route, { joinResult, invitation, ...options } = {}) =>
  renderApp({
    route,
    handlers: {
      ...createUpgradeHandlers(options.user ?? undefined),
      [JOIN_ROUTE]: joinResult ?? buildGroupDetail(),
      'GET /invitations/{code}': invitation ?? buildInvitation(),
      'GET /groups/{id}': buildGroupDetail(),
    },
    ...options,
  });

describe('Join by code', () => {
  async function submitCode(inviteCode, options) {
    const app = await renderRoute('/join', options);
    await fillField('Invite code', inviteCode);
    await pressButton('Join group');
    return app;
  }

  test.each(['k7mq-4txd', 'Join us: https://regulars.test/join/K7MQ4TXD'])(
    'sends "%s" for the server to parse',
    async (text) => {
      const app = await submitCode(` ${text} `);

      expect(app.server.getRequests(JOIN_ROUTE)[0].body).toEqual({ inviteCode: text });
    },
  );

  test('replaces the form with the group', async () => {
    const app = await submitCode('K7MQ4TXD');
    expect(app.getPathname()).toBe(GROUP_PATH);

    await app.goBack();

    expect(app.getPathname()).toBe('/');
  });

  test('asks for the code when the field is blank', async () => {
    await submitCode(' ');

    expect(screen.getByText('Enter the code, or paste the link.')).toBeOnTheScreen();
  });

  test('keeps an unknown code beside its error', async () => {
    await submitCode('ZZZZ2222', { joinResult: UNKNOWN_CODE });

    expect(screen.getByText('No group has this code.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('ZZZZ2222');
  });

  test('opens the Paywall at the free limit', async () => {
    const app = await submitCode('K7MQ4TXD', { joinResult: PREMIUM_REQUIRED });

    expect(app.getPathname()).toBe('/paywall');
  });

  test('shows an error when offline', async () => {
    await submitCode('K7MQ4TXD', { isOnline: false });

    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
  });
});

describe('an invitation', () => {
  const renderInvitation = (options) => renderRoute('/join/K7MQ4TXD', options);

  test('names the group without joining it', async () => {
    const app = await renderInvitation();

    expect(screen.getByRole('heading', { name: 'Tuesday Football' })).toBeOnTheScreen();
    expect(app.server.getRequests(JOIN_ROUTE)).toEqual([]);
  });

  test('joins with its code', async () => {
    const app = await renderInvitation();

    await pressButton('Join group');

    expect(app.server.getRequests(JOIN_ROUTE)[0].body).toEqual({ inviteCode: 'K7MQ4TXD' });
    expect(app.getPathname()).toBe(GROUP_PATH);
  });

  test('opens the group for a member', async () => {
    const app = await renderInvitation({
      invitation: buildInvitation({ joinedGroupId: GROUP_ID }),
    });

    await pressButton('Open group');

    expect(app.getPathname()).toBe(GROUP_PATH);
  });

  test('with an unknown code links to Join by code', async () => {
    const app = await renderInvitation({ invitation: UNKNOWN_CODE });

    await pressButton('Enter a code');

    expect(app.getPathname()).toBe('/join');
  });

  test.each([
    [buildErrorResponse(403, 'removed_from_group', 'You were removed.'), /You were removed/],
    [buildErrorResponse(409, 'limit_reached', 'This group is full.'), /This group is full/],
    [UNKNOWN_CODE, /The code may have been replaced/],
  ])('explains a refusal (%#)', async (joinResult, expectedText) => {
    await renderInvitation({ joinResult });

    await pressButton('Join group');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    [403, 'removed_from_group', 'You were removed.'],
    [409, 'limit_reached', 'This group is full.'],
  ])('that is refused with %i %s says why and offers no retry', async (status, code, message) => {
    await renderInvitation({ invitation: buildErrorResponse(status, code, message) });

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter a code' })).toBeOnTheScreen();
  });

  test('is accepted after a purchase on the Paywall', async () => {
    const app = await renderInvitation({ joinResult: PREMIUM_REQUIRED });
    await pressButton('Join group');
    app.server.on(JOIN_ROUTE, buildGroupDetail());

    await pressButton(/^Continue/);

    expect(app.getPathname()).toBe(GROUP_PATH);
  });

  test('stays open when the Paywall is closed', async () => {
    const app = await renderInvitation({ joinResult: PREMIUM_REQUIRED });
    await pressButton('Join group');

    await pressButton('Close');

    expect(screen.getByText('The free plan includes one group.')).toBeOnTheScreen();
    expect(app.server.getRequests(JOIN_ROUTE)).toHaveLength(1);
  });
});

test('requests an unknown code only once', async () => {
  const app = await renderRoute('/join/ZZZZ2222', { invitation: UNKNOWN_CODE });

  await app.setOnline(false);
  await app.setOnline(true);

  expect(app.server.getRequests('GET /invitations/{code}')).toHaveLength(1);
});

test('asks an unverified user to confirm their email in the group they joined', async () => {
  await renderRoute('/join/ABCD2345', { user: buildUser({ isEmailVerified: false }) });

  await pressButton('Join group');

  expect(screen.getByRole('button', { name: /Confirm your email/ })).toBeOnTheScreen();
});
