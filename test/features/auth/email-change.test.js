import { screen } from '@testing-library/react-native';

import { EmailVerificationCard } from '../../../src/features/auth/components/EmailVerificationCard';
import {
  advanceTime,
  buildErrorResponse,
  buildUser,
  fillField,
  pressButton,
  renderApp,
  renderInApp,
} from '../../support';

const REQUEST_ROUTE = 'POST /me/email-codes';
const CHANGE_ROUTE = 'PUT /me/email';
const NEW_EMAIL = 'sam.okafor@example.com';
const SHEET_DISMISSAL_MS = 500;

async function openSheet({ user, handlers } = {}) {
  const app = await renderApp({
    route: '/settings',
    user,
    handlers: {
      [REQUEST_ROUTE]: null,
      [CHANGE_ROUTE]: buildUser({ email: NEW_EMAIL }),
      ...handlers,
    },
  });
  await pressButton(/Email address/);
  return app;
}

async function requestCode() {
  await fillField('New email', NEW_EMAIL);
  await fillField('Current password', 'correct horse');
  await pressButton('Send the code');
}

test('requests a code with the new address and the password', async () => {
  const app = await openSheet();

  await requestCode();

  const [{ body }] = app.server.getRequests(REQUEST_ROUTE);
  expect(body).toEqual({ email: NEW_EMAIL, currentPassword: 'correct horse' });
});

test('needs no password after a sign-in by link', async () => {
  const app = await openSheet({ user: buildUser({ requiresCurrentPassword: false }) });

  await fillField('New email', NEW_EMAIL);
  await pressButton('Send the code');

  expect(app.server.getRequests(REQUEST_ROUTE)[0].body).toEqual({ email: NEW_EMAIL });
});

test('shows the new address once its code is accepted', async () => {
  await openSheet();
  await requestCode();

  await fillField('6-digit code', '123456');
  await pressButton('Confirm');

  expect(screen.getByRole('button', { name: /Email address.*sam.okafor@/ })).toBeOnTheScreen();
});

test('shows why an address was refused', async () => {
  const refusal = buildErrorResponse(422, 'email_taken', 'Taken', { email: 'Taken' });
  await openSheet({ handlers: { [REQUEST_ROUTE]: refusal } });

  await requestCode();

  expect(screen.getByText('Taken')).toBeOnTheScreen();
});

test('returns from the code to the typed address', async () => {
  await openSheet();
  await requestCode();

  await pressButton('Wrong address?');

  expect(screen.getByLabelText('New email')).toHaveDisplayValue(NEW_EMAIL);
});

test('opens from the verification of a mistyped address', async () => {
  await renderInApp(<EmailVerificationCard />, { user: buildUser({ isEmailVerified: false }) });
  await pressButton(/Confirm your email/);

  await pressButton('Wrong address?');
  await advanceTime(SHEET_DISMISSAL_MS);

  expect(screen.getByLabelText('New email')).toBeOnTheScreen();
});
