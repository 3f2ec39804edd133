import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../../components/show-error-toast';
import { Button, ScreenFooter, Text, useConfirm } from '../../../components/ui';
import { formatDay, formatTime, toWallClock } from '../../../lib/dates';
import { postReminder, useCostMutation } from '../api';

function FooterNote({ children }) {
  return (
    <ScreenFooter>
      <Text role="status" variant="caption" tone="secondary" className="text-center">
        {children}
      </Text>
    </ScreenFooter>
  );
}

export function ReminderFooter({ balances }) {
  const { t } = useTranslation('costs', { keyPrefix: 'reminder' });
  const confirm = useConfirm();
  const { groupId, remindableCount: count, unreachableCount, nextReminderAt } = balances;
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

  if (balances.isReadOnly) return null;
  if (count === 0) return unreachableText ? <FooterNote>{unreachableText}</FooterNote> : null;
  if (nextReminderAt) {
    const wallClock = toWallClock(nextReminderAt);
    const values = { day: formatDay(wallClock), time: formatTime(wallClock) };
    return <FooterNote>{t('tooSoon', values)}</FooterNote>;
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
