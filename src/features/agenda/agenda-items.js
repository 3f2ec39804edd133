import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import { getDatePart } from '../../lib/dates';
import { isAttending, needsAnswer } from '../occurrences/roster';

export const FILTERS = {
  all: ({ breakId }) => !breakId,
  needsAnswer,
  attending: ({ myRsvp, status }) => isAttending(myRsvp) && status !== 'cancelled',
};

const getLocalDate = ({ localStartsAt }) => getDatePart(localStartsAt);
const getMonth = (date) => date.slice(0, 'YYYY-MM'.length);

/** Local dates are sorted again, because groups in different zones can interleave them. */
function groupByLocalDate(occurrences) {
  const occurrencesByDate = groupBy(occurrences, getLocalDate);
  return sortBy(Object.entries(occurrencesByDate), ([date]) => date);
}

/** Flattens `occurrences` into the list's items: month headings, day headings and rows. */
export function buildAgendaItems(occurrences) {
  return groupByLocalDate(occurrences).flatMap(([date, dayOccurrences], dayIndex, days) => {
    const startsMonth = dayIndex === 0 || getMonth(days[dayIndex - 1][0]) !== getMonth(date);
    const rows = dayOccurrences.map((occurrence, index) => ({
      type: 'occurrence',
      key: occurrence.id,
      occurrence,
      index,
      count: dayOccurrences.length,
    }));
    return [
      ...(startsMonth ? [{ type: 'month', key: getMonth(date), date }] : []),
      { type: 'day', key: date, date, utcOffsetMin: dayOccurrences.at(-1).utcOffsetMin },
      ...rows,
    ];
  });
}
