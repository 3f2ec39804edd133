import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { formatLongDay, formatMonthYear, formatWeekday, getDayOfMonth } from '../../../lib/dates';
import { toDateString } from '../form-values';

/** Return the weeks that cover the month beginning at `start`, as rows of seven date strings. */
function listWeeks(start) {
  // expo-localization numbers Sunday 1, and date-fns 0.
  const options = { weekStartsOn: (getCalendars()[0].firstWeekday ?? 2) - 1 };
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, options).map((weekStart) =>
    eachDayOfInterval({ start: weekStart, end: endOfWeek(weekStart, options) }).map(toDateString),
  );
}

function DayButton({ date, isSelected, disabled, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={formatLongDay(date)}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      className={joinClassNames(
        'min-h-11 items-center justify-center rounded-2xl',
        isSelected && 'bg-accent',
      )}
    >
      <Text tone={isSelected ? 'onAccent' : 'primary'} tabular maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(date)}
      </Text>
    </Touchable>
  );
}

/** A Gregorian date picker, for a device whose own picker would show another calendar. */
export function MonthGrid({ label, value, minimumDate = '', onChange }) {
  const { t } = useTranslation('series');
  const [monthStart, setMonthStart] = useState(() => startOfMonth(parseISO(value)));
  const firstDate = toDateString(monthStart);
  const lastDate = toDateString(endOfMonth(monthStart));
  const weeks = listWeeks(monthStart);

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2 pb-2">
        <Text variant="subheading" aria-live="polite" className="flex-1">
          {formatMonthYear(firstDate)}
        </Text>
        <IconButton
          icon="chevron-left"
          variant="muted"
          label={t('picker.previousMonth')}
          disabled={firstDate <= minimumDate}
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <IconButton
          icon="chevron-right"
          variant="muted"
          label={t('picker.nextMonth')}
          onPress={() => setMonthStart(addMonths(monthStart, 1))}
        />
      </View>
      <View aria-hidden className="flex-row">
        {weeks[0].map((date) => (
          <View key={date} className="flex-1 items-center">
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1}>
              {formatWeekday(date, 'short')}
            </Text>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label={label}>
        {weeks.map((dates) => (
          <View key={dates[0]} className="flex-row">
            {dates.map((date) => (
              <View key={date} className="flex-1">
                {date >= firstDate && date <= lastDate && (
                  <DayButton
                    date={date}
                    isSelected={date === value}
                    disabled={date < minimumDate}
                    onPress={() => onChange(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}
