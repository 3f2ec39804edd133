import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { formatShortDate } from '../../../lib/dates';

const MAX_BAR_HEIGHT = 110;
const MIN_BAR_HEIGHT = 4;
const UNMARKED_BAR_HEIGHT = 36;

function getBarClassName(isAttendanceMissing, isLatest) {
  if (isAttendanceMissing) return 'border border-dashed border-border';
  return isLatest ? 'bg-accentText' : 'bg-accentText/50';
}

function Bar({ occurrence, maxCount, isLatest }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'analytics' });
  const { attendedCount, isAttendanceMissing, localStartsAt } = occurrence;
  const height = isAttendanceMissing
    ? UNMARKED_BAR_HEIGHT
    : Math.max(MIN_BAR_HEIGHT, (attendedCount / maxCount) * MAX_BAR_HEIGHT);

  return (
    <View
      accessible
      role="img"
      aria-label={t(isAttendanceMissing ? 'unmarkedBar' : 'bar', {
        date: formatShortDate(localStartsAt),
        count: attendedCount,
      })}
      className="flex-1"
    >
      <Text
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="text-center"
      >
        {isAttendanceMissing ? '?' : attendedCount}
      </Text>
      <View
        className={joinClassNames('rounded-lg', getBarClassName(isAttendanceMissing, isLatest))}
        style={{ height }}
      />
    </View>
  );
}

function DateLabel({ occurrence }) {
  return (
    <Text variant="caption" tone="secondary">
      {formatShortDate(occurrence.localStartsAt)}
    </Text>
  );
}

/** One bar per occurrence, oldest first. */
export function AttendanceChart({ occurrences }) {
  const maxCount = Math.max(1, ...occurrences.map(({ attendedCount }) => attendedCount));
  const latest = occurrences[occurrences.length - 1];

  return (
    <View className="gap-3">
      <View className="flex-row items-end gap-1.5">
        {occurrences.map((occurrence) => (
          <Bar
            key={occurrence.id}
            occurrence={occurrence}
            maxCount={maxCount}
            isLatest={occurrence === latest}
          />
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        <DateLabel occurrence={occurrences[0]} />
        <DateLabel occurrence={latest} />
      </View>
    </View>
  );
}
