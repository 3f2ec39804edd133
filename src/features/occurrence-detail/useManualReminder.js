import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { showToast, useConfirm } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { i18n } from '../../i18n';
import { formatDay, formatTime, toWallClock } from '../../lib/dates';
import { useHasPassed } from '../../lib/useHasPassed';
import { useSendManualReminder } from '../occurrences/admin-api';

const MAX_HINT_NAME_COUNT = 3;
const MAX_DIALOG_NAME_COUNT = 10;

/**
 * Splits the other members with no reply, apart from those on Only if needed, who get no reminder.
 * An older release's cache has neither list of ids.
 */
function splitRecipients({ roster, unreachableUserIds = [], ifNeededUserIds = [] }, ownUserId) {
  const excludedIds = new Set([ownUserId, ...ifNeededUserIds]);
  const entries = roster.filter(
    ({ answer, userId }) => answer === null && !excludedIds.has(userId),
  );
  const unreachableIds = new Set(unreachableUserIds);
  const unreachableNames = entries
    .filter(({ userId }) => unreachableIds.has(userId))
    .map(({ displayName }) => displayName);
  return {
    count: entries.length - unreachableNames.length,
    unreachableNames,
    hasIfNeeded: roster.some(
      ({ answer, userId }) => answer === null && ifNeededUserIds.includes(userId),
    ),
  };
}

function formatNames(names, maxNameCount) {
  return i18n.t('occurrences:reminder.names', {
    names: names.slice(0, maxNameCount).join(', '),
    count: Math.max(0, names.length - maxNameCount),
  });
}

/** Returns the manual reminder as an ActionSheet action. */
export function useManualReminder(occurrence) {
  const { t } = useTranslation('occurrences', { keyPrefix: 'reminder' });
  const { user } = useSession();
  const confirm = useConfirm();
  const { id, nextManualReminderAt } = occurrence;
  const mutation = useSendManualReminder(id, { onError: showErrorToast });
  const isRateLimited = !useHasPassed(nextManualReminderAt) && nextManualReminderAt !== null;
  const { count, unreachableNames, hasIfNeeded } = splitRecipients(occurrence, user.id);
  const hasUnreachable = unreachableNames.length > 0;

  const isAvailable = !isRateLimited && count > 0 && !mutation.isPending;

  function formatHint() {
    if (isRateLimited) {
      const allowedAt = toWallClock(nextManualReminderAt);
      return t('nextAllowed', { day: formatDay(allowedAt), time: formatTime(allowedAt) });
    }
    if (count === 0 && !hasUnreachable && hasIfNeeded) return t('onlyIfNeeded');
    const names = formatNames(unreachableNames, MAX_HINT_NAME_COUNT);
    return t(hasUnreachable ? 'recipientsExcept' : 'recipients', { count, names });
  }

  async function sendReminder() {
    const names = formatNames(unreachableNames, MAX_DIALOG_NAME_COUNT);
    const isConfirmed = await confirm({
      title: t('confirmTitle', { count }),
      message: t(hasUnreachable ? 'confirmMessageExcept' : 'confirmMessage', { names }),
      confirmLabel: t('confirm'),
    });
    if (!isConfirmed) return;
    mutation.mutate(undefined, {
      onSuccess(response) {
        const { count: sentCount } = splitRecipients(response, user.id);
        showToast(t('sent', { count: sentCount }), { tone: 'success' });
      },
    });
  }

  return {
    icon: isRateLimited ? 'clock' : 'bell',
    label: t('send'),
    hint: formatHint(),
    isAvailable,
    // Never `disabled`: dimming would make the hint, which gives the reason, hard to read.
    onPress: isAvailable ? sendReminder : () => showToast(formatHint()),
  };
}
