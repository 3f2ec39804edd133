import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Text, Touchable } from '../../../components/ui';
import { formatDate, formatDay, formatLongDay, formatRelativeDay } from '../../../lib/dates';
import { openOccurrence } from '../../occurrences/routes';

const STATUS_BADGES = {
  confirmed: { icon: 'check', tone: 'success' },
  cancelled: { icon: 'x', tone: 'danger' },
};

function formatChatDay(date) {
  if (differenceInCalendarDays(Date.now(), parseISO(date)) <= 1) return formatRelativeDay(date);
  return isThisYear(parseISO(date)) ? formatLongDay(date) : formatDate(date);
}

export function DaySeparator({ date }) {
  return (
    <Text role="heading" variant="caption" tone="secondary" className="pt-4 text-center">
      {formatChatDay(date)}
    </Text>
  );
}

export function UnreadMarker() {
  const { t } = useTranslation('chat');
  return (
    <View className="flex-row items-center gap-3 pt-4">
      <View className="h-px flex-1 bg-accentText/40" />
      <Text role="heading" variant="overline" tone="accent" className="shrink">
        {t('unreadMarker')}
      </Text>
      <View className="h-px flex-1 bg-accentText/40" />
    </View>
  );
}

export function StatusLine({ announcement: { occurrenceId, title, localStartsAt, status } }) {
  const { t } = useTranslation('chat');
  return (
    <Touchable
      role="link"
      className="min-h-11 max-w-full justify-end self-center pb-1 pt-3"
      onPress={() => openOccurrence(occurrenceId)}
    >
      <Badge
        {...STATUS_BADGES[status]}
        label={t(`status.${status}`, { title, day: formatDay(localStartsAt) })}
      />
    </Touchable>
  );
}
