import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { unavailableBilling } from '../../../src/adapters/billing';
import {
  advanceTime,
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildUser,
  fillField,
  pressButton,
  renderApp,
  validateSchema,
} from '../../support';
import { GROUP_PATH, PREMIUM_REQUIRED } from '../groups/fixtures';

const JOIN_ROUTE = 'POST /groups/join';
const DISMISSAL_MS = 500;
const INVITATION = validateSchema('InvitationView', {
  groupName: 'Chess Club',
  picture: { emoji: '♟️', photo: null },
  description: '',
  memberCount: 8,
  joinedGroupId: null,
});

const renderPaywall = (options) =>
  renderApp({ route: '/paywall', adapters: { billing: unavailableBilling }, ...options });

/** Submits `inviteText` as a free member of Football, whose join is refused until they leave it. */
async function submitInvitation({ inviteText = 'K7MQ4TXD', isLastAdmin = false, ...fields } = {}) {
  const groupFields = { name: 'Football', memberCount: 5, ...fields };
  let isMember = true;
  function endMembership() {
    isMember = false;
    return null;
  }
  const app = await renderPaywall({
    route: '/join',
    handlers: {
      'GET /groups': () => buildGroupList({ items: isMember ? [buildGroupCard(groupFields)] : [] }),
      'GET /groups/{id}': buildGroupDetail({ ...groupFields, isLastAdmin }),
      'GET /invitations/K7MQ4TXD': INVITATION,
      'POST /groups/{id}/leave': endMembership,
      'DELETE /groups/{id}': endMembership,
      [JOIN_ROUTE]: () => (isMember ? PREMIUM_REQUIRED : buildGroupDetail({ name: 'Chess Club' })),
    },
  });
  await fillField('Invite code', inviteText);
  await pressButton('Join group');
  return app;
}

describe.each([
  ['an app without a store', {}],
  [
    'a server without a verifier',
    { adapters: {}, user: buildUser({ isPurchaseAvailable: false }) },
  ],
])('with %s', (_case, options) => {
  test.each(['/paywall', '/settings'])('%s offers only a request for Premium', async (route) => {
    await renderPaywall({ ...options, route });

    expect(screen.getByRole('button', { name: /^Ask for Premium/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Continue|^Restore/ })).toBeNull();
  });
});

test.each([true, false])(
  'the push benefit follows isPushAvailable: %s',
  async (isPushAvailable) => {
    await renderPaywall({ user: buildUser({ isPushAvailable }) });

    expect(screen.queryByText('Answer from the notification') !== null).toBe(isPushAvailable);
  },
);

test('the email to the operator names the account', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderPaywall();

  await pressButton(/^Ask for Premium/);

  expect(openUrl).toHaveBeenLastCalledWith(
    expect.stringMatching(/^mailto:operator@example\.com\?.*sam%40example\.com/),
  );
});

test('the operator address is copied when no app handles mailto', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  const app = await renderPaywall();

  await pressButton(/^Ask for Premium/);

  expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith('operator@example.com');
});

test.each(['K7MQ4TXD', 'Join us: https://regulars.example/join/K7MQ4TXD'])(
  'names the group of the invitation "%s"',
  async (inviteText) => {
    await submitInvitation({ inviteText });

    expect(await screen.findByText(/Joining Chess Club as well/)).toBeOnTheScreen();
  },
);

test.each([
  ['leaving the current group', {}, /^Leave Football/, 'Leave'],
  [
    'deleting a group of one',
    { role: 'admin', memberCount: 1 },
    /^Delete Football/,
    'Delete group',
  ],
])('%s resumes the join', async (_case, fields, rowName, confirmLabel) => {
  const app = await submitInvitation(fields);
  await pressButton(rowName);

  await pressButton(confirmLabel);
  await advanceTime(DISMISSAL_MS);

  expect(app.server.getRequests(JOIN_ROUTE)).toHaveLength(2);
  expect(app.getPathname()).toBe(GROUP_PATH);
});

test('a last admin gets a link to Members instead of Leave', async () => {
  const app = await submitInvitation({ role: 'admin', isLastAdmin: true });

  await pressButton(/^Hand over Football/);

  expect(app.getSearchParams().tab).toBe('members');
});

test('a lapsed member is offered to leave only the writable group', async () => {
  const items = [
    buildGroupCard({ name: 'Football', memberCount: 5 }),
    buildGroupCard({ id: '0b6f0c1e-52a4-4f0e-9d55-0c5f1f0a7a11', name: 'Chess', isReadOnly: true }),
  ];

  await renderPaywall({ handlers: { 'GET /groups': buildGroupList({ items }) } });

  expect(screen.getByRole('button', { name: /^Leave/ })).toHaveTextContent(/Leave Football/);
});
