import { validateSchema } from '../../support';

export const JOIN_ROUTE = 'POST /groups/join';

export const buildInvitation = (overrides) =>
  validateSchema('InvitationView', {
    groupName: 'Tuesday Football',
    picture: { emoji: '⚽', photo: null },
    description: '',
    memberCount: 24,
    joinedGroupId: null,
    ...overrides,
  });
