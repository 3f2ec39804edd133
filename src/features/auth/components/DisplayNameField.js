import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components/ui';

export function DisplayNameField(props) {
  const { t } = useTranslation('auth');

  return (
    <FormTextField
      name="displayName"
      label={t('fields.displayName')}
      hint={t('fields.displayNameHint')}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
      {...props}
    />
  );
}
