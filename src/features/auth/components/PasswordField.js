import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/ui';

/** With `isNew`, the field states the length rule and password managers offer to generate one. */
export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="password"
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint') : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      {...props}
    />
  );
}
