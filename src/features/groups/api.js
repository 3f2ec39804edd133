import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { invalidateGroup } from '../occurrences/cache';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @type {(body: Schemas['GroupInput']) => Promise<Schemas['GroupDetailView']>} */
export const createGroup = (body) => apiClient.post('/groups', body);

/** @type {(id: string, body: Schemas['GroupInput']) => Promise<Schemas['GroupDetailView']>} */
export const updateGroup = (groupId, body) => apiClient.put(`/groups/${groupId}`, body);

/** A mutation whose response is a group. It is cached, so that its screen opens with content. */
export function useGroupMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (group) => {
      queryClient.setQueryData(queryKeys.group(group.id), group);
      invalidateGroup(queryClient, group.id);
    },
  });
}

/**
 * The list contains `includedZone` even if that is a legacy name, such as Asia/Calcutta.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['TimeZoneListView']>}
 */
export function useTimeZones(includedZone) {
  return useQuery({
    queryKey: ['timeZones', includedZone],
    queryFn: () => apiClient.get('/time-zones', { params: { include: includedZone || undefined } }),
    staleTime: Infinity,
    meta: { persist: false },
  });
}
