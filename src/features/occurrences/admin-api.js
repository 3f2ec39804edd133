import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { useSession } from '../../contexts/session';
import { useOccurrenceCache } from './cache';
import { createChangeFromResponse } from './change-log';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {(variables: any) => Promise<Schemas['OccurrenceDetailView']>} mutationFn */
function useOccurrenceMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  const cache = useOccurrenceCache();
  const { user } = useSession();
  return useMutation({
    mutationFn,
    onSuccess(occurrence) {
      queryClient.setQueryData(queryKeys.occurrence(occurrence.id), occurrence);
      cache.publishChange(createChangeFromResponse(occurrence, user));
    },
    ...options,
  });
}

/** The mutation's variable is the `reason` of `Schemas['CancellationInput']`. */
export const useCancelOccurrence = (occurrenceId) =>
  useOccurrenceMutation((reason) =>
    apiClient.post(`/occurrences/${occurrenceId}/cancel`, { reason }),
  );

export const useRestoreOccurrence = (occurrenceId, options) =>
  useOccurrenceMutation(() => apiClient.post(`/occurrences/${occurrenceId}/restore`), options);

export const useSendManualReminder = (occurrenceId, options) =>
  useOccurrenceMutation(
    () => apiClient.post(`/occurrences/${occurrenceId}/manual-reminders`),
    options,
  );

export const useRequestSubstitutes = (occurrenceId, options) =>
  useOccurrenceMutation(
    () => apiClient.post(`/occurrences/${occurrenceId}/substitute-requests`),
    options,
  );

/** The mutation's variables are `userId` and a `Schemas['MemberRsvpInput']`. */
export const useRecordMemberRsvp = (occurrenceId) =>
  useOccurrenceMutation(({ userId, ...rsvp }) =>
    apiClient.put(`/occurrences/${occurrenceId}/rsvps/${userId}`, rsvp),
  );
