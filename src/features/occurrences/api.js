import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { useAdapters } from '../../contexts/adapters';
import { overlayPendingRsvps } from './pending-rsvps';
import { usePendingEntries, useRsvpQueue } from './rsvp-queue-context';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** Returns the `select` option that overlays the queued RSVPs on the data of a `QueryShape`. */
export function useOccurrenceSelector({ mapOccurrences }) {
  const entries = usePendingEntries();
  return useCallback(
    (data) => mapOccurrences(data, (occurrence) => overlayPendingRsvps(occurrence, entries)),
    [entries, mapOccurrences],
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

/** Returns `submitRsvp(occurrenceId, { answer, guests?, note? })`, which also works offline. */
export function useSubmitRsvp() {
  const queue = useRsvpQueue();
  const { haptics } = useAdapters();
  return function submitRsvp(occurrenceId, rsvp) {
    queue.enqueue(occurrenceId, rsvp);
    haptics.playImpact();
  };
}
