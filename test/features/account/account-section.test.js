import { screen } from '@testing-library/react-native';

import { SESSION_TOKEN_KEY } from '../../../src/contexts/session';
import { AccountSection } from '../../../src/features/account/components/AccountSection';
import { buildErrorResponse, buildUser, fillField, pressButton, renderInApp } from '../../support';

const SERVER_ERROR = buildErrorResponse(500, 'server_error', 'Something went wrong');

const renderSection = (handlers) => renderInApp(<AccountSection />, { handlers });

function buildExport() {
  const { requiresCurrentPassword: _omitted, ...profile } = buildUser();
  return {
    exportedAt: '2027-01-10T18:00:00Z',
    profile: {
      ...profile,
      languageTag: null,
      uses24HourClock: null,
      createdAt: '2026-06-01T09:00:00Z',
    },
    purchases: [],
    memberships: [],
    memberNames: [],
    createdGroupNames: ['Football'],
    removedFromGroupNames: [],
    rsvps: [],
    standingAnswers: [],
    awayPeriods: [],
    teams: [],
    attendance: [],
    locationShares: [],
    seenChanges: [],
    ledger: { entries: [], recordedEntries: [], paymentClaims: [] },
    chat: {
      messages: [],
      reactions: [],
      votes: [],
      retainedMessages: [],
      reports: [],
      blockedNames: [],
      joinedGroupNames: [],
    },
    notificationPreferences: [],
    notifications: [],
    sessions: [],
    signInLinks: [],
    receivedInvitations: [],
    sentInvitations: [],
    devices: [],
  };
}

async function requestDeletion(result) {
  const app = await renderSection({ 'DELETE /me': result });
  await pressButton('Delete account');
  await pressButton('Delete my account');
  return app;
}

test('saves a trimmed display name', async () => {
  await renderSection({ 'PATCH /me': ({ body }) => buildUser(body) });
  await pressButton(/^Name/);
  await fillField('Your name', '  Pat Quinn ');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Name Pat Quinn$/ })).toBeOnTheScreen();
});

test('does not save a blank display name', async () => {
  const app = await renderSection();
  await pressButton(/^Name/);
  await fillField('Your name', ' ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(app.server.getRequests('PATCH /me')).toEqual([]);
});

test('keeps the typed name when saving fails', async () => {
  await renderSection({ 'PATCH /me': SERVER_ERROR });
  await pressButton(/^Name/);
  await fillField('Your name', 'Pat Quinn');

  await pressButton('Save');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Pat Quinn')).toBeOnTheScreen();
});

test('opens the password sheet', async () => {
  await renderSection();

  await pressButton('Password');

  expect(screen.getByLabelText('New password')).toBeOnTheScreen();
});

test('shares the export as a JSON file', async () => {
  const app = await renderSection({ 'GET /me/export': buildExport() });

  await pressButton('Export my data');

  const [[file]] = app.adapters.sharing.shareFile.mock.calls;
  expect(file.fileName).toBe('regulars-data.json');
  expect(JSON.parse(file.content)).toEqual(buildExport());
});

test('reports a failed export', async () => {
  await renderSection({ 'GET /me/export': SERVER_ERROR });

  await pressButton('Export my data');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('ends the session after a confirmed deletion', async () => {
  const app = await requestDeletion(null);

  await pressButton('Delete for good');

  expect(app.getPathname()).toBe('/sign-in');
  expect(await app.adapters.secureStore.getItem(SESSION_TOKEN_KEY)).toBeNull();
});

test('deletes nothing when the confirmation is cancelled', async () => {
  const app = await requestDeletion(null);

  await pressButton('Cancel');

  expect(app.server.getRequests('DELETE /me')).toEqual([]);
});

test('stays signed in when the deletion fails', async () => {
  const app = await requestDeletion(SERVER_ERROR);

  await pressButton('Delete for good');

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/subject');
});
