import { formatMonth, formatMonthYear } from '../../lib/dates';

const getYear = (wallClock) => wallClock.slice(0, 'YYYY'.length);
const getYearMonth = (wallClock) => wallClock.slice(0, 'YYYY-MM'.length);

function splitByMonth(occurrences) {
  const months = new Map();
  for (const occurrence of occurrences) {
    const yearMonth = getYearMonth(occurrence.localStartsAt);
    if (!months.has(yearMonth)) months.set(yearMonth, []);
    months.get(yearMonth).push(occurrence);
  }
  return [...months];
}

/** Returns list items: a label for each month, then its rows. Another year is in the label. */
export function buildMonthItems(occurrences, today) {
  return splitByMonth(occurrences).flatMap(([yearMonth, monthOccurrences]) => {
    const formatLabel = getYear(yearMonth) === getYear(today) ? formatMonth : formatMonthYear;
    return [
      { type: 'month', key: yearMonth, label: formatLabel(`${yearMonth}-01`) },
      ...monthOccurrences.map((occurrence, index) => ({
        type: 'occurrence',
        key: occurrence.id,
        occurrence,
        index,
        count: monthOccurrences.length,
      })),
    ];
  });
}
