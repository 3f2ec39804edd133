import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @type {(body: Schemas['RegistrationInput']) => Promise<Schemas['SessionView']>} */
export const register = (body, options) => apiClient.post('/auth/register', body, options);

/** @type {(body: Schemas['SignInInput']) => Promise<Schemas['SessionView']>} */
export const signIn = (body) => apiClient.post('/auth/sign-in', body);

/** @type {(body: Schemas['SignInLinkInput']) => Promise<void>} */
export const requestSignInLink = (body) => apiClient.post('/auth/sign-in-links', body);

/** @type {(body: Schemas['LinkRedemptionInput']) => Promise<Schemas['LinkRedemptionView']>} */
export const redeemSignInLink = (body) => apiClient.post('/auth/sign-in-links/redeem', body);

/** @type {(body: Schemas['VerificationInput']) => Promise<Schemas['UserView']>} */
export const verifyEmail = (body) => apiClient.post('/auth/verify-email', body);

export const resendVerificationCode = () => apiClient.post('/auth/verification-codes');

/** @type {(body: Schemas['PasswordChangeInput']) => Promise<Schemas['UserView']>} */
export const changePassword = (body) => apiClient.put('/me/password', body);

/** @type {(body: Schemas['EmailChangeRequestInput']) => Promise<void>} */
export const requestEmailChange = (body) => apiClient.post('/me/email-codes', body);

/** @type {(body: Schemas['EmailChangeInput']) => Promise<Schemas['UserView']>} */
export const changeEmail = (body) => apiClient.put('/me/email', body);
