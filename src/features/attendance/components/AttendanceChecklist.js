import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictNotice } from '../../../components/ConflictNotice';
import {
  Banner,
  Button,
  Chip,
  ScreenFooter,
  SearchField,
  SectionLabel,
  showToast,
  useDiscardGuard,
  useGoBack,
} from '../../../components/ui';
import { filterByDisplayName } from '../../../lib/search';
import { NoMatchState } from '../../members/components/NoMatchState';
import { UserList } from '../../members/components/UserList';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { useAttendanceSave } from '../api';
import { useAttendanceDraft } from '../useAttendanceDraft';
import { AttendanceRow } from './AttendanceRow';
import { AttendanceTotals } from './AttendanceTotals';

// A list with fewer entries fits the screen, and needs no search field.
const MIN_SEARCHABLE_COUNT = 7;

export function AttendanceChecklist({ sheet, onRefresh }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'sheet' });
  const { entries, isReadOnly, isSaved } = sheet;
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => filterByDisplayName(entries, searchText), [entries, searchText]);
  const draft = useAttendanceDraft(entries);
  const save = useAttendanceSave(sheet);
  const allowLeave = useDiscardGuard(draft.isDirty);
  const goBack = useGoBack();
  const noShowCount = entries.length - draft.attendedCount;

  function saveAttendance() {
    save.mutate(draft.buildRequest(), {
      onError: draft.handleSaveError,
      onSuccess: () => {
        showToast(t('saved'), { tone: 'success' });
        allowLeave();
        goBack();
      },
    });
  }

  const conflictLines = draft.conflictingEntries.map(({ displayName, attended }) =>
    t(attended ? 'savedAsAttended' : 'savedAsNoShow', { name: displayName }),
  );

  const renderRow = (entry) =>
    isReadOnly ? (
      <AttendanceRow entry={entry} attended={entry.attended} />
    ) : (
      <AttendanceRow
        entry={entry}
        attended={draft.isAttended(entry)}
        onToggle={() => draft.toggleEntry(entry)}
      />
    );

  const markAllChip = (
    <Chip
      label={t(noShowCount > 0 ? 'markAll' : 'clearAll')}
      onPress={() => draft.markAll(noShowCount > 0)}
    />
  );

  const header = (
    <>
      {isReadOnly && <ReadOnlyBanner />}
      {(isSaved || !isReadOnly) && (
        <AttendanceTotals attendedCount={draft.attendedCount} noShowCount={noShowCount} />
      )}
      {!isSaved && !isReadOnly && <Banner tone="info" message={t('unsavedHint')} />}
      {(entries.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      )}
      <SectionLabel trailing={!isReadOnly && markAllChip}>{t('listLabel')}</SectionLabel>
      {matches.length === 0 && <NoMatchState searchText={searchText} />}
    </>
  );

  return (
    <>
      <UserList users={matches} renderRow={renderRow} header={header} onRefresh={onRefresh} />
      {!isReadOnly && (
        <ScreenFooter>
          {conflictLines.length > 0 && (
            <ConflictNotice lines={conflictLines} onAccept={draft.acceptNewerValues} />
          )}
          <Button label={t('save')} loading={save.isPending} onPress={saveAttendance} />
        </ScreenFooter>
      )}
    </>
  );
}
