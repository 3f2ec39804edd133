import { screen, userEvent } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupDetail,
  buildId,
  fillField,
  GROUP_ID,
  pressButton,
  renderApp,
} from '../../support';
import { buildMember, buildMemberList, buildOwnMember, MEMBER_ID } from './builders';

const LIST_ROUTE = 'GET /groups/{id}/members';
const ROLE_ROUTE = 'PATCH /groups/{id}/members/{id}';
const REMOVAL_ROUTE = 'DELETE /groups/{id}/members/{id}';
const LEAVE_ROUTE = 'POST /groups/{id}/leave';

const buildListWith = (members, overrides) =>
  buildMemberList([buildOwnMember(), ...members], overrides);

function renderMembers({ members = [buildMember()], group, handlers } = {}) {
  return renderApp({
    route: `/groups/${GROUP_ID}?tab=members`,
    handlers: {
      'GET /groups/{id}': buildGroupDetail({ role: 'admin', ...group }),
      [LIST_ROUTE]: buildListWith(members),
      ...handlers,
    },
  });
}

async function chooseMemberAction(memberName, actionName) {
  await pressButton(memberName);
  await pressButton(actionName);
}

describe('list', () => {
  test.each([
    [{ flaky: true }, /Leo Kim.*Flaky/],
    [{ role: 'admin' }, /Leo Kim.*Admin/],
    [{ isUnreachable: true }, /Leo Kim.*Gets no reminders/],
    [{ attendanceRate: { attendedCount: 8, occurrenceCount: 10 } }, /Leo Kim.*Came to 8 of 10/],
  ])('shows %j in the member’s row', async (fields, name) => {
    await renderMembers({ members: [buildMember(fields)] });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test('gives a member neither the invite code nor actions', async () => {
    await renderMembers({ group: { role: 'member' } });

    expect(await screen.findByText('Leo Kim')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Leo Kim/ })).toBeNull();
    expect(screen.queryByText('Invite code')).toBeNull();
  });

  test('finds an accented name among 300 members', async () => {
    const members = Array.from({ length: 300 }, (_, index) =>
      buildMember({ userId: buildId(index), displayName: index < 299 ? 'Leo Kim' : 'Zoë Müller' }),
    );
    await renderMembers({ members });

    await fillField('Search members', 'zoe');

    expect(await screen.findByText('Zoë Müller')).toBeOnTheScreen();
    expect(screen.queryByText('Leo Kim')).toBeNull();
  });

  test('shows an empty state when no name matches', async () => {
    await renderMembers();

    await fillField('Search members', 'xyz');

    expect(await screen.findByText('Nobody by that name')).toBeOnTheScreen();
  });

  test('shows a member who joins while it is open', async () => {
    const app = await renderMembers({ members: [] });
    app.server.on(LIST_ROUTE, buildListWith([buildMember()]));

    await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

    expect(await screen.findByText('Leo Kim')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test.each([
    ['member', 'Make admin', 'Make admin', 'admin'],
    ['admin', 'Remove admin role', 'Remove role', 'member'],
  ])('changes the role of a %s', async (role, actionName, confirmName, expectedRole) => {
    const app = await renderMembers({
      members: [buildMember({ role })],
      handlers: { [ROLE_ROUTE]: buildListWith([buildMember({ role: expectedRole })]) },
    });

    await chooseMemberAction(/Leo Kim/, actionName);
    await pressButton(confirmName);

    expect(app.server.getRequests(ROLE_ROUTE)).toMatchObject([
      { path: expect.stringContaining(MEMBER_ID), body: { role: expectedRole } },
    ]);
  });

  test('removes the member from the list', async () => {
    const app = await renderMembers({ handlers: { [REMOVAL_ROUTE]: null } });
    await chooseMemberAction(/Leo Kim/, 'Remove from group');
    app.server.on(LIST_ROUTE, buildListWith([]));

    await pressButton('Remove');

    expect(await screen.findByText(/Leo Kim was removed/)).toBeOnTheScreen();
    expect(screen.queryByText('Leo Kim')).toBeNull();
  });

  test('replaces the invite code on a removal', async () => {
    const app = await renderMembers({ handlers: { [REMOVAL_ROUTE]: null } });
    await chooseMemberAction(/Leo Kim/, 'Remove from group');

    await pressButton('Remove');

    expect(app.server.getRequests(REMOVAL_ROUTE)[0].params).toEqual({ keepInviteCode: false });
  });

  test('keeps the invite code when the admin switches its replacement off', async () => {
    const app = await renderMembers({ handlers: { [REMOVAL_ROUTE]: null } });
    await chooseMemberAction(/Leo Kim/, 'Remove from group');
    await userEvent.press(await screen.findByRole('switch', { name: 'Replace the invite code' }));

    await pressButton('Remove');

    expect(app.server.getRequests(REMOVAL_ROUTE)[0].params).toEqual({ keepInviteCode: true });
  });

  test('sends no removal when the confirmation is cancelled', async () => {
    const app = await renderMembers();
    await chooseMemberAction(/Leo Kim/, 'Remove from group');

    await pressButton('Cancel');

    expect(app.server.getRequests(REMOVAL_ROUTE)).toEqual([]);
  });

  test('disables Step down and Leave for the last admin', async () => {
    await renderMembers({ group: { isLastAdmin: true } });

    await pressButton(/Sam Okafor \(you\)/);

    expect(screen.getByRole('button', { name: /Step down as admin/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Leave group/ })).toBeDisabled();
  });

  test('lets the last admin of a read-only group promote but not remove', async () => {
    await renderMembers({ group: { isReadOnly: true } });

    await pressButton(/Leo Kim/);

    expect(screen.getByRole('button', { name: 'Make admin' })).toBeEnabled();
    expect(screen.getByRole('button', { name: /Remove from group/ })).toBeDisabled();
  });
});

describe('leaving', () => {
  async function leaveGroup(response) {
    const app = await renderMembers({
      members: [buildMember({ role: 'admin' })],
      handlers: { [LEAVE_ROUTE]: response },
    });
    await chooseMemberAction(/Sam Okafor \(you\)/, 'Leave group');
    await pressButton('Leave');
    return app;
  }

  test('returns to Groups', async () => {
    const app = await leaveGroup(null);

    expect(app.getPathname()).toBe('/');
  });

  test('shows a refusal and stays in the group', async () => {
    const app = await leaveGroup(buildErrorResponse(409, 'last_admin', 'You’re the only admin.'));

    expect(await screen.findByText('You’re the only admin.')).toBeOnTheScreen();
    expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
  });
});

test('deletes the group after a confirmation, and returns to Groups', async () => {
  const app = await renderMembers({ handlers: { 'DELETE /groups/{id}': null } });
  await pressButton('More options');
  await pressButton(/Delete group/);

  await pressButton('Delete group');

  expect(app.server.getRequests('DELETE /groups/{id}')).toHaveLength(1);
  expect(app.getPathname()).toBe('/');
});

describe('invitation', () => {
  const group = { inviteCode: 'K7MQ4TXD', inviteUrl: 'https://regulars.test/join/K7MQ4TXD' };

  test('shares the link', async () => {
    const app = await renderMembers({ group });
    await pressButton('Invite people');

    await pressButton('Share link');

    expect(app.adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(group.inviteUrl),
    );
  });

  test.each([
    ['Copy link', group.inviteUrl],
    ['Copy code', group.inviteCode],
  ])('%s copies %s', async (buttonName, expected) => {
    const app = await renderMembers({ group });
    await pressButton('Invite people');

    await pressButton(buttonName);

    expect(app.adapters.clipboard.copyText).toHaveBeenCalledWith(expected);
  });

  test('shows the regenerated code', async () => {
    const app = await renderMembers({ group });
    const regeneratedGroup = buildGroupDetail({ role: 'admin', inviteCode: 'ABCD2345' });
    await pressButton('New invite code');
    app.server.on('POST /groups/{id}/invite-code', regeneratedGroup);
    app.server.on('GET /groups/{id}', regeneratedGroup);

    await pressButton('New code');

    expect(await screen.findByText('ABCD 2345')).toBeOnTheScreen();
  });
});
