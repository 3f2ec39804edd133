import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { useGroups } from './api';

const omitChanges = (groupList, revisionIds) => ({
  ...groupList,
  items: groupList.items.map((group) => ({
    ...group,
    unseenChanges: group.unseenChanges?.filter(
      ({ revisionId }) => !revisionIds.includes(revisionId),
    ),
  })),
});

// A cached occurrence can be older than the change.
const isResultOfChange = (occurrence, { occurrenceId, kind, current }) =>
  occurrence.id === occurrenceId &&
  (occurrence.status === 'cancelled') === (kind === 'cancelled') &&
  ['startsAt', 'localEndsAt', 'venueName'].every((name) => occurrence[name] === current[name]);

/** Returns `markSeen(changes)`. If the request fails, the next fetch lists the changes again. */
export function useMarkChangesSeen(groupId) {
  const queryClient = useQueryClient();

  function removeFromCache(revisionIds) {
    const { data, dataUpdatedAt } = queryClient.getQueryState(queryKeys.groups);
    queryClient.setQueryData(queryKeys.groups, omitChanges(data, revisionIds), {
      updatedAt: dataUpdatedAt,
    });
  }

  const mutation = useMutation({
    // Offline, the request waits for the connection.
    networkMode: 'online',
    mutationFn: (revisionIds) =>
      apiClient.post(`/groups/${groupId}/seen-revisions`, { revisionIds }),
    onMutate: removeFromCache,
    // A fetch that overlapped the request has listed the changes again.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.groups }),
  });

  return (changes) => mutation.mutate(changes.map(({ revisionId }) => revisionId));
}

/** Marks the change that Groups lists for `occurrence` as seen, once the screen shows its result. */
export function useMarkOccurrenceSeen(occurrence) {
  const isFocused = useIsFocused();
  const markSeen = useEffectEvent(useMarkChangesSeen(occurrence?.groupId));
  const revisionId = useGroups({ enabled: false })
    .data?.items.flatMap((group) => group.unseenChanges ?? [])
    .find((change) => occurrence && isResultOfChange(occurrence, change))?.revisionId;

  useEffect(() => {
    if (isFocused && revisionId) markSeen([{ revisionId }]);
  }, [isFocused, revisionId]);
}
