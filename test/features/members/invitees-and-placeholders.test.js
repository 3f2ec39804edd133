import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildGroupDetail,
  buildId,
  GROUP_ID,
  NOW,
  pressButton,
  renderApp,
} from '../../support';
import { buildSetting, buildSettingList } from '../standing-answers/builders';
import {
  MEMBER_ID,
  buildMember,
  buildMemberList,
  buildOwnMember,
  buildPendingInvitation,
} from './builders';

const RESEND_ROUTE = 'POST /groups/{id}/email-invitations/{id}/resend';
const WITHDRAWAL_ROUTE = 'DELETE /groups/{id}/email-invitations/{id}';
const REMOVAL_ROUTE = 'DELETE /groups/{id}/members/{id}';
const RENAME_ROUTE = 'PUT /groups/{id}/members/{id}/name';
const MERGE_ROUTE = 'POST /groups/{id}/members/{id}/merge';
const STANDING_ANSWER_ROUTE = 'PUT /series/{id}/standing-answer';
const SHEET_DISMISSAL_MS = 1000;
const CLAIM_URL = 'https://regulars.example/claim/token';
const CSV_FILE = { fileName: 'members.csv', content: '"Name"' };

const PLACEHOLDER = buildMember({
  userId: buildId(3),
  displayName: 'Ola Reed',
  isPlaceholder: true,
  isUnreachable: true,
});

function renderMembers(invitationFields) {
  return renderApp({
    route: `/groups/${GROUP_ID}?tab=members`,
    handlers: {
      'GET /groups/{id}': buildGroupDetail({ role: 'admin' }),
      'GET /groups/{id}/members': buildMemberList([buildOwnMember(), buildMember(), PLACEHOLDER], {
        pendingInvitations: [buildPendingInvitation(invitationFields)],
      }),
      'GET /groups/{id}/member-export': CSV_FILE,
      'POST /groups/{id}/members/{id}/claim-link': { url: CLAIM_URL, expiresAt: NOW },
      [RESEND_ROUTE]: '',
      [WITHDRAWAL_ROUTE]: '',
      [REMOVAL_ROUTE]: '',
      [RENAME_ROUTE]: '',
      [MERGE_ROUTE]: '',
      'GET /groups/{id}/standing-answers': buildSettingList({ displayName: 'Ola Reed' }),
      [STANDING_ANSWER_ROUTE]: buildSetting(),
    },
  });
}

const selectFilter = async (name) => userEvent.press(await screen.findByRole('radio', { name }));

async function openInvitation() {
  await selectFilter('Invited 1');
  await pressButton(/Uma Roy.*uma@example.org/);
}

test('filters the members who get no reminders', async () => {
  await renderMembers();

  await selectFilter('Gets no reminders 1');

  expect(screen.getByRole('button', { name: /Ola Reed.*Name only/ })).toBeOnTheScreen();
  expect(screen.queryByText('Leo Kim')).toBeNull();
});

test('shares the member list as a file', async () => {
  const { adapters } = await renderMembers();

  await pressButton('Export list');

  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({ ...CSV_FILE, mimeType: 'text/csv' });
});

test('resends a pending invitation', async () => {
  const { server } = await renderMembers();
  await openInvitation();

  await pressButton(/Invite again/);

  expect(server.getRequests(RESEND_ROUTE)).toHaveLength(1);
});

test('offers no second resend', async () => {
  await renderMembers({ canResend: false });

  await openInvitation();

  expect(screen.getByRole('button', { name: /Invite again/ })).toBeDisabled();
});

test('withdraws an invitation after a confirmation', async () => {
  const { server } = await renderMembers();
  await openInvitation();

  await pressButton('Withdraw invitation');
  await pressButton('Withdraw');

  expect(server.getRequests(WITHDRAWAL_ROUTE)).toHaveLength(1);
});

test('shares the claim link of a placeholder member', async () => {
  const { adapters } = await renderMembers();

  await pressButton(/Ola Reed/);
  await pressButton(/Share their personal link/);

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(CLAIM_URL));
});

test('renames a placeholder member', async () => {
  const { server } = await renderMembers();
  await pressButton(/Ola Reed/);
  await pressButton('Change their name');

  await userEvent.type(await screen.findByDisplayValue('Ola Reed'), 'e');
  await pressButton('Save');

  expect(server.getRequests(RENAME_ROUTE)).toMatchObject([{ body: { displayName: 'Ola Reede' } }]);
});

test('offers no admin role to a placeholder member', async () => {
  await renderMembers();

  await pressButton(/Ola Reed/);

  expect(screen.getByText(/They have no account/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Make admin' })).toBeNull();
});

test('removes a placeholder member without a question about the invite code', async () => {
  const { server } = await renderMembers();
  await pressButton(/Ola Reed/);

  await pressButton('Remove from group');
  await pressButton('Remove');

  expect(server.getRequests(REMOVAL_ROUTE)).toHaveLength(1);
  expect(await screen.findByText('Ola Reed was removed')).toBeOnTheScreen();
});

async function choosePlaceholderAction(name) {
  await pressButton(/Ola Reed.*Name only/);
  await pressButton(name);
  await advanceTime(SHEET_DISMISSAL_MS);
}

test('merges a name-only member into the chosen member after a confirmation', async () => {
  const app = await renderMembers();
  await choosePlaceholderAction(/Merge with their account/);
  await pressButton('Leo Kim');
  await advanceTime(SHEET_DISMISSAL_MS);
  app.server.on('GET /groups/{id}/members', buildMemberList([buildOwnMember(), buildMember()]));

  await pressButton('Merge');

  expect(app.server.getRequests(MERGE_ROUTE)).toMatchObject([
    { path: expect.stringContaining(PLACEHOLDER.userId), body: { userId: MEMBER_ID } },
  ]);
  expect(screen.getByText('Ola Reed was merged')).toBeOnTheScreen();
});

test('sets the standing answer of a name-only member', async () => {
  const app = await renderMembers();
  await choosePlaceholderAction('Set their usual answer');

  await userEvent.press(await screen.findByRole('radio', { name: /Always in/ }));

  expect(app.server.getRequests(STANDING_ANSWER_ROUTE)).toMatchObject([
    { params: { userId: PLACEHOLDER.userId }, body: { answer: 'in' } },
  ]);
});
