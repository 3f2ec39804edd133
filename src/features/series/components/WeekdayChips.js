import { getCalendars } from 'expo-localization';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Chip, Field, useIsLargeText } from '../../../components/ui';
import { formatWeekday } from '../../../lib/dates';
import { shiftDate } from '../form-values';
import { getWeekday, listAnchorDates, listWeekDates, toggleWeekday } from '../weekdays';

const SAMPLE_SUNDAY = '2023-01-01';
// In the numbering of expo-localization, in which Sunday is 1.
const MONDAY = 2;
// In a narrower window, a name of three letters fills its chip.
const MIN_SHORT_NAME_WINDOW_WIDTH = 360;

/** Returns one date of each weekday, in the order of the device's calendar. */
const listSampleDates = () =>
  listWeekDates(shiftDate(SAMPLE_SUNDAY, (getCalendars()[0].firstWeekday ?? MONDAY) - 1));

export function WeekdayChips({ schedule }) {
  const { t } = useTranslation('series', { keyPrefix: 'weekdays' });
  const { setValue } = useFormContext();
  const isLargeText = useIsLargeText();
  const { width } = useWindowDimensions();
  const nameWidth = isLargeText || width >= MIN_SHORT_NAME_WINDOW_WIDTH ? 'short' : 'narrow';
  const weekdays = listAnchorDates(schedule).map(getWeekday);

  function selectWeekday(weekday) {
    for (const [name, value] of Object.entries(toggleWeekday(schedule, weekday))) {
      setValue(name, value, { shouldDirty: true });
    }
  }

  return (
    <Field label={t('label')} hint={weekdays.length > 1 && t('hint', { count: weekdays.length })}>
      <View
        role="group"
        aria-label={t('label')}
        className={isLargeText ? 'flex-row flex-wrap gap-x-1.5' : '-mx-0.5 flex-row'}
      >
        {listSampleDates().map((date) => (
          <Chip
            key={date}
            label={formatWeekday(date, nameWidth)}
            aria-label={formatWeekday(date)}
            isCompact={!isLargeText}
            selected={weekdays.includes(getWeekday(date))}
            onPress={() => selectWeekday(getWeekday(date))}
          />
        ))}
      </View>
    </Field>
  );
}
