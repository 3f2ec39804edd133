import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '../../../api/client';
import { useIsOffline } from '../../../api/connectivity';
import { useIdempotentCreate } from '../../../api/idempotency';
import { queryKeys } from '../../../api/query-keys';
import { useThrottledRefetch } from '../../../api/useThrottledRefetch';
import { showErrorToast } from '../../../components/show-error-toast';
import { useSocketEvent } from '../../../contexts/socket';
import { useUserPages } from '../api';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

/** Matches the group, which holds its pinned announcement, and the lists of receipts. */
const createAnnouncementFilter = (groupId) => ({
  queryKey: queryKeys.group(groupId),
  predicate: ({ queryKey }) => queryKey.length === 2 || queryKey.includes('receipts'),
});

function useAnnouncementMutation(groupId, options) {
  const queryClient = useQueryClient();
  return useMutation({
    onSettled: () => queryClient.invalidateQueries(createAnnouncementFilter(groupId)),
    ...options,
  });
}

/** Keeps `isSeen`, `seenCount` and the lists of receipts current in the cached groups. */
export function useLiveReceipts() {
  const scheduleRefetch = useThrottledRefetch();
  useSocketEvent('announcement.seen', ({ groupId }) =>
    scheduleRefetch(createAnnouncementFilter(groupId)),
  );
}

/** Reports the pinned announcement as seen. After a failure, the next `fetchedAt` retries. */
export function useReceiptSync({ id: groupId, announcement: { id, isSeen } }, fetchedAt) {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { mutate } = useMutation({
    mutationFn: (announcementId) => apiClient.put(`/announcements/${announcementId}/receipt`),
    onSuccess: () => queryClient.invalidateQueries(createAnnouncementFilter(groupId)),
  });
  useEffect(() => {
    if (!isSeen && !isOffline) mutate(id);
  }, [id, isSeen, isOffline, fetchedAt, mutate]);
}

/** An infinite query of `Schemas['ReceiptPageView']`. */
export const useReceipts = ({ id: groupId, announcement: { id } }, isSeen) =>
  useUserPages(groupId, ['receipts', id], `/announcements/${id}/receipts`, { isSeen });

/** The data is a `Schemas['ResendView']`. */
export function useResend({ id: groupId, announcement: { id } }) {
  const mutationFn = useIdempotentCreate((_, options) =>
    apiClient.post(`/announcements/${id}/resend`, undefined, options),
  );
  return useAnnouncementMutation(groupId, { mutationFn, onError: showErrorToast });
}

export const useUnpin = ({ id: groupId, announcement: { id } }) =>
  useAnnouncementMutation(groupId, {
    mutationFn: () => apiClient.delete(`/announcements/${id}/pin`),
    onError: showErrorToast,
  });
