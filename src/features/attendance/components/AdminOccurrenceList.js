import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPageItems, getPagingState } from '../../../api/paging';
import { NextPageFooter } from '../../../components/NextPageFooter';
import {
  Badge,
  Button,
  EmptyState,
  ListItem,
  SectionLabel,
  useContentPadding,
  useRefreshControl,
} from '../../../components/ui';
import { buildMonthItems } from '../../groups/month-items';
import { canManageGroup } from '../../groups/permissions';
import { getNewSeriesPath } from '../../groups/routes';
import { useLocalTime } from '../../groups/useLocalTime';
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

function renderItem({ item, index }) {
  if (item.type === 'month') {
    return <SectionLabel className={index > 0 ? 'my-3' : 'mb-3'}>{item.label}</SectionLabel>;
  }
  const { isAttendanceMissing, status } = item.occurrence;
  return (
    <ListItem index={item.index} count={item.count}>
      <OccurrenceRow
        occurrence={item.occurrence}
        trailing={isAttendanceMissing ? <MissingAttendanceStatus status={status} /> : null}
      />
    </ListItem>
  );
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
  const localTime = useLocalTime();
  const items = useMemo(
    () => buildMonthItems(getPageItems(query.data), localTime),
    [query.data, localTime],
  );
  const paging = getPagingState(query);

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      ListEmptyComponent={<EmptyPeriod group={group} period={period} />}
      ListFooterComponent={<NextPageFooter {...paging} />}
      onEndReached={paging.loadNextPage}
      contentContainerStyle={useContentPadding()}
      refreshControl={useRefreshControl(query.refetch)}
    />
  );
}
