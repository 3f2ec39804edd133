import { z } from 'zod/v3';

import inputLimits from '../../api/inputLimits.json';
import { i18n } from '../../i18n';

const MIN_PASSWORD_LENGTH = inputLimits.RegistrationInput.password.minLength;
const MAX_DISPLAY_NAME_LENGTH = inputLimits.RegistrationInput.displayName.maxLength;
const VERIFICATION_CODE_LENGTH = 6;

const getMessage = (key, count) => i18n.t(`auth:validation.${key}`, { count });

// The server extracts the address from pasted text, and names the cause if it cannot.
const email = z.string().trim().min(1, getMessage('emailRequired'));

const existingPassword = z.string().min(1, getMessage('passwordRequired'));

const newPassword = z
  .string()
  .min(MIN_PASSWORD_LENGTH, getMessage('passwordTooShort', MIN_PASSWORD_LENGTH));

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, getMessage('displayNameRequired'))
  .max(MAX_DISPLAY_NAME_LENGTH, getMessage('displayNameTooLong', MAX_DISPLAY_NAME_LENGTH));

export const signInSchema = z.object({ email, password: existingPassword });

export const registrationSchema = z.object({
  displayName: displayNameSchema,
  email,
  password: newPassword,
});

export const linkRegistrationSchema = z.object({ displayName: displayNameSchema });

export const verificationSchema = z.object({
  verificationCode: z
    .string()
    .transform((value) => value.replace(/\D/g, ''))
    .pipe(z.string().length(VERIFICATION_CODE_LENGTH, getMessage('verificationCodeInvalid'))),
});

export const passwordChangeSchema = z.object({ currentPassword: existingPassword, newPassword });

export const passwordResetSchema = z.object({ newPassword });

export const emailChangeSchema = z.object({ email, currentPassword: existingPassword });

export const passwordlessEmailChangeSchema = z.object({ email });
