import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { isSameDay, toWallClock } from '../../lib/dates';

/** Compares the dates in the time zone of the occurrence's group. */
export const startsToday = ({ localStartsAt, utcOffsetMin }, now) =>
  isSameDay(localStartsAt, toWallClock(now, utcOffsetMin));

/**
 * Returns the occurrences of a `GroupListView` that accept an answer or are in progress, soonest
 * first. Offline, some of `openOccurrences` may have closed, and a `nextOccurrence` may have opened.
 */
export function listCurrentOccurrences({ items, openOccurrences }) {
  const candidates = [...openOccurrences, ...items.map((group) => group.nextOccurrence)];
  const current = candidates.filter(
    (occurrence) => ['open', 'confirmed'].includes(occurrence?.status) && !occurrence.isReadOnly,
  );
  return sortBy(uniqBy(current, 'id'), 'startsAt');
}
