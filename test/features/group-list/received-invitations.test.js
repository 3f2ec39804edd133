import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildUser,
  fillField,
  GROUP_ID,
  pressButton,
  renderApp,
} from '../../support';
import { PREMIUM_REQUIRED } from '../groups/fixtures';

const ACCEPT_ROUTE = 'POST /me/invitations/{id}/accept';
const INVITED_LIST = buildGroupList({
  invitations: [
    {
      groupId: GROUP_ID,
      groupName: 'Tuesday Football',
      picture: { emoji: '⚽', photo: null },
      inviterName: 'Ana Ruiz',
      memberCount: 12,
      scheduleLabels: [],
    },
  ],
});

const renderInvitation = (handlers) =>
  renderApp({ handlers: { 'GET /groups': INVITED_LIST, ...handlers } });

test('an invitation replaces the empty state', async () => {
  await renderInvitation();

  expect(await screen.findByText('Ana Ruiz invites you to')).toBeOnTheScreen();
  expect(screen.queryByText('No groups yet')).toBeNull();
});

test('Join group opens the group', async () => {
  const group = buildGroupDetail();
  const app = await renderInvitation({ [ACCEPT_ROUTE]: group, 'GET /groups/{id}': group });
  app.server.on('GET /groups', buildGroupList({ items: [buildGroupCard()] }));

  await pressButton('Join group');

  expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
});

test('Join group opens the Paywall at the free limit', async () => {
  const app = await renderInvitation({ [ACCEPT_ROUTE]: PREMIUM_REQUIRED });

  await pressButton('Join group');

  expect(app.getPathname()).toBe('/paywall');
});

test('a withdrawn invitation is explained and removed', async () => {
  const app = await renderInvitation({
    [ACCEPT_ROUTE]: buildErrorResponse(404, 'not_found', 'This invitation was withdrawn'),
  });
  app.server.on('GET /groups', buildGroupList());

  await pressButton('Join group');

  expect(screen.getByText('This invitation was withdrawn')).toBeOnTheScreen();
  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});

test('a declined invitation is removed', async () => {
  const app = await renderInvitation({ 'DELETE /me/invitations/{id}': '' });
  await pressButton('No thanks');
  app.server.on('GET /groups', buildGroupList());

  await pressButton('Decline');

  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
});

test('an invitation appears once the address is verified', async () => {
  const app = await renderApp({
    user: buildUser({ isEmailVerified: false }),
    handlers: { 'POST /auth/verify-email': buildUser() },
  });
  await pressButton(/Confirm your email/);
  await fillField('6-digit code', '123456');
  app.server.on('GET /groups', INVITED_LIST);

  await pressButton('Confirm');

  expect(await screen.findByText('Ana Ruiz invites you to')).toBeOnTheScreen();
});
