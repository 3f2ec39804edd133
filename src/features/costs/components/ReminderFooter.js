import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/show-error-toast';
import { Button, ScreenFooter, Text, useConfirm } from '../../../components/ui';
import { formatDay, formatTime, toWallClock } from '../../../lib/dates';
import { postReminder, useCostMutation } from '../api';

export function ReminderFooter({ balances }) {
  const { t } = useTranslation('costs', { keyPrefix: 'reminder' });
  const confirm = useConfirm();
  const { groupId, remindableCount: count, nextReminderAt } = balances;
  const unreachableCount = balances.items.filter(({ isUnreachable }) => isUnreachable).length;
  const reminder = useCostMutation(groupId, () => postReminder(groupId), {
    onError: showErrorToast,
  });
  const unreachableText = unreachableCount > 0 && t('unreachable', { count: unreachableCount });

  async function confirmReminder() {
    const message = [t('message'), unreachableText].filter(Boolean).join(' ');
    if (await confirm({ title: t('title', { count }), message, confirmLabel: t('confirm') })) {
      reminder.mutate();
    }
  }

  if (balances.isReadOnly || count === 0) return null;
  if (nextReminderAt) {
    const wallClock = toWallClock(nextReminderAt);
    const values = { day: formatDay(wallClock), time: formatTime(wallClock) };
    return (
      <ScreenFooter>
        <Text role="status" variant="caption" tone="secondary" className="text-center">
          {t('tooSoon', values)}
        </Text>
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="bell"
        label={t('action', { count })}
        loading={reminder.isPending}
        onPress={confirmReminder}
      />
    </ScreenFooter>
  );
}
