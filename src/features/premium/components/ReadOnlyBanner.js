import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { usePaywall } from '../usePaywall';

export function ReadOnlyBanner({ className }) {
  const { t } = useTranslation('premium');
  const { openPaywall } = usePaywall();

  return (
    <Banner
      icon="lock"
      message={t('readOnly.message')}
      actionLabel={t('readOnly.action')}
      onAction={() => openPaywall()}
      className={className}
    />
  );
}
