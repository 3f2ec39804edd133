import { router, useIsFocused } from 'expo-router';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPagingState } from '../../../api/paging';
import { NextPageFooter } from '../../../components/NextPageFooter';
import { Button, EmptyState, ListItem, ScreenList, SectionLabel } from '../../../components/ui';
import { formatMonthYear } from '../../../lib/dates';
import { mergeBreaks } from '../../breaks/break-entries';
import { BreakRow } from '../../breaks/components/BreakRow';
import { openGroup } from '../../groups/routes';
import { useLocalTime } from '../../groups/useLocalTime';
import { needsAnswer } from '../../occurrences/roster';
import { buildAgendaItems, FILTERS } from '../agenda-items';
import { AgendaRow } from './AgendaRow';
import { DayHeading } from './DayHeading';

const EMPTY_ICONS = { all: 'calendar', needsAnswer: 'check', attending: 'calendar' };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/**
 * Returns the ids of the `occurrences` that have needed an answer since the screen got the focus.
 * Their rows and buttons stay after a tap, so that a second tap cannot answer another occurrence.
 */
function usePinnedIds(occurrences) {
  const isFocused = useIsFocused();
  const [pinnedIds, setPinnedIds] = useState([]);
  const unansweredIds = occurrences.filter(needsAnswer).map(({ id }) => id);
  const nextIds = isFocused ? union(pinnedIds, unansweredIds) : unansweredIds;
  if (!isEqual(nextIds, pinnedIds)) setPinnedIds(nextIds);
  return pinnedIds;
}

function renderItem({ item, index, extraData: { pinnedIds, primaryId } }) {
  if (item.type === 'month') {
    return (
      <View className={index > 0 ? 'pt-4' : undefined}>
        <SectionLabel>{formatMonthYear(item.date)}</SectionLabel>
      </View>
    );
  }
  if (item.type === 'day') return <DayHeading date={item.date} utcOffsetMin={item.utcOffsetMin} />;
  const { breakView } = item.occurrence;
  return (
    <ListItem index={item.index} count={item.count}>
      {breakView ? (
        <BreakRow breakView={breakView} showsGroup onPress={() => openGroup(breakView.groupId)} />
      ) : (
        <AgendaRow
          occurrence={item.occurrence}
          isPinned={pinnedIds.includes(item.key)}
          isPrimary={item.key === primaryId}
        />
      )}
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
  const pinnedIds = usePinnedIds(occurrences);
  const localTime = useLocalTime();
  const { data, hasNextPage } = query;
  const items = useMemo(() => {
    if (filterName === 'all') {
      return buildAgendaItems(
        mergeBreaks(occurrences, data.pages[0].breaks, { localTime, hasNextPage }),
      );
    }
    const isPinned = ({ id }) => pinnedIds.includes(id);
    const matchesFilter = filterName === 'needsAnswer' ? isPinned : FILTERS[filterName];
    return buildAgendaItems(occurrences.filter(matchesFilter));
  }, [data, filterName, hasNextPage, localTime, occurrences, pinnedIds]);
  // Only the soonest unanswered occurrence has the screen's accent button.
  const primaryId = occurrences.find(needsAnswer)?.id;
  const extraData = useMemo(() => ({ pinnedIds, primaryId }), [pinnedIds, primaryId]);
  const paging = getPagingState(query);

  return (
    <ScreenList
      hasTabBar
      data={items}
      extraData={extraData}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      ListEmptyComponent={<EmptyAgenda filterName={filterName} onClearFilter={onClearFilter} />}
      ListFooterComponent={<NextPageFooter {...paging} leading="none" />}
      onRefresh={query.refetch}
      onEndReached={paging.loadNextPage}
    />
  );
}
