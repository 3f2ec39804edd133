import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { useNotHeldAction } from '../../attendance/useNotHeldAction';
import { canManageGroup } from '../../groups/permissions';
import { openAttendance } from '../../occurrences/routes';
import { useHasStarted } from '../../occurrences/timing';
import { NoticeCard } from './NoticeCard';

/** Renders that the occurrence was not held, or Mark attendance for an admin from the start. */
export function AttendanceNotice({ occurrence }) {
  const { t } = useTranslation('occurrences');
  const { id, groupId, status, isAttendanceMissing, isNotHeld } = occurrence;
  const undoAction = useNotHeldAction({ occurrenceId: id, groupId, isNotHeld });
  const hasStarted = useHasStarted(occurrence);
  const canManage = canManageGroup(occurrence);

  if (isNotHeld) {
    return (
      <NoticeCard
        icon="slash"
        title={t('attendance:notHeld.title')}
        message={t('attendance:notHeld.message')}
      >
        {canManage && <Button variant="secondary" {...undoAction} />}
      </NoticeCard>
    );
  }
  if (!hasStarted || !canManage) return null;

  const completedKey = isAttendanceMissing ? 'attendance.missing' : 'attendance.review';
  return (
    <NoticeCard
      icon="user-check"
      title={t('attendance.title')}
      message={t(status === 'completed' ? completedKey : 'attendance.live')}
    >
      <Button
        label={t('attendance.mark')}
        variant={isAttendanceMissing ? 'primary' : 'secondary'}
        onPress={() => openAttendance(id)}
      />
    </NoticeCard>
  );
}
