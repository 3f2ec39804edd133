import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../../components/show-error-toast';

const applyChange = (items, change) =>
  items?.map((item) => (item.type === change.type ? { ...item, ...change } : item));

/**
 * Loads a list with one item per notification type. `saveChange({ type, ...fields })` resolves
 * with the new list. `items` includes the changes being saved, so a failed one needs no rollback.
 */
export function useNotificationSwitches(queryOptions, saveChange) {
  const { queryKey } = queryOptions;
  const queryClient = useQueryClient();
  const query = useQuery(queryOptions);

  const mutation = useMutation({
    mutationKey: queryKey,
    // Each response is the whole list, so the requests have to run in order.
    scope: { id: queryKey.join('/') },
    mutationFn: (change) => saveChange(change),
    async onSuccess(list) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, list);
    },
    onError: showErrorToast,
  });

  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables,
  });

  return {
    query,
    items: pendingChanges.reduce(applyChange, query.data?.items),
    submitChange: mutation.mutate,
  };
}
