import {
  replaceEqualDeep,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';
import { fetchWithChanges, publishChange } from './cache';
import { createChangeFromResponse, keepNewerOccurrences } from './changes';
import { overlayPendingRsvps } from './pending-rsvps';
import { useRsvpQueue } from './rsvp-queue-context';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/**
 * @template {keyof Schemas} Name
 * @typedef {import('@tanstack/react-query').UseQueryResult<Schemas[Name]>} QueryOf
 */

const fetchLiveData = (path, params) => fetchWithChanges(() => apiClient.get(path, { params }));

/** Returns a `select` function that overlays the queued RSVPs on a query's data. */
function usePendingRsvpSelector() {
  const queue = useRsvpQueue();
  const entries = useSyncExternalStore(queue.subscribe, queue.getEntries);
  const userId = useSession().user.id;
  return useCallback((data) => overlayPendingRsvps(data, entries, userId), [entries, userId]);
}

export function useLiveQuery(queryKey, path, options) {
  const select = usePendingRsvpSelector();
  return useQuery({ queryKey, queryFn: () => fetchLiveData(path), select, ...options });
}

export function useLivePages(queryKey, path, params, options) {
  const select = usePendingRsvpSelector();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchLiveData(path, { ...params, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Loading a page writes back the earlier pages as they were when that request started.
    structuralSharing: (cachedData, nextData) =>
      replaceEqualDeep(cachedData, keepNewerOccurrences(cachedData, nextData)),
    select,
    ...options,
  });
}

/** @returns {QueryOf<'OccurrenceDetailView'>} */
export const useOccurrence = (occurrenceId, options) =>
  useLiveQuery(
    queryKeys.occurrence(occurrenceId),
    `/occurrences/${encodeURIComponent(occurrenceId)}`,
    options,
  );

/** Returns `submitRsvp(occurrenceId, { answer, guests?, note? })`, which also works offline. */
export function useSubmitRsvp() {
  const queue = useRsvpQueue();
  const { haptics } = useAdapters();
  return useCallback(
    (occurrenceId, rsvp) => {
      queue.enqueue(occurrenceId, rsvp);
      haptics.playImpact();
    },
    [queue, haptics],
  );
}

/** Returns a function that writes an occurrence from a mutation's response to every cached copy. */
export function useApplyOccurrence() {
  const queryClient = useQueryClient();
  const { user } = useSession();
  return useCallback(
    (occurrence) => publishChange(queryClient, createChangeFromResponse(occurrence, user)),
    [queryClient, user],
  );
}
