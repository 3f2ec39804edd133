import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';

const omitChanges = (groupList, revisionIds) => ({
  ...groupList,
  items: groupList.items.map((group) => ({
    ...group,
    unseenChanges: group.unseenChanges?.filter(
      ({ revisionId }) => !revisionIds.includes(revisionId),
    ),
  })),
});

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
