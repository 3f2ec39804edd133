import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ListItem,
  SectionLabel,
  SkeletonList,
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

function NextPageState({ query }) {
  const { t } = useTranslation('agenda');
  if (query.isFetchingNextPage) {
    return <SkeletonList rowCount={1} leading="none" className="mt-3" />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Banner
      tone="danger"
      message={t('nextPageError')}
      actionLabel={t('common:actions.retry')}
      onAction={() => query.fetchNextPage()}
      className="mt-3"
    />
  );
}

export function AgendaList({ query, occurrences, filterName, onClearFilter }) {
  const contentPadding = useContentPadding({ hasTabBar: true });
  const refreshControl = useRefreshControl(query.refetch);
  const items = useMemo(
    () => buildAgendaItems(occurrences.filter(FILTERS[filterName])),
    [filterName, occurrences],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListEmptyComponent={<EmptyAgenda filterName={filterName} onClearFilter={onClearFilter} />}
      ListFooterComponent={<NextPageState query={query} />}
      contentContainerStyle={contentPadding}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
    />
  );
}
