import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { usePlans } from '../api';
import { usePaywall } from '../usePaywall';

export function ReadOnlyBanner() {
  const { t } = useTranslation('premium');
  const { openPaywall } = usePaywall();
  const { hasStore } = usePlans();

  return (
    <Banner
      icon="lock"
      message={t('readOnly.message')}
      actionLabel={t(hasStore ? 'readOnly.renew' : 'readOnly.options')}
      onAction={() => openPaywall()}
    />
  );
}
