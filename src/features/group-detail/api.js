import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';

export function useSetupGuideDeletion(groupId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/groups/${groupId}/setup-guide`),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.group(groupId), exact: true }),
  });
}
