import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPageItems, getPagingState } from '../../../api/paging';
import { NextPageFooter } from '../../../components/NextPageFooter';
import { Badge, Button, EmptyState } from '../../../components/ui';
import { MonthList } from '../../groups/components/MonthList';
import { canManageGroup } from '../../groups/permissions';
import { getNewSeriesPath } from '../../groups/routes';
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

function renderRow(occurrence) {
  const { id, isAttendanceMissing, isNotHeld, status } = occurrence;
  const trailing = isAttendanceMissing ? (
    <MissingAttendanceStatus status={status} />
  ) : (
    <StatusChip key={id} status={status} isNotHeld={isNotHeld} />
  );
  return <OccurrenceRow occurrence={occurrence} trailing={trailing} />;
}

function EmptyPeriod({ group, period }) {
  const { t } = useTranslation('attendance', { keyPrefix: `list.${period}` });
  return (
    <EmptyState icon="calendar" title={t('emptyTitle')} message={t('emptyMessage')}>
      {period === 'upcoming' && group && canManageGroup(group) && (
        <Button
          label={t('emptyAction')}
          onPress={() => router.navigate(getNewSeriesPath(group.id))}
        />
      )}
    </EmptyState>
  );
}

/** `query` is the infinite query of the `period`; `group` is undefined until it has loaded. */
export function AdminOccurrenceList({ group, period, query }) {
  const paging = getPagingState(query);

  return (
    <MonthList
      occurrences={getPageItems(query.data)}
      renderRow={renderRow}
      ListEmptyComponent={<EmptyPeriod group={group} period={period} />}
      ListFooterComponent={<NextPageFooter {...paging} />}
      onEndReached={paging.loadNextPage}
      onRefresh={query.refetch}
    />
  );
}
