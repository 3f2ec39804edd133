import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { QueryContent } from '../../components/QueryContent';
import {
  Button,
  Card,
  EmptyState,
  ScrollContent,
  SectionLabel,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { UserList } from '../members/components/UserList';
import { useAnalytics, useAttendanceExport } from './api';
import { AverageCard } from './components/AverageCard';
import { FlaggedSection } from './components/FlaggedSection';
import { RateRow } from './components/RateRow';
import { UnmarkedSection } from './components/UnmarkedSection';

function AnalyticsSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Card className="gap-4">
        <Skeleton className="h-3 w-2/5 rounded-full" />
        <Skeleton className="h-8 w-20 rounded-lg" />
        <Skeleton className="h-36 rounded-lg" />
      </Card>
      <Skeleton className="h-11 rounded-full" />
      <Skeleton className="h-16 rounded-card" />
    </SkeletonGroup>
  );
}

function EmptyAnalytics({ groupId, onRefresh }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'analytics' });
  return (
    <ScrollContent onRefresh={onRefresh}>
      <EmptyState icon="bar-chart-2" title={t('emptyTitle')} message={t('emptyMessage')}>
        <Button
          label={t('emptyAction')}
          onPress={() => router.navigate(`/groups/${groupId}/events`)}
        />
      </EmptyState>
    </ScrollContent>
  );
}

function HistoryButtons({ groupId }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'analytics' });
  const attendanceExport = useAttendanceExport(groupId);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="surface"
        size="small"
        icon="calendar"
        label={t('pastEvents')}
        className="grow"
        onPress={() => router.navigate(`/groups/${groupId}/events?period=past`)}
      />
      <Button
        variant="surface"
        size="small"
        icon="download"
        label={t('export')}
        className="grow"
        loading={attendanceExport.isPending}
        onPress={() => attendanceExport.mutate()}
      />
    </View>
  );
}

function AnalyticsReport({ groupId, analytics, onRefresh }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'analytics' });
  const { averageAttendance, occurrences, flaggedMembers, memberRates } = analytics;
  return (
    <UserList
      users={memberRates}
      renderRow={(member) => <RateRow member={member} />}
      header={
        <>
          <AverageCard averageAttendance={averageAttendance} occurrences={occurrences} />
          <HistoryButtons groupId={groupId} />
          <UnmarkedSection occurrences={occurrences} />
          <FlaggedSection members={flaggedMembers} />
          {memberRates.length > 0 && <SectionLabel>{t('rates')}</SectionLabel>}
        </>
      }
      onRefresh={onRefresh}
    />
  );
}

export function AnalyticsTab({ group }) {
  const query = useAnalytics(group.id);
  useRefetchWhileVisible(query);

  return (
    <QueryContent query={query} skeleton={<AnalyticsSkeleton />} className="px-4">
      {(analytics) =>
        analytics.occurrences.length > 0 ? (
          <AnalyticsReport groupId={group.id} analytics={analytics} onRefresh={query.refetch} />
        ) : (
          <EmptyAnalytics groupId={group.id} onRefresh={query.refetch} />
        )
      }
    </QueryContent>
  );
}
