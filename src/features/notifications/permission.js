import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../../components/show-error-toast';
import { useAdapters } from '../../contexts/adapters';

const QUERY_KEY = ['notificationPermission'];

/** Undefined until loaded. Refetched on foreground, since the system settings can change it. */
export function useNotificationPermission() {
  const { notifications } = useAdapters();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    meta: { persist: false },
  });
  return query.data;
}

/** Returns a function that shows the system's permission prompt. */
export function useRequestPermission() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
    onError: showErrorToast,
  });
  return () => mutation.mutate();
}
