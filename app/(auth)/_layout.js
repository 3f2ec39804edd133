export { AuthLayout as default } from '../../src/features/auth/AuthLayout';

export const unstable_settings = { anchor: 'sign-in' };
