import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SESSION_TOKEN_KEY } from '../../../src/contexts/session';
import {
  buildErrorResponse,
  buildSession,
  fillField,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  SESSION_TOKEN,
} from '../../support';

const UNKNOWN_USER = buildErrorResponse(404, 'unknown_user', 'No account has this email');

const renderSignedOut = (handlers) => renderApp({ user: null, handlers });

async function submitCredentials(email = 'sam@example.com') {
  await fillField('Email', email);
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

describe('signing in with a password', () => {
  test('opens Groups', async () => {
    const app = await renderSignedOut({ 'POST /auth/sign-in': buildSession() });

    await submitCredentials();

    expect(app.getPathname()).toBe('/');
  });

  test('keeps the token in the secure store', async () => {
    const app = await renderSignedOut({ 'POST /auth/sign-in': buildSession() });

    await submitCredentials();

    expect(await app.adapters.secureStore.getItem(SESSION_TOKEN_KEY)).toBe(SESSION_TOKEN);
  });

  test('trims the email', async () => {
    const app = await renderSignedOut({ 'POST /auth/sign-in': buildSession() });

    await submitCredentials(' sam@example.com ');

    expect(app.server.getRequests('POST /auth/sign-in')[0].body.email).toBe('sam@example.com');
  });

  test('leaves a pasted address for the server to read', async () => {
    const pastedAddress = 'Sam Okafor <sam@example.com>';
    const app = await renderSignedOut({ 'POST /auth/sign-in': buildSession() });

    await submitCredentials(pastedAddress);

    expect(app.server.getRequests('POST /auth/sign-in')[0].body.email).toBe(pastedAddress);
  });

  test('names the empty fields', async () => {
    await renderSignedOut();

    await pressButton('Sign in');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  test.each([
    [buildErrorResponse(401, 'wrong_password', 'Refused', { password: 'Not right' }), 'Not right'],
    [buildErrorResponse(429, 'rate_limited', 'Too many attempts'), 'Too many attempts'],
    [NETWORK_ERROR, /can’t reach Regulars/],
  ])('explains failure %# and keeps what was typed', async (result, expectedText) => {
    await renderSignedOut({ 'POST /auth/sign-in': result });

    await submitCredentials();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
  });

  test('announces a failure to screen readers', async () => {
    await renderSignedOut({
      'POST /auth/sign-in': buildErrorResponse(429, 'rate_limited', 'Wait'),
    });

    await submitCredentials();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Wait');
  });

  test('fails without a request when offline', async () => {
    const app = await renderApp({ user: null, isOnline: false });

    await submitCredentials();

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(app.server.requests).toEqual([]);
  });
});

describe('asking for a link', () => {
  test('shows the address that the link was sent to', async () => {
    await renderSignedOut({ 'POST /auth/sign-in-links': null });

    await fillField('Email', 'sam@example.com');
    await pressButton('Email me a sign-in link');

    expect(screen.getByText(/We sent a sign-in link to sam@example.com/)).toBeOnTheScreen();
  });

  test('needs an email but no password', async () => {
    await renderSignedOut();

    await pressButton('Email me a sign-in link');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.queryByText('Enter your password.')).toBeNull();
  });
});

describe('Profile setup', () => {
  test('shows the unknown address from Sign in', async () => {
    await renderSignedOut({ 'POST /auth/sign-in': UNKNOWN_USER });

    await submitCredentials('sma@example.com');

    expect(screen.getByText(/no account for sma@example.com/)).toBeOnTheScreen();
  });

  test('registers with the credentials typed at Sign in', async () => {
    const app = await renderSignedOut({
      'POST /auth/sign-in': UNKNOWN_USER,
      'POST /auth/register': buildSession(),
    });
    await submitCredentials();

    await fillField('Your name', 'Sam Okafor');
    await pressButton('Create account');

    expect(app.server.getRequests('POST /auth/register')[0].body).toEqual({
      displayName: 'Sam Okafor',
      email: 'sam@example.com',
      password: 'correct horse',
    });
    expect(app.getPathname()).toBe('/');
  });

  test('repeats a failed registration with the same idempotency key', async () => {
    const app = await renderSignedOut({
      'POST /auth/sign-in': UNKNOWN_USER,
      'POST /auth/register': buildErrorResponse(503, 'unavailable', 'Try again'),
    });
    await submitCredentials();
    await fillField('Your name', 'Sam Okafor');
    await pressButton('Create account');

    await pressButton('Create account');

    expect(app.server.listIdempotencyKeys('POST /auth/register')).toEqual([expect.any(String)]);
    expect(app.server.getRequests('POST /auth/register')).toHaveLength(2);
  });

  test('requires a name', async () => {
    await renderSignedOut();
    await pressButton('Create an account');

    await fillField('Your name', '   ');
    await pressButton('Create account');

    expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  });
});
