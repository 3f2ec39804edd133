import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictNotice } from '../../../components/ConflictNotice';
import {
  Button,
  ScreenFooter,
  showToast,
  useDiscardGuard,
  useGoBack,
} from '../../../components/ui';
import { useAttendanceSave } from '../api';
import { useAttendanceDraft } from '../useAttendanceDraft';
import { AddAttendeeSheet } from './AddAttendeeSheet';
import { AttendanceList } from './AttendanceList';
import { EmptySheet } from './EmptySheet';

export function AttendanceChecklist({ sheet, onRefresh }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'sheet' });
  const [isAdding, setIsAdding] = useState(false);
  const draft = useAttendanceDraft(sheet.entries);
  const save = useAttendanceSave(sheet);
  const allowLeave = useDiscardGuard(draft.isDirty);
  const goBack = useGoBack();
  const hasEntries = draft.entries.length > 0;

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
  const contentProps = { sheet, onRefresh, onAddAttendee: () => setIsAdding(true) };

  return (
    <>
      {hasEntries ? (
        <AttendanceList draft={draft} {...contentProps} />
      ) : (
        <EmptySheet {...contentProps} />
      )}
      {hasEntries && !sheet.isReadOnly && (
        <ScreenFooter>
          {conflictLines.length > 0 && (
            <ConflictNotice lines={conflictLines} onAccept={draft.acceptNewerValues} />
          )}
          <Button label={t('save')} loading={save.isPending} onPress={saveAttendance} />
        </ScreenFooter>
      )}
      <AddAttendeeSheet
        visible={isAdding}
        groupId={sheet.groupId}
        entries={draft.entries}
        onAdd={draft.addMember}
        onClose={() => setIsAdding(false)}
      />
    </>
  );
}
