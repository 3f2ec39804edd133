import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { View } from 'react-native';

import { Text } from '../../../components/ui';
import { formatRelativeDay, formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { useHasPassed } from '../../../lib/useHasPassed';

export function DayHeading({ date, utcOffsetMin }) {
  // Re-renders at midnight, when the relative day changes.
  useHasPassed(startOfTomorrow().toISOString());

  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-center gap-x-3 px-1 pb-2 pt-3"
    >
      <Text variant="title" tabular className="min-w-9">
        {getDayOfMonth(date)}
      </Text>
      <Text variant="subheading" className="grow">
        {formatWeekday(date)}
      </Text>
      <Text variant="caption" tone="secondary">
        {formatRelativeDay(date, utcOffsetMin)}
      </Text>
    </View>
  );
}
