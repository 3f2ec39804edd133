import { useMutation } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApplyOccurrence } from './api';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @param {(variables: any) => Promise<Schemas['OccurrenceDetailView']>} mutationFn */
function useOccurrenceMutation(mutationFn, options) {
  const applyOccurrence = useApplyOccurrence();
  return useMutation({ mutationFn, onSuccess: applyOccurrence, ...options });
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

/** The mutation's variables are `userId` and a `Schemas['RsvpInput']`. */
export const useRecordMemberRsvp = (occurrenceId) =>
  useOccurrenceMutation(({ userId, ...rsvp }) =>
    apiClient.put(`/occurrences/${occurrenceId}/rsvps/${userId}`, rsvp),
  );
