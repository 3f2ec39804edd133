import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/ui';
import { useFailedMessageCount } from '../useUnsentMessages';

/** For the other tabs of the group's screen. */
export function FailedMessagesBanner({ groupId }) {
  const { t } = useTranslation('chat');
  const count = useFailedMessageCount(groupId);
  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      message={t('failure.banner', { count })}
      actionLabel={t('failure.open')}
      onAction={() => router.setParams({ tab: 'chat' })}
    />
  );
}
