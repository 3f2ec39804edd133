import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPagingState } from '../../../api/paging';
import { NextPageFooter } from '../../../components/NextPageFooter';
import {
  Button,
  EmptyState,
  ListItem,
  SectionLabel,
  useContentPadding,
  useRefreshControl,
} from '../../../components/ui';
import { formatMonthYear } from '../../../lib/dates';
import { buildAgendaItems, FILTERS } from '../agenda-items';
import { AgendaRow } from './AgendaRow';
import { DayHeading } from './DayHeading';

const EMPTY_ICONS = { all: 'calendar', needsAnswer: 'check', attending: 'calendar' };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

function renderItem({ item, index }) {
  if (item.type === 'month') {
    return (
      <View className={index > 0 ? 'pt-4' : undefined}>
        <SectionLabel>{formatMonthYear(item.date)}</SectionLabel>
      </View>
    );
  }
  if (item.type === 'day') return <DayHeading date={item.date} utcOffsetMin={item.utcOffsetMin} />;
  return (
    <ListItem index={item.index} count={item.count}>
      <AgendaRow occurrence={item.occurrence} />
    </ListItem>
  );
}

function EmptyAgenda({ filterName, onClearFilter }) {
  const { t } = useTranslation('agenda');
  return (
    <EmptyState
      icon={EMPTY_ICONS[filterName]}
      title={t(`empty.${filterName}.title`)}
      message={t(`empty.${filterName}.message`)}
      className="mt-1"
    >
      {filterName === 'all' ? (
        <Button label={t('empty.openGroups')} onPress={() => router.navigate('/')} />
      ) : (
        <Button variant="secondary" label={t('empty.clearFilter')} onPress={onClearFilter} />
      )}
    </EmptyState>
  );
}

export function AgendaList({ query, occurrences, filterName, onClearFilter }) {
  const contentPadding = useContentPadding({ hasTabBar: true });
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(
    () => buildAgendaItems(occurrences.filter(FILTERS[filterName])),
    [filterName, occurrences],
  );
  const paging = getPagingState(query);

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListEmptyComponent={<EmptyAgenda filterName={filterName} onClearFilter={onClearFilter} />}
      ListFooterComponent={<NextPageFooter {...paging} leading="none" />}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      onEndReached={paging.loadNextPage}
    />
  );
}
