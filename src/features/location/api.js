import { useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { useSocketEvent } from '../../contexts/socket';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const getSharesKey = ({ groupId, id }) => [...queryKeys.group(groupId), 'locationShares', id];
const getSharePath = (occurrenceId) => `/occurrences/${occurrenceId}/location-share`;

/** @returns {Promise<Schemas['LocationShareView']>} */
export const startShare = (occurrenceId, position) =>
  apiClient.post(getSharePath(occurrenceId), position);

/** @returns {Promise<Schemas['LocationShareView']>} */
export const updateShare = (occurrenceId, position) =>
  apiClient.put(getSharePath(occurrenceId), position);

export const stopShare = (occurrenceId) => apiClient.delete(getSharePath(occurrenceId));

function mergeShares(items, { shares = [], removedUserIds = [] }) {
  const shareByUserId = new Map(items.map((share) => [share.userId, share]));
  for (const share of shares) {
    const cachedShare = shareByUserId.get(share.userId);
    if (!cachedShare || Date.parse(cachedShare.updatedAt) <= Date.parse(share.updatedAt)) {
      shareByUserId.set(share.userId, share);
    }
  }
  removedUserIds.forEach((userId) => shareByUserId.delete(userId));
  return [...shareByUserId.values()];
}

/** Applies `{ shares, removedUserIds }` to the cached list of the occurrence, if there is one. */
function applyShareChange(queryClient, occurrence, change) {
  queryClient.setQueryData(
    getSharesKey(occurrence),
    (list) => list && { ...list, items: mergeShares(list.items, change) },
  );
}

/** Cancels any request in flight, whose response would overwrite `change`, and applies it. */
export async function applyOwnShareChange(queryClient, occurrence, change) {
  await queryClient.cancelQueries({ queryKey: getSharesKey(occurrence) });
  applyShareChange(queryClient, occurrence, change);
}

/**
 * The live shares. The query is not persisted, and is garbage-collected on unmount.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LocationShareListView']>}
 */
export function useLocationShares(occurrence) {
  const queryClient = useQueryClient();
  useSocketEvent('location.changed', (event) => {
    if (event.occurrenceId === occurrence.id) applyShareChange(queryClient, occurrence, event);
  });
  return useQuery({
    queryKey: getSharesKey(occurrence),
    queryFn: () => apiClient.get(`/occurrences/${occurrence.id}/location-shares`),
    gcTime: 0,
    meta: { persist: false },
  });
}
