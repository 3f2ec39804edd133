import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, ListCard, ListRow } from '../../../components/ui';
import { EmailVerificationCard } from '../../auth/components/EmailVerificationCard';
import { PinnedAnnouncementRow } from '../../chat';
import { OwnBalanceRow } from '../../costs/components/OwnBalanceRow';
import { canManageGroup } from '../../groups/permissions';
import { getNewSeriesPath, getOneOffPath } from '../../groups/routes';
import { NextUpCard } from './NextUpCard';
import { SetupGuide } from './SetupGuide';

function EmptyUpcoming({ group }) {
  const { t } = useTranslation('groups');
  const title = t('upcoming.emptyTitle');
  if (!canManageGroup(group)) {
    return <EmptyState icon="calendar" title={title} message={t('upcoming.emptyMessage')} />;
  }

  return (
    <EmptyState icon="calendar" title={title} message={t('upcoming.emptyAdminMessage')}>
      <Button
        label={t('upcoming.addSeries')}
        onPress={() => router.navigate(getNewSeriesPath(group.id))}
      />
      <Button
        variant="secondary"
        label={t('menu.addOneOff')}
        onPress={() => router.navigate(getOneOffPath(group.id))}
      />
    </EmptyState>
  );
}

export function UpcomingHeader({ group, nextOccurrence, onInvite }) {
  const { t } = useTranslation('groups');
  // Offline, the occurrence that `nextOccurrenceAttendees` belongs to may have completed.
  const hasOutdatedAttendees = group.occurrences.some(({ status }) => status === 'completed');

  return (
    <View className="gap-3">
      <EmailVerificationCard />
      {group.announcement && <PinnedAnnouncementRow group={group} />}
      {group.setupGuide && <SetupGuide group={group} nextOccurrence={nextOccurrence} />}
      {nextOccurrence && (
        <NextUpCard
          key={nextOccurrence.id}
          occurrence={nextOccurrence}
          attendees={hasOutdatedAttendees ? [] : group.nextOccurrenceAttendees}
        />
      )}
      <OwnBalanceRow group={group} />
      {!group.setupGuide && group.occurrences.length === 0 && <EmptyUpcoming group={group} />}
      {!group.setupGuide && group.memberCount === 1 && canManageGroup(group) && (
        <ListCard>
          <ListRow
            icon="user-plus"
            title={t('upcoming.inviteTitle')}
            subtitle={t('upcoming.inviteMessage')}
            onPress={onInvite}
          />
        </ListCard>
      )}
    </View>
  );
}
