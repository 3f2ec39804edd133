import partition from 'lodash/partition';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Chip, ListCard, ListRow, SearchField, SectionLabel } from '../../../components/ui';
import { filterByDisplayName } from '../../../lib/search';
import { NoMatchState } from '../../members/components/NoMatchState';
import { UserList } from '../../members/components/UserList';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { AttendanceRow } from './AttendanceRow';
import { AttendanceTotals } from './AttendanceTotals';

// A list with fewer entries fits the screen, and needs no search field.
const MIN_SEARCHABLE_COUNT = 7;

/** The totals, the unlisted attendances and the roster. `draft` is from `useAttendanceDraft`. */
export function AttendanceList({ sheet, draft, onAddAttendee, onRefresh }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'sheet' });
  const { isReadOnly, isSaved, hasCost, chargesNoShows } = sheet;
  const { entries, attendedCount, noShowCount } = draft;
  const [searchText, setSearchText] = useState('');
  const [unlistedMatches, rosterMatches] = useMemo(
    () => partition(filterByDisplayName(entries, searchText), 'isUnlisted'),
    [entries, searchText],
  );
  const hasRosterMatches = rosterMatches.length > 0;
  const hints = [
    !isSaved && hasRosterMatches && t('unsavedHint'),
    hasCost && t('costHint'),
    hasCost && chargesNoShows && t('noShowCostHint'),
  ].filter(Boolean);

  const renderRow = (entry, key) => (
    <AttendanceRow
      key={key}
      entry={entry}
      attended={isReadOnly ? entry.attended : draft.isAttended(entry)}
      guests={draft.getGuests(entry)}
      onGuestsChange={(guests) => draft.setGuests(entry, guests)}
      onToggle={isReadOnly ? undefined : () => draft.toggleEntry(entry)}
    />
  );

  const markAllChip = (
    <Chip
      label={t(noShowCount > 0 ? 'markAll' : 'clearAll')}
      onPress={() => draft.markRoster(noShowCount > 0)}
    />
  );

  const header = (
    <>
      {isReadOnly && <ReadOnlyBanner />}
      {(isSaved || !isReadOnly) && (
        <AttendanceTotals attendedCount={attendedCount} noShowCount={noShowCount} />
      )}
      {(entries.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
      {unlistedMatches.length > 0 && <SectionLabel>{t('unlistedLabel')}</SectionLabel>}
      {(unlistedMatches.length > 0 || !isReadOnly) && (
        <ListCard>
          {unlistedMatches.map((entry) => renderRow(entry, entry.userId))}
          {!isReadOnly && (
            <ListRow
              icon="user-plus"
              title={t('add')}
              subtitle={unlistedMatches.length === 0 && t('addHint')}
              onPress={onAddAttendee}
            />
          )}
        </ListCard>
      )}
      {!isReadOnly && hints.length > 0 && <Banner tone="info" message={hints.join(' ')} />}
      {hasRosterMatches && (
        <SectionLabel trailing={!isReadOnly && markAllChip}>{t('listLabel')}</SectionLabel>
      )}
      {!hasRosterMatches && unlistedMatches.length === 0 && (
        <NoMatchState searchText={searchText} />
      )}
    </>
  );

  return (
    <UserList users={rosterMatches} renderRow={renderRow} header={header} onRefresh={onRefresh} />
  );
}
