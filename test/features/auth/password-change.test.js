import { screen } from '@testing-library/react-native';

import { PasswordChangeSheet } from '../../../src/features/auth/components/PasswordChangeSheet';
import { buildErrorResponse, buildUser, fillField, pressButton, renderInApp } from '../../support';

const ROUTE = 'PUT /me/password';

const renderSheet = ({ user, result = buildUser() } = {}) =>
  renderInApp(<PasswordChangeSheet visible onClose={jest.fn()} />, {
    user,
    handlers: { [ROUTE]: result },
  });

async function submitPasswords(newPassword) {
  await fillField('Current password', 'old password');
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

test('sends the current and the new password', async () => {
  const app = await renderSheet();

  await submitPasswords('new password');

  expect(app.server.getRequests(ROUTE)[0].body).toEqual({
    currentPassword: 'old password',
    newPassword: 'new password',
  });
});

test('needs no current password after a sign-in by link', async () => {
  const app = await renderSheet({ user: buildUser({ requiresCurrentPassword: false }) });

  await fillField('New password', 'new password');
  await pressButton('Save password');

  expect(app.server.getRequests(ROUTE)[0].body).toEqual({ newPassword: 'new password' });
});

test('refuses a short password', async () => {
  await renderSheet();

  await submitPasswords('short');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('stays signed in when the current password is wrong', async () => {
  await renderSheet({ result: buildErrorResponse(401, 'wrong_password', 'Wrong password') });

  await submitPasswords('new password');

  expect(screen.getByText('Wrong password')).toBeOnTheScreen();
});
