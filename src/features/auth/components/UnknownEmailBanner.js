import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';

export function UnknownEmailBanner({ email }) {
  const { t } = useTranslation('auth');
  if (!email) return null;
  return <Banner tone="info" icon="mail" message={t('profileSetup.unknownEmail', { email })} />;
}
