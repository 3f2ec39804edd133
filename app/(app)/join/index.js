export { JoinScreen as default } from '../../../src/features/invitations/JoinScreen';
