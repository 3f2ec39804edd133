import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { invalidateGroup } from '../../api/group-cache';
import { queryKeys } from '../../api/query-keys';
import { useCsvExport } from '../groups/useCsvExport';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const getGroupPath = (groupId) => `/groups/${encodeURIComponent(groupId)}`;

/** Without `userId`, the path of the user's own balance. */
const getBalancePath = (groupId, userId) =>
  getGroupPath(groupId) + (userId ? `/balances/${encodeURIComponent(userId)}` : '/balance');

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BalanceListView']>} */
export const useBalanceList = (groupId) =>
  useQuery({
    queryKey: [...queryKeys.group(groupId), 'balances'],
    queryFn: () => apiClient.get(`${getGroupPath(groupId)}/balances`),
  });

/** Each page is a `Schemas['BalanceView']`. Without `userId`, it is the user's own. */
export const useBalance = (groupId, userId) =>
  useInfiniteQuery({
    queryKey: [...queryKeys.group(groupId), 'balance', userId ?? 'own'],
    queryFn: ({ pageParam }) =>
      apiClient.get(getBalancePath(groupId, userId), { params: { cursor: pageParam } }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CostSettingsView']>} */
export const useCostSettings = (groupId) =>
  useQuery({
    queryKey: [...queryKeys.group(groupId), 'costSettings'],
    queryFn: () => apiClient.get(`${getGroupPath(groupId)}/cost-settings`),
  });

export const useBalanceExport = (groupId) =>
  useCsvExport(`${getGroupPath(groupId)}/balance-export`);

/**
 * Stays pending until the group's screens are refetched. They are refetched after an error too,
 * since a refusal means that they were outdated, and a lost response may hide a change.
 */
export function useCostMutation(groupId, mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled(_, error) {
      const refetch = invalidateGroup(queryClient, groupId);
      // Waiting for an unreachable server would only delay the error.
      return error?.isTransient ? undefined : refetch;
    },
    ...options,
  });
}

export const putCostSettings = (groupId, body) =>
  apiClient.put(`${getGroupPath(groupId)}/cost-settings`, body);

export const putPastCost = (occurrenceId, body) =>
  apiClient.put(`/occurrences/${occurrenceId}/cost`, body);

export const putClaim = (groupId, amountMinor, requestOptions) =>
  apiClient.put(`${getBalancePath(groupId)}/claim`, { amountMinor }, requestOptions);

export const deleteClaim = (groupId) => apiClient.delete(`${getBalancePath(groupId)}/claim`);

export const postReminder = (groupId) =>
  apiClient.post(`${getGroupPath(groupId)}/payment-reminders`);

/** An admin's change to the balance of `userId`. `path` is relative to that balance. */
export const postToBalance = ({ groupId, userId }, path, body, requestOptions) =>
  apiClient.post(`${getBalancePath(groupId, userId)}/${path}`, body, requestOptions);
