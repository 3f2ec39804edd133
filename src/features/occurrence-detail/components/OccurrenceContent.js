import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, ListItem, ScreenList, SearchField, Text } from '../../../components/ui';
import { useSession } from '../../../contexts/session';
import { canManageGroup } from '../../groups/permissions';
import { LocationSection } from '../../location/components/LocationSection';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { AwayCard } from '../../standing-answers/components/AwayCard';
import { useRosterLists } from '../useRosterLists';
import { DetailsCard } from './DetailsCard';
import { HeaderCard } from './HeaderCard';
import { ManualReminderRow } from './ManualReminderRow';
import { MemberAnswerSheet } from './MemberAnswerSheet';
import { RosterRow } from './RosterRow';
import { RosterTabs } from './RosterTabs';
import { RsvpCard } from './RsvpCard';
import { StatusNotice } from './StatusNotice';
import { SubstituteRequestRow } from './SubstituteRequestRow';

const NO_ENTRIES = [];

const getEntryKey = (entry) => entry.userId;

/**
 * The Event screen's one scrolling list: the cards, then the roster's rows.
 * `rosterFallback` replaces the rows of an `occurrence` from a list, which has no `roster`.
 */
export function OccurrenceContent({ occurrence, rosterFallback, onRefresh }) {
  const { t } = useTranslation('occurrences');
  const { user } = useSession();
  const { canRsvp, roster, ifNeededUserIds } = occurrence;
  const rosterLists = useRosterLists(roster ?? NO_ENTRIES);
  const { lists, listName, visibleEntries, isExpanded, isSearching, searchText } = rosterLists;
  const canManageRsvps = canRsvp && canManageGroup(occurrence);

  // `entry` is kept when `visible` turns false, because the sheet renders it while closing.
  const [memberSheet, setMemberSheet] = useState({ entry: null, visible: false });
  const openMemberSheet = useCallback((entry) => setMemberSheet({ entry, visible: true }), []);

  const rowCount = visibleEntries.length;
  const renderRow = useCallback(
    ({ item: entry, index }) => {
      const isOwn = entry.userId === user.id;
      const onPress = canManageRsvps && !isOwn ? openMemberSheet : undefined;
      return (
        <ListItem index={index} count={rowCount}>
          <RosterRow
            entry={entry}
            isOwn={isOwn}
            isIfNeeded={ifNeededUserIds?.includes(entry.userId)}
            onPress={onPress}
          />
        </ListItem>
      );
    },
    [canManageRsvps, ifNeededUserIds, openMemberSheet, rowCount, user.id],
  );

  // `rsvpCard` precedes `LocationSection` while `canRsvp` is true.
  const rsvpCard = <RsvpCard occurrence={occurrence} attendees={lists.in} />;
  const header = (
    <View className="gap-3 pb-3">
      {occurrence.isReadOnly && <ReadOnlyBanner />}
      <HeaderCard occurrence={occurrence} />
      <StatusNotice occurrence={occurrence} />
      {canRsvp && rsvpCard}
      {canManageRsvps && <SubstituteRequestRow occurrence={occurrence} />}
      <LocationSection occurrence={occurrence} />
      {!canRsvp && rsvpCard}
      <AwayCard occurrence={occurrence} />
      <DetailsCard occurrence={occurrence} />
      {roster && <RosterTabs rosterLists={rosterLists} />}
      {rosterLists.isSearchable && (
        <SearchField
          placeholder={t('roster.search')}
          value={searchText}
          onChangeText={rosterLists.setSearchText}
        />
      )}
      {listName === 'noReply' && canManageRsvps && rowCount > 0 && !isSearching && (
        <ManualReminderRow occurrence={occurrence} />
      )}
    </View>
  );

  const emptyList = (
    <Card>
      <Text tone="secondary" className="py-2 text-center">
        {isSearching
          ? t('roster.noMatch', { searchText: searchText.trim() })
          : t(`roster.empty.${listName}`)}
      </Text>
    </Card>
  );

  const footer = rosterLists.isCollapsible && (
    <View className="pt-3">
      <Button
        variant="secondary"
        size="small"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={
          isExpanded
            ? t('roster.showFewer')
            : t('roster.showAll', { count: lists[listName].length })
        }
        onPress={rosterLists.toggleExpanded}
      />
    </View>
  );

  return (
    <>
      <ScreenList
        data={visibleEntries}
        keyExtractor={getEntryKey}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={roster ? emptyList : rosterFallback}
        ListFooterComponent={footer || null}
        onRefresh={onRefresh}
        // The note sheet is a descendant, and its Save button must work with the keyboard open.
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
      />
      {memberSheet.entry && (
        <MemberAnswerSheet
          occurrence={occurrence}
          {...memberSheet}
          onClose={() => setMemberSheet({ ...memberSheet, visible: false })}
        />
      )}
    </>
  );
}
