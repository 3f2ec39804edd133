export { SignedOutInvitationScreen as default } from '../../../src/features/invitations/SignedOutInvitationScreen';
