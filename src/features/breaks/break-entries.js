import { getDatePart } from '../../lib/dates';

/** Has the fields by which lists order and group occurrences. A current break is listed today. */
function buildBreakEntry(breakView, today) {
  const date = breakView.startDate > today ? breakView.startDate : today;
  return { id: breakView.id, localStartsAt: `${date}T00:00:00`, breakView };
}

/**
 * Returns `occurrences` with one entry, which has `breakView`, in place of the dates of each break.
 * While `hasNextPage`, a break after the last of `occurrences` is omitted.
 */
export function mergeBreaks(occurrences, breaks, { localTime, hasNextPage }) {
  const today = getDatePart(localTime);
  const lastStart = occurrences.at(-1)?.localStartsAt;
  const entries = occurrences.filter(({ breakId }) => !breakId);
  for (const breakView of breaks ?? []) {
    const entry = buildBreakEntry(breakView, today);
    if (breakView.endDate < today || (hasNextPage && entry.localStartsAt > lastStart)) continue;
    const index = entries.findIndex(({ localStartsAt }) => localStartsAt > entry.localStartsAt);
    entries.splice(index === -1 ? entries.length : index, 0, entry);
  }
  return entries;
}
