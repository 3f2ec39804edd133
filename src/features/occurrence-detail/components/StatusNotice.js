import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { canManageGroup } from '../../groups/permissions';
import { openAttendance } from '../../occurrences/routes';
import { useUndoCancellation } from '../useUndoCancellation';
import { NoticeCard } from './NoticeCard';

/** Renders the cancellation reason, or Mark attendance for an admin after completion. */
export function StatusNotice({ occurrence }) {
  const { t } = useTranslation('occurrences');
  const undoAction = useUndoCancellation(occurrence);
  const { id, status, cancelReason, isAttendanceMissing } = occurrence;

  if (status === 'cancelled') {
    return (
      <NoticeCard
        icon="x"
        iconTone="danger"
        title={t('cancellation.notice')}
        message={cancelReason}
      >
        {undoAction && <Button variant="secondary" {...undoAction} />}
      </NoticeCard>
    );
  }
  if (status !== 'completed' || !canManageGroup(occurrence)) return null;

  return (
    <NoticeCard
      icon="user-check"
      title={t('attendance.title')}
      message={t(isAttendanceMissing ? 'attendance.missing' : 'attendance.review')}
    >
      <Button
        label={t('attendance.mark')}
        variant={isAttendanceMissing ? 'primary' : 'secondary'}
        onPress={() => openAttendance(id)}
      />
    </NoticeCard>
  );
}
