import { computeShortfall } from '../occurrences/roster';

/**
 * Returns the `todoItems` of a `GroupListView`, each with its `group`. A shortfall has the
 * cached `OccurrenceView`, which live updates and the device's clock keep current.
 */
export function listTodoItems({ items: groups, openOccurrences, todoItems = [] }) {
  function updateCount(item) {
    if (item.kind !== 'shortfall') return item;
    const occurrence = openOccurrences.find(({ id }) => id === item.occurrence.id);
    return { ...item, occurrence, count: occurrence?.canRsvp ? computeShortfall(occurrence) : 0 };
  }

  return todoItems
    .map(updateCount)
    .filter(({ count }) => count > 0)
    .map((item) => ({ ...item, group: groups.find(({ id }) => id === item.groupId) }));
}
