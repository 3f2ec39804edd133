import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { useNotificationPermission, useRequestPermission } from '../permission';

/** Renders a banner if `isPushAvailable` is false or the permission is not granted. */
export function PushStatusBanner({ isPushAvailable }) {
  const { t } = useTranslation('notifications', { keyPrefix: 'status' });
  const { notifications } = useAdapters();
  const permission = useNotificationPermission();
  const requestPermission = useRequestPermission();

  if (!isPushAvailable) return <Banner tone="info" icon="mail" message={t('unavailable')} />;
  if (permission === 'undetermined') {
    return (
      <Banner
        tone="info"
        icon="bell"
        message={t('undetermined')}
        actionLabel={t('turnOn')}
        onAction={requestPermission}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        icon="bell-off"
        message={t('denied')}
        actionLabel={t('openSettings')}
        onAction={() => notifications.openSettings()}
      />
    );
  }
  return null;
}
