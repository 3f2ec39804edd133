import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { invalidateAllGroups, invalidateGroup } from '../../api/group-cache';
import { queryKeys } from '../../api/query-keys';
import { userStorage } from '../../api/user-storage';
import { showErrorToast } from '../../components/show-error-toast';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

export const OWN_PERIODS_PATH = '/me/away-periods';

export const getMemberPeriodsPath = (groupId) => `/groups/${groupId}/away-periods`;

/**
 * `userId` selects a placeholder member instead of the user.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['StandingAnswerListView']>}
 */
export const useStandingAnswers = (groupId, userId) =>
  useQuery({
    queryKey: [...queryKeys.group(groupId), 'standingAnswers', { userId }],
    queryFn: () => apiClient.get(`/groups/${groupId}/standing-answers`, { params: { userId } }),
  });

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['MemberAwayPeriodListView']>} */
export const useMemberPeriods = (groupId) =>
  useQuery({
    queryKey: [...queryKeys.group(groupId), 'awayPeriods'],
    queryFn: () => apiClient.get(getMemberPeriodsPath(groupId)),
  });

// The suffix `groupId` lets `userStorage.clearGroup` remove the key.
const getOfferKey = ({ groupId, seriesId }) => `alwaysInOffer:${seriesId}:${groupId}`;

/** Records that the server will make no further offer. A failed write only costs requests. */
const disableOffer = (ids) => userStorage.setItem(getOfferKey(ids), 'disabled').catch(() => {});

/** Takes `groupId`, `seriesId`, `answer` and `userId`. It is pending until the refetch ends. */
export function useStandingAnswerChange() {
  const queryClient = useQueryClient();
  return useMutation({
    // The scope serializes the requests, so that the latest answer is stored last.
    scope: { id: 'standingAnswer' },
    mutationFn: ({ seriesId, answer, userId }) =>
      apiClient.put(`/series/${seriesId}/standing-answer`, { answer }, { params: { userId } }),
    onSuccess: (data, ids) => !ids.userId && disableOffer(ids),
    onError: showErrorToast,
    onSettled: (data, error, { groupId }) => invalidateGroup(queryClient, groupId),
  });
}

/** Resolves with true only once per series, and sends no request after an offer or a choice. */
export async function claimOffer(occurrence) {
  if (await userStorage.getItem(getOfferKey(occurrence))) return false;
  const { isOffered } = await apiClient.post(`/occurrences/${occurrence.id}/standing-answer-offer`);
  if (isOffered) await disableOffer(occurrence);
  return isOffered;
}

/** An away period can change answers in every group, also when its response is lost. */
function useAwayMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: showErrorToast,
    onSettled: () => invalidateAllGroups(queryClient),
    ...options,
  });
}

/** The server stores an identical period once, so a retry is safe. The form shows the error. */
export const usePeriodCreation = (periodsPath) =>
  useAwayMutation((body) => apiClient.post(periodsPath, body), { onError: undefined });

export const usePeriodDeletion = (periodsPath) =>
  useAwayMutation((periodId) => apiClient.delete(`${periodsPath}/${periodId}`));

export const useOutAnswers = (periodsPath) =>
  useAwayMutation((periodId) => apiClient.post(`${periodsPath}/${periodId}/out-answers`));

/** The mutation's variable is `isAway`. */
export const useOccurrenceAway = (occurrenceId) =>
  useAwayMutation((isAway) => {
    const path = `/occurrences/${occurrenceId}/away`;
    return isAway ? apiClient.put(path) : apiClient.delete(path);
  });
