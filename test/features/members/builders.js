import { buildId, NOW, USER_ID } from '../../support';
import { validateSchema } from '../../support/openapi';

export const MEMBER_ID = buildId(1);

export const buildMember = (overrides) =>
  validateSchema('MemberView', {
    userId: MEMBER_ID,
    displayName: 'Leo Kim',
    avatarUrl: null,
    role: 'member',
    isPlaceholder: false,
    joinedAt: NOW,
    flaky: false,
    isUnreachable: false,
    attendanceRate: null,
    ...overrides,
  });

export const buildOwnMember = (overrides) =>
  buildMember({ userId: USER_ID, displayName: 'Sam Okafor', role: 'admin', ...overrides });

export const buildMemberList = (items, overrides) =>
  validateSchema('MemberListView', {
    items,
    pendingInvitations: [],
    nextCursor: null,
    canPromote: true,
    ...overrides,
  });

export const buildPendingInvitation = (overrides) =>
  validateSchema('PendingInvitationView', {
    id: buildId(2),
    displayName: 'Uma Roy',
    email: 'uma@example.org',
    invitedAt: NOW,
    canResend: true,
    ...overrides,
  });
