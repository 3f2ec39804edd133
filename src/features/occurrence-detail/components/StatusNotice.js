import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui';
import { BreakDates } from '../../breaks/components/BreakDates';
import { useUndoCancellation } from '../useUndoCancellation';
import { AttendanceNotice } from './AttendanceNotice';
import { NoticeCard } from './NoticeCard';

/** Renders the cancellation reason, or else the attendance notice. */
export function StatusNotice({ occurrence }) {
  const { t } = useTranslation('occurrences');
  const undoAction = useUndoCancellation(occurrence);
  const { status, cancelReason, breakId } = occurrence;

  if (status === 'cancelled') {
    return (
      <NoticeCard
        icon="x"
        iconTone="danger"
        title={t('cancellation.notice')}
        message={cancelReason}
        caption={breakId && <BreakDates occurrence={occurrence} />}
      >
        {undoAction && <Button variant="secondary" {...undoAction} />}
      </NoticeCard>
    );
  }
  return <AttendanceNotice occurrence={occurrence} />;
}
