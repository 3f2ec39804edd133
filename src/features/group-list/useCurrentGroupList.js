import sortBy from 'lodash/sortBy';

import { occurrenceShape, useOccurrenceSelector } from '../occurrences/api';
import { useOccurrenceCache } from '../occurrences/cache';
import { hasFinalStatus } from '../occurrences/timing';

/**
 * Returns `groupList` with each completed `nextOccurrence` replaced by the group's next one in any
 * cached query, if there is one. Offline, the list cannot be refetched when an occurrence ends.
 */
export function useCurrentGroupList(groupList) {
  const cache = useOccurrenceCache();
  const select = useOccurrenceSelector(occurrenceShape);

  function advanceGroup(group) {
    if (group.nextOccurrence?.status !== 'completed') return group;
    const occurrences = sortBy(cache.listGroupOccurrences(group.id).map(select), 'startsAt');
    const nextOccurrence = occurrences.find((occurrence) => !hasFinalStatus(occurrence));
    return nextOccurrence ? { ...group, nextOccurrence } : group;
  }

  return groupList && { ...groupList, items: groupList.items.map(advanceGroup) };
}
