import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildGroupDetail,
  buildSession,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  validateSchema,
} from '../../support';
import { buildRedemption } from '../auth/builders';
import { GROUP_PATH, PREMIUM_REQUIRED } from '../groups/fixtures';
import { signIn } from '../navigation/support';
import { createUpgradeHandlers } from '../premium/fixtures';
import { buildInvitation, JOIN_ROUTE } from './fixtures';

const CARD_ROUTE = 'GET /invitations/{code}/card';
const INVITE_PATH = '/join/K7MQ4TXD';
const NOT_FOUND = buildErrorResponse(404, 'not_found', 'Not found');

const buildCard = (overrides) =>
  validateSchema('InvitationCardView', {
    groupName: 'Tuesday Football',
    picture: { emoji: '⚽', photo: null },
    inviterName: 'Ana Ruiz',
    memberCount: 24,
    scheduleLabels: ['Tuesdays · 19:00–20:30'],
    ...overrides,
  });

const openInviteLink = (handlers, route = INVITE_PATH) =>
  renderApp({
    route,
    user: null,
    handlers: {
      ...createUpgradeHandlers(),
      [CARD_ROUTE]: buildCard(),
      'POST /auth/register': buildSession(),
      'POST /auth/sign-in': buildSession(),
      'POST /auth/sign-in-links': null,
      'POST /auth/sign-in-links/redeem': buildRedemption(),
      'GET /invitations/{code}': buildInvitation(),
      [JOIN_ROUTE]: buildGroupDetail(),
      'GET /groups/{id}': buildGroupDetail(),
      ...handlers,
    },
  });

async function fillCredentials() {
  await fillField('Email', 'noor@example.com');
  await fillField('Password', 'correct horse');
}

async function createAccount() {
  await fillField('Your name', 'Noor Haddad');
  await fillCredentials();
  await pressButton('Create account and join');
  await advanceTime(100);
}

async function signInAndJoin() {
  await pressButton('Sign in');
  await fillCredentials();
  await pressButton('Sign in and join');
  await advanceTime(100);
}

const queryGroupName = () => screen.queryByRole('heading', { name: 'Tuesday Football' });

describe('an invite link that is opened while signed out', () => {
  test('names the group, who invites and when it meets', async () => {
    await openInviteLink();

    expect(queryGroupName()).toBeOnTheScreen();
    expect(screen.getByText('Ana Ruiz invites you to')).toBeOnTheScreen();
    expect(screen.getByText('Tuesdays · 19:00–20:30')).toBeOnTheScreen();
  });

  test('names the group while the app is already running', async () => {
    const app = await openInviteLink({}, '/');

    await app.navigate(INVITE_PATH);

    expect(queryGroupName()).toBeOnTheScreen();
  });

  test('replaces an earlier invitation', async () => {
    const app = await openInviteLink();
    await app.navigate('/join/ABCD2345');

    await createAccount();

    expect(app.server.getRequests(JOIN_ROUTE)[0].body).toEqual({ inviteCode: 'ABCD2345' });
  });

  test('leads with creating an account, which lands in the group', async () => {
    const app = await openInviteLink();

    await createAccount();

    expect(app.server.getRequests(JOIN_ROUTE)).toHaveLength(1);
    expect(app.getPathname()).toBe(GROUP_PATH);
  });

  test('is shown again after a restart', async () => {
    const app = await openInviteLink();

    await app.restart({ route: '/' });

    expect(queryGroupName()).toBeOnTheScreen();
  });

  test('is discarded by Close', async () => {
    const app = await openInviteLink();

    await pressButton('Close');
    await signIn();

    expect(app.getPathname()).toBe('/');
  });

  test('keeps the typed text through a loss of the connection', async () => {
    const app = await openInviteLink();
    await app.setOnline(false);

    await createAccount();

    expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Noor Haddad');
  });

  test('offers Join group if the join fails after the registration', async () => {
    const app = await openInviteLink({ [JOIN_ROUTE]: NETWORK_ERROR });
    await createAccount();
    app.server.on(JOIN_ROUTE, buildGroupDetail());

    await pressButton('Join group');

    expect(app.getPathname()).toBe(GROUP_PATH);
  });
});

describe('signing in from an invitation', () => {
  test('lands in the group', async () => {
    const app = await openInviteLink();

    await signInAndJoin();

    expect(app.getPathname()).toBe(GROUP_PATH);
  });

  test('opens the group for a member', async () => {
    const invitation = buildInvitation({ joinedGroupId: GROUP_ID });
    const app = await openInviteLink({ 'GET /invitations/{code}': invitation });

    await signInAndJoin();

    expect(app.getPathname()).toBe(GROUP_PATH);
  });

  test('opens the Paywall at the free limit', async () => {
    const app = await openInviteLink({ [JOIN_ROUTE]: PREMIUM_REQUIRED });

    await signInAndJoin();

    expect(app.getPathname()).toBe('/paywall');
  });

  test('keeps the email that was typed for the registration', async () => {
    await openInviteLink();
    await fillCredentials();

    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('noor@example.com');
  });

  test('returns to the registration with an unknown email', async () => {
    const unknownUser = buildErrorResponse(404, 'unknown_user', 'No account');
    await openInviteLink({ 'POST /auth/sign-in': unknownUser });

    await signInAndJoin();

    expect(screen.getByText(/no account for noor@example.com/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  test('lands in the group when an emailed link restarts the app', async () => {
    const app = await openInviteLink();
    await pressButton('Sign in');
    await fillField('Email', 'noor@example.com');
    await pressButton('Email me a sign-in link');

    await app.restart({ route: '/sign-in-link/abc' });
    await pressButton('Not now');
    await advanceTime(100);

    expect(app.getPathname()).toBe(GROUP_PATH);
  });

  test('joins only once, so the same link asks again later', async () => {
    const app = await openInviteLink();
    await signInAndJoin();

    await app.navigate(INVITE_PATH);

    expect(app.server.getRequests(JOIN_ROUTE)).toHaveLength(1);
  });
});

describe('a dead invite link', () => {
  test('says so before an account is created', async () => {
    await openInviteLink({ [CARD_ROUTE]: NOT_FOUND });

    expect(screen.getByText('This invitation doesn’t work')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  test('is not shown again after a restart', async () => {
    const app = await openInviteLink({ [CARD_ROUTE]: NOT_FOUND });

    await app.restart({ route: '/' });

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('is requested only once', async () => {
    const app = await openInviteLink({ [CARD_ROUTE]: NOT_FOUND });

    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.server.getRequests(CARD_ROUTE)).toHaveLength(1);
  });
});

describe('an invitation that did not load', () => {
  test('loads when the connection returns', async () => {
    const app = await openInviteLink({ [CARD_ROUTE]: NETWORK_ERROR });
    app.server.on(CARD_ROUTE, buildCard());

    await app.setOnline(true);

    expect(queryGroupName()).toBeOnTheScreen();
  });

  test('loads on Retry', async () => {
    const app = await openInviteLink({ [CARD_ROUTE]: NETWORK_ERROR });
    app.server.on(CARD_ROUTE, buildCard());

    await pressButton('Retry');

    expect(queryGroupName()).toBeOnTheScreen();
  });

  test('asks before joining after a sign-in, because the user has not seen the group', async () => {
    const app = await openInviteLink({ [CARD_ROUTE]: NETWORK_ERROR });
    await pressButton('Go to sign in');

    await signIn();
    await advanceTime(100);

    expect(screen.getByRole('button', { name: 'Join group' })).toBeOnTheScreen();
    expect(app.server.getRequests(JOIN_ROUTE)).toEqual([]);
  });
});
