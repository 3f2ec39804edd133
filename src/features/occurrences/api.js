import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { apiClient } from '../../api/client';
import { useIsOffline } from '../../api/connectivity';
import { queryKeys } from '../../api/query-keys';
import { useCurrentMinute } from '../../lib/useCurrentMinute';
import { overlayPendingRsvps } from './pending-rsvps';
import { usePendingEntries } from './rsvp-queue-context';
import { advanceStatus } from './timing';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/**
 * Returns the `select` option for a `QueryShape`, which overlays the queued RSVPs. The status
 * follows the device's clock only offline, so that a wrong clock blocks no answer online.
 */
export function useOccurrenceSelector({ mapOccurrences }) {
  const entries = usePendingEntries();
  const offlineNow = useCurrentMinute(useIsOffline());
  return useCallback(
    (data) =>
      mapOccurrences(data, (occurrence) =>
        overlayPendingRsvps(
          offlineNow ? advanceStatus(occurrence, offlineNow) : occurrence,
          entries,
        ),
      ),
    [entries, mapOccurrences, offlineNow],
  );
}

export const occurrenceShape = {
  matchesKey: (queryKey) => queryKey[0] === 'occurrence' && queryKey.length === 2,
  mapOccurrences: (occurrence, transform) => transform(occurrence),
};

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['OccurrenceDetailView']>} */
export const useOccurrence = (occurrenceId, options) =>
  useQuery({
    queryKey: queryKeys.occurrence(occurrenceId),
    queryFn: () => apiClient.get(`/occurrences/${encodeURIComponent(occurrenceId)}`),
    select: useOccurrenceSelector(occurrenceShape),
    ...options,
  });

export const mapOccurrencePages = (data, transform) => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: page.items.map(transform) })),
});

/** An infinite query of `Schemas['OccurrencePage']`. */
export const useOccurrencePages = ({ shape, path, params, ...options }) =>
  useInfiniteQuery({
    queryFn: ({ pageParam }) =>
      apiClient.get(path, { params: { ...params, cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: useOccurrenceSelector(shape),
    ...options,
  });
