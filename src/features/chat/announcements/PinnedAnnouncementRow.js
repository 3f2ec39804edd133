import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge, ListCard, ListRow } from '../../../components/ui';
import { getAnnouncementPath } from '../../groups/routes';
import { describePinnedAnnouncement } from './announcement-text';

/** `group.announcement` is not null. */
export function PinnedAnnouncementRow({ group }) {
  const { t } = useTranslation('announcements');
  const { text, senderName, isSeen } = group.announcement;
  return (
    <ListCard>
      <ListRow
        icon="volume-2"
        title={text}
        subtitle={describePinnedAnnouncement(group, senderName)}
        accessibilityHint={t('openHint')}
        trailing={isSeen ? null : <Badge label={t('new')} tone="soft" />}
        onPress={() => router.navigate(getAnnouncementPath(group.id))}
      />
    </ListCard>
  );
}
