import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { showErrorToast } from '../../components/show-error-toast';
import { useSocketEvent } from '../../contexts/socket';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const REFETCH_THROTTLE_MS = 1_000;

const getLineupKey = (occurrenceId) => [...queryKeys.occurrence(occurrenceId), 'lineup'];
const getRatingsKey = (occurrenceId) => [...queryKeys.occurrence(occurrenceId), 'skillRatings'];
const getOccurrencePath = (occurrenceId) => `/occurrences/${encodeURIComponent(occurrenceId)}`;

/** Calls `refetch`, throttled, for each socket event named `eventName` about the occurrence. */
export function useRefetchOnEvent(eventName, occurrenceId, refetch) {
  const throttledRefetch = useMemo(() => throttle(refetch, REFETCH_THROTTLE_MS), [refetch]);
  useEffect(() => throttledRefetch.cancel, [throttledRefetch]);
  useSocketEvent(eventName, (event) => {
    if (event.occurrenceId === occurrenceId) throttledRefetch();
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LineupView']>} */
export function useLineup(occurrenceId) {
  const query = useQuery({
    queryKey: getLineupKey(occurrenceId),
    queryFn: () => apiClient.get(`${getOccurrencePath(occurrenceId)}/lineup`),
  });
  useRefetchOnEvent('lineup.changed', occurrenceId, query.refetch);
  useRefetchOnEvent('rsvp.changed', occurrenceId, query.refetch);
  return query;
}

/** The mutation's variables are `{ action, body }`, where `action` is the route's last segment. */
export function useLineupMutation(occurrenceId) {
  const queryClient = useQueryClient();
  const queryKey = getLineupKey(occurrenceId);
  return useMutation({
    mutationFn: ({ action, body }) =>
      apiClient.post(`${getOccurrencePath(occurrenceId)}/lineup/${action}`, body),
    onSuccess: (lineup) =>
      queryClient.setQueryData(queryKey, (cached) =>
        cached?.version > lineup.version ? cached : lineup,
      ),
    // The edit was based on outdated teams, or was saved although its response was lost.
    onError: () => {
      queryClient.invalidateQueries({ queryKey });
    },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['SkillRatingListView']>} */
export const useSkillRatings = (occurrenceId) =>
  useQuery({
    queryKey: getRatingsKey(occurrenceId),
    queryFn: () => apiClient.get(`${getOccurrencePath(occurrenceId)}/skill-ratings`),
    // Ratings must not remain on the device of a former admin.
    meta: { persist: false },
    gcTime: 0,
  });

/** Saves `{ userId, skillRating }` optimistically, in the order of the calls. */
export function useSkillRatingMutation({ occurrenceId, groupId }) {
  const queryClient = useQueryClient();
  const queryKey = getRatingsKey(occurrenceId);

  /** Returns the previous rating. */
  function setCachedRating(userId, skillRating) {
    const list = queryClient.getQueryData(queryKey);
    if (!list) return null;
    const items = list.items.map((item) =>
      item.userId === userId ? { ...item, skillRating } : item,
    );
    queryClient.setQueryData(queryKey, { ...list, items });
    return list.items.find((item) => item.userId === userId)?.skillRating ?? null;
  }

  return useMutation({
    scope: { id: `skillRatings:${groupId}` },
    mutationFn: ({ userId, skillRating }) =>
      apiClient.put(`/groups/${groupId}/members/${userId}/skill-rating`, { skillRating }),
    async onMutate({ userId, skillRating }) {
      await queryClient.cancelQueries({ queryKey });
      return { previousRating: setCachedRating(userId, skillRating) };
    },
    onError(error, { userId }, { previousRating }) {
      setCachedRating(userId, previousRating);
      queryClient.invalidateQueries({ queryKey });
      showErrorToast(error);
    },
  });
}
