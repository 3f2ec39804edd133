import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Banner,
  Button,
  EmptyState,
  ListItem,
  SkeletonList,
  useContentPadding,
  useRefreshControl,
} from '../../../components/ui';
import { getPageItems } from '../../occurrences/api';
import { OccurrenceRow } from '../../occurrences/components/OccurrenceRow';
import { StatusChip } from '../../occurrences/components/StatusChip';

function MissingAttendanceStatus({ status }) {
  const { t } = useTranslation('attendance');
  return (
    <View className="items-end gap-1">
      <StatusChip status={status} />
      <Badge tone="warning" label={t('list.attendanceMissing')} />
    </View>
  );
}

function NextPageFooter({ query }) {
  const { t } = useTranslation('attendance');
  if (query.isFetchingNextPage)
    return <SkeletonList rowCount={1} leading="tile" className="mt-3" />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="danger"
      message={t('list.loadMoreFailed')}
      actionLabel={t('common:actions.retry')}
      onAction={() => query.fetchNextPage()}
      className="mt-3"
    />
  );
}

function EmptyPeriod({ group, period }) {
  const { t } = useTranslation('attendance', { keyPrefix: `list.${period}` });
  const canAddSeries = period === 'upcoming' && group?.role === 'admin' && !group.isReadOnly;
  return (
    <EmptyState icon="calendar" title={t('emptyTitle')} message={t('emptyMessage')}>
      {canAddSeries && (
        <Button
          label={t('emptyAction')}
          onPress={() => router.push(`/groups/${group.id}/series/new`)}
        />
      )}
    </EmptyState>
  );
}

/** `query` is the infinite query of the `period`; `group` is undefined until it has loaded. */
export function AdminOccurrenceList({ group, period, query }) {
  const occurrences = getPageItems(query.data);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      data={occurrences}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListItem index={index} count={occurrences.length}>
          <OccurrenceRow
            occurrence={item}
            trailing={
              item.isAttendanceMissing ? (
                <MissingAttendanceStatus status={item.status} />
              ) : undefined
            }
          />
        </ListItem>
      )}
      ListEmptyComponent={<EmptyPeriod group={group} period={period} />}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={loadNextPage}
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(query.refetch)}
    />
  );
}
