import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { invalidateGroup } from '../../api/group-cache';
import { useIdempotentCreate } from '../../api/idempotency';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const deleteBreak = ({ groupId, id }) => apiClient.delete(`/groups/${groupId}/breaks/${id}`);

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['BreakPreviewView']>} */
export const useBreakPreview = (groupId, values) =>
  useQuery({
    queryKey: ['breakPreview', groupId, values],
    queryFn: () => apiClient.post(`/groups/${groupId}/breaks/preview`, values),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

/**
 * A break that an attempt without a response has saved with other values is replaced.
 * @type {(groupId: string) => (values: Schemas['BreakInput']) => Promise<unknown>}
 */
export function useCreateBreak(groupId) {
  const postBreak = (values, options) =>
    apiClient.post(`/groups/${groupId}/breaks`, values, options);
  const createReplacement = useIdempotentCreate(postBreak);
  return useIdempotentCreate(postBreak, async (savedBreak, values) => {
    await deleteBreak(savedBreak);
    return createReplacement(values);
  });
}

export function useBreakDeletion(groupId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteBreak,
    onSettled: () => invalidateGroup(queryClient, groupId),
  });
}
