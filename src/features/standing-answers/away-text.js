import { i18n } from '../../i18n';
import { formatDay } from '../../lib/dates';
import { joinParts } from '../occurrences/occurrence-text';

const t = i18n.getFixedT(null, 'standingAnswers');

const markWaitlisted = (label, { waitlistPosition }) =>
  waitlistPosition === null ? label : t('waitlisted', { label });

/** "Tue 12 Jan, Tue 19 Jan (waitlist)" for some `InOccurrenceView`s */
export const formatInDates = (occurrences) =>
  occurrences.map((item) => markWaitlisted(formatDay(item.localStartsAt), item)).join(', ');

/** One line such as "Five-a-side · Tue 12 Jan" for each of some `InOccurrenceView`s */
export const formatInOccurrences = (occurrences) =>
  occurrences.map((item) => joinParts([item.title, formatInDates([item])])).join('\n');

/** What an `AwayPeriodView` does to the dates that are generated so far. */
export function describeEffect({ occurrenceTitle, inOccurrences, outCount }) {
  if (inOccurrences.length > 0) return t('away.inCount', { count: inOccurrences.length });
  if (occurrenceTitle) return t('away.occurrence', { title: occurrenceTitle });
  return t('away.outCount', { count: outCount });
}
