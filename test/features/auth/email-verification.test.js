import { screen } from '@testing-library/react-native';

import { EmailVerificationCard } from '../../../src/features/auth/components/EmailVerificationCard';
import { buildErrorResponse, buildUser, fillField, pressButton, renderInApp } from '../../support';

async function openSheet(handlers) {
  const user = buildUser({ isEmailVerified: false });
  const app = await renderInApp(<EmailVerificationCard />, { user, handlers });
  await pressButton(/Confirm your email/);
  return app;
}

async function submitCode(code) {
  await fillField('6-digit code', code);
  await pressButton('Confirm');
}

test('shows no card to a verified user', async () => {
  await renderInApp(<EmailVerificationCard />);

  expect(screen.queryByText('Confirm your email')).toBeNull();
});

test('removes the card once the code is accepted', async () => {
  await openSheet({ 'POST /auth/verify-email': buildUser() });

  await submitCode('123456');

  expect(screen.queryByText(/Reminders can’t reach/)).toBeNull();
});

test('accepts a code pasted with spaces', async () => {
  const app = await openSheet({ 'POST /auth/verify-email': buildUser() });

  await submitCode(' 123 456 ');

  const [request] = app.server.getRequests('POST /auth/verify-email');
  expect(request.body).toEqual({ verificationCode: '123456' });
});

test('shows why a code was refused', async () => {
  await openSheet({ 'POST /auth/verify-email': buildErrorResponse(422, 'wrong', 'Wrong code') });

  await submitCode('000000');

  expect(screen.getByText('Wrong code')).toBeOnTheScreen();
});

test('sends a new code', async () => {
  await openSheet({ 'POST /auth/verification-codes': null });

  await pressButton('Send a new code');

  expect(screen.getByText('We sent you a new code.')).toBeOnTheScreen();
});
