import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NextPageFooter } from '../../../components/NextPageFooter';
import {
  Card,
  LinkedText,
  ListItem,
  SectionLabel,
  useContentPadding,
  useRefreshControl,
} from '../../../components/ui';
import { buildMonthItems } from '../../groups/month-items';
import { useLocalTime } from '../../groups/useLocalTime';
import { OccurrenceRow } from '../../occurrences/components/OccurrenceRow';
import { hasFinalStatus } from '../../occurrences/timing';
import { useUpcomingOccurrences } from '../useUpcomingOccurrences';
import { UpcomingHeader } from './UpcomingHeader';

function renderItem({ item }) {
  if (item.type === 'month') return <SectionLabel className="my-3">{item.label}</SectionLabel>;
  return (
    <ListItem index={item.index} count={item.count}>
      <OccurrenceRow occurrence={item.occurrence} />
    </ListItem>
  );
}

function GroupDescription({ description }) {
  const { t } = useTranslation('groups');
  if (!description) return null;
  return (
    <View className="mt-3 gap-3">
      <SectionLabel>{t('upcoming.about')}</SectionLabel>
      <Card>
        <LinkedText selectable>{description}</LinkedText>
      </Card>
    </View>
  );
}

export function UpcomingTab({ group, onRefresh, onInvite }) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const localTime = useLocalTime();
  const { occurrences, ...paging } = useUpcomingOccurrences(group);
  const nextOccurrence = group.occurrences.find((occurrence) => !hasFinalStatus(occurrence));
  const items = useMemo(
    () =>
      buildMonthItems(
        occurrences.filter((occurrence) => occurrence !== nextOccurrence),
        localTime,
      ),
    [occurrences, nextOccurrence, localTime],
  );

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <UpcomingHeader group={group} nextOccurrence={nextOccurrence} onInvite={onInvite} />
      }
      ListFooterComponent={
        <>
          <NextPageFooter {...paging} />
          <GroupDescription description={group.description} />
        </>
      }
      onEndReached={paging.loadNextPage}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
    />
  );
}
