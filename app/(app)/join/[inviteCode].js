export { InvitationScreen as default } from '../../../src/features/invitations/InvitationScreen';
