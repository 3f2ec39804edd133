import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '../../api/query-keys';
import { useSession } from '../../contexts/session';
import { useSocketEvent } from '../../contexts/socket';
import { useGroups } from '../groups/api';

function updateUnreadCount(queryClient, groupId, computeCount) {
  const updateGroup = (group) =>
    group?.id === groupId ? { ...group, unreadCount: computeCount(group.unreadCount) } : group;
  queryClient.setQueryData(queryKeys.group(groupId), updateGroup);
  queryClient.setQueryData(
    queryKeys.groups,
    (list) => list && { ...list, items: list.items.map(updateGroup) },
  );
}

export const applyReadEvent = (queryClient, { groupId, unreadCount }) =>
  updateUnreadCount(queryClient, groupId, () => unreadCount);

/** Keeps `unreadCount` current in the cached group list and group details. */
export function useLiveUnreadCounts() {
  const queryClient = useQueryClient();
  const { user } = useSession();

  useSocketEvent('chat.read', (event) => applyReadEvent(queryClient, event));
  useSocketEvent('message', ({ groupId, message }) => {
    const canBeUnread = message.kind !== 'status' && message.sender?.id !== user.id;
    if (!canBeUnread) return;
    if (message.isDeleted) {
      // The event does not say whether the deleted message was unread.
      for (const queryKey of [queryKeys.groups, queryKeys.group(groupId)]) {
        queryClient.invalidateQueries({ queryKey, exact: true });
      }
    } else {
      updateUnreadCount(queryClient, groupId, (count) => count + 1);
    }
  });
}

/** Returns the sum of `unreadCount` over the cached group list. */
export function useTotalUnreadCount() {
  const groups = useGroups({ refetchOnMount: false }).data?.items ?? [];
  return groups.reduce((total, group) => total + group.unreadCount, 0);
}
