import { i18n } from '../../i18n';
import { formatShortDate, formatTime, formatWeekday, getDayOfMonth } from '../../lib/dates';

const WEEK_ORDINALS = ['first', 'second', 'third', 'fourth'];
const MAX_LISTED_DATE_COUNT = 4;
// Hermes may lack Intl.PluralRules, which i18next needs for ordinals.
const ORDINAL_SUFFIX_BY_DAY = { 1: 'st', 2: 'nd', 3: 'rd', 21: 'st', 22: 'nd', 23: 'rd', 31: 'st' };

const formatDayOrdinal = (day) => `${day}${ORDINAL_SUFFIX_BY_DAY[day] ?? 'th'}`;

const getWeekOrdinal = (date) => WEEK_ORDINALS[Math.floor((getDayOfMonth(date) - 1) / 7)];

const getPatternValues = (anchorDate) => ({
  weekday: formatWeekday(anchorDate),
  day: formatDayOrdinal(getDayOfMonth(anchorDate)),
  context: getWeekOrdinal(anchorDate),
});

/** Most months have no fifth weekday, so the server repeats one as the last weekday. */
export const resolveMonthlyMode = ({ anchorDate, monthlyMode }) =>
  monthlyMode === 'nth_weekday' && !getWeekOrdinal(anchorDate) ? 'last_weekday' : monthlyMode;

/** Returns the `{ value, label }` of each way to repeat `anchorDate` monthly. */
export const listMonthlyOptions = (anchorDate) =>
  ['day_of_month', 'nth_weekday', 'last_weekday']
    .filter((monthlyMode) => resolveMonthlyMode({ anchorDate, monthlyMode }) === monthlyMode)
    .map((value) => ({
      value,
      label: i18n.t(`series:monthly.${value}`, getPatternValues(anchorDate)),
    }));

/** "Tuesdays · 19:00" or "First Thursday of the month · 19:30" */
export function describeSchedule(series) {
  const pattern = series.frequency === 'monthly' ? resolveMonthlyMode(series) : series.frequency;
  return i18n.t(`series:summary.${pattern}`, {
    ...getPatternValues(series.anchorDate),
    time: formatTime(series.startLocal),
  });
}

/** "12 Jan, 19 Jan, 26 Jan, 2 Feb" for the first of some `StartView`s */
export const formatFirstDates = (starts) =>
  starts
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map((start) => formatShortDate(start.localStartsAt))
    .join(', ');
