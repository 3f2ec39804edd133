import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { showToast, useConfirm } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { formatDay, formatTime, toWallClock } from '../../lib/dates';
import { useHasPassed } from '../../lib/useHasPassed';
import { useSendManualReminder } from '../occurrences/admin-api';

/** Returns the manual reminder as an ActionSheet action. */
export function useManualReminder({ id, roster, nextManualReminderAt }) {
  const { t } = useTranslation('occurrences');
  const { user } = useSession();
  const confirm = useConfirm();
  const mutation = useSendManualReminder(id, { onError: showErrorToast });
  const isRateLimited = !useHasPassed(nextManualReminderAt) && nextManualReminderAt !== null;
  const count = roster.filter(({ answer, userId }) => answer === null && userId !== user.id).length;

  const isAvailable = !isRateLimited && count > 0 && !mutation.isPending;

  function formatHint() {
    if (!isRateLimited) return t('reminder.recipients', { count });
    const allowedAt = toWallClock(nextManualReminderAt);
    return t('reminder.nextAllowed', { day: formatDay(allowedAt), time: formatTime(allowedAt) });
  }

  async function sendReminder() {
    const isConfirmed = await confirm({
      title: t('reminder.confirmTitle', { count }),
      message: t('reminder.confirmMessage'),
      confirmLabel: t('reminder.confirm'),
    });
    if (!isConfirmed) return;
    mutation.mutate(undefined, {
      onSuccess: () => showToast(t('reminder.sent'), { tone: 'success' }),
    });
  }

  return {
    icon: isRateLimited ? 'clock' : 'bell',
    label: t('reminder.send'),
    hint: formatHint(),
    isAvailable,
    // Never `disabled`: dimming would make the hint, which gives the reason, hard to read.
    onPress: isAvailable ? sendReminder : () => showToast(formatHint()),
  };
}
