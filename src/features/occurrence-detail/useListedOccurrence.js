import { notifyManager, useQueryClient } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';
import { useCallback, useSyncExternalStore } from 'react';

import { occurrenceShape, useOccurrenceSelector } from '../occurrences/api';
import { useOccurrenceCache } from '../occurrences/cache';

/**
 * Returns the `data` and `dataUpdatedAt` of the detail `query`, or those of a cached list if the
 * detail is missing or older. A list's occurrence lacks the detail's own fields, such as `roster`.
 */
export function useListedOccurrence(occurrenceId, query) {
  const queryCache = useQueryClient().getQueryCache();
  const cache = useOccurrenceCache();
  const select = useOccurrenceSelector(occurrenceShape);

  const findNewerCopy = () =>
    maxBy(
      cache
        .findCopies(occurrenceId)
        .filter(({ occurrence }) => occurrence.version > (query.data?.version ?? -1)),
      'dataUpdatedAt',
    );
  const subscribe = useCallback(
    (notify) => queryCache.subscribe(notifyManager.batchCalls(notify)),
    [queryCache],
  );
  const listed = useSyncExternalStore(subscribe, () => findNewerCopy()?.occurrence);

  return listed
    ? { data: { ...query.data, ...select(listed) }, dataUpdatedAt: findNewerCopy().dataUpdatedAt }
    : { data: query.data, dataUpdatedAt: query.dataUpdatedAt };
}
