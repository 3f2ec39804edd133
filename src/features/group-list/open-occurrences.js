import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

/**
 * Returns the occurrences of a `GroupListView` that accept an answer, soonest first. Offline, some
 * of `openOccurrences` may have closed, and a group's `nextOccurrence` may have opened.
 */
export function listOpenOccurrences({ items, openOccurrences }) {
  const candidates = [...openOccurrences, ...items.map((group) => group.nextOccurrence)];
  const answerable = candidates.filter((occurrence) => occurrence?.canRsvp);
  return sortBy(uniqBy(answerable, 'id'), 'startsAt');
}
