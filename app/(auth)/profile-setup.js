export { ProfileSetupScreen as default } from '../../src/features/auth/ProfileSetupScreen';
