import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { invalidateGroup } from '../../api/group-cache';
import { queryKeys } from '../../api/query-keys';
import { showErrorToast } from '../../components/show-error-toast';
import { useCsvExport } from '../groups/useCsvExport';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const getSheetKey = (occurrenceId) => [...queryKeys.occurrence(occurrenceId), 'attendance'];
const getSheetPath = (occurrenceId) =>
  `/occurrences/${encodeURIComponent(occurrenceId)}/attendance`;

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['AttendanceSheetView']>} */
export const useAttendanceSheet = (occurrenceId) =>
  useQuery({
    queryKey: getSheetKey(occurrenceId),
    queryFn: () => apiClient.get(getSheetPath(occurrenceId)),
  });

const applyStoredValues = (sheet, attendedByUserId) => ({
  ...sheet,
  isSaved: true,
  entries: sheet.entries.map((entry) => ({
    ...entry,
    attended: attendedByUserId[entry.userId] ?? null,
  })),
});

/** The mutation's variable is a `Schemas['AttendanceInput']`. */
export function useAttendanceSave({ occurrenceId, groupId }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => apiClient.put(getSheetPath(occurrenceId), body),
    onSuccess: (sheet) => queryClient.setQueryData(getSheetKey(occurrenceId), sheet),
    onError: (error) => {
      if (error.code !== 'edit_conflict') return showErrorToast(error);
      queryClient.setQueryData(getSheetKey(occurrenceId), (sheet) =>
        applyStoredValues(sheet, error.details.currentValues),
      );
    },
    // Not awaited, so that the screen closes as soon as the records are saved.
    onSettled: () => {
      invalidateGroup(queryClient, groupId);
    },
  });
}

/** The mutation's variable is the new `isNotHeld`. `onChanged` runs even if the caller unmounts. */
export function useNotHeldChange({ occurrenceId, groupId }, onChanged) {
  const queryClient = useQueryClient();
  const path = `/occurrences/${occurrenceId}/not-held`;
  return useMutation({
    mutationFn: (isNotHeld) => (isNotHeld ? apiClient.put(path) : apiClient.delete(path)),
    onSuccess: (sheet) => {
      queryClient.setQueryData(getSheetKey(occurrenceId), sheet);
      onChanged(sheet);
    },
    onError: showErrorToast,
    onSettled: () => invalidateGroup(queryClient, groupId),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['AnalyticsView']>} */
export const useAnalytics = (groupId) =>
  useQuery({
    queryKey: [...queryKeys.group(groupId), 'analytics'],
    queryFn: () => apiClient.get(`/groups/${groupId}/analytics`),
  });

export const useAttendanceExport = (groupId) =>
  useCsvExport(`/groups/${groupId}/attendance-export`);
