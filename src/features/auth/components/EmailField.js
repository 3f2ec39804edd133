import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/ui';

export function EmailField(props) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="email"
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
