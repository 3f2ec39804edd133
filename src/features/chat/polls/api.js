import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import once from 'lodash/once';

import { apiClient } from '../../../api/client';
import { useIdempotentCreate } from '../../../api/idempotency';
import { showErrorToast } from '../../../components/show-error-toast';
import { getConversationKey, updateConversation, useUserPages } from '../api';
import { applyMessage, applyPollEvent } from '../conversation';

/** @typedef {import('../../../api/schema').components['schemas']} Schemas */

// A request that timed out can still arrive, so the server orders this process's votes by these.
const getClientId = once(() => randomUUID());
let clientSequence = 0;

const getVoteKey = (pollId) => ['vote', pollId];

/** @returns {(body: Schemas['PollInput']) => Promise<void>} */
export function useCreatePoll(groupId) {
  const queryClient = useQueryClient();
  return useIdempotentCreate(async (body, options) => {
    const message = await apiClient.post(`/groups/${groupId}/polls`, body, options);
    updateConversation(queryClient, groupId, (data) => applyMessage(data, message));
  });
}

function usePollMutation(groupId, options) {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    onSuccess: (event) =>
      updateConversation(queryClient, groupId, (data) =>
        applyPollEvent(data, event, event.vote?.userId),
      ),
    onError(error) {
      showErrorToast(error);
      // The request may have succeeded without a response, or the poll may have closed.
      queryClient.invalidateQueries({ queryKey: getConversationKey(groupId) });
    },
  });
}

/** Takes a poll's id. */
export const useClosePoll = (groupId) =>
  usePollMutation(groupId, { mutationFn: (pollId) => apiClient.post(`/polls/${pollId}/close`) });

/** Returns `[pendingIndexes, vote(optionIndexes)]`. The first is undefined between requests. */
export function useVote({ id, groupId }) {
  const { mutate } = usePollMutation(groupId, {
    mutationKey: getVoteKey(id),
    scope: { id: `vote:${id}` },
    mutationFn(optionIndexes) {
      clientSequence += 1;
      const body = { optionIndexes, clientId: getClientId(), clientSequence };
      return apiClient.put(`/polls/${id}/vote`, body);
    },
  });
  const pendingVotes = useMutationState({
    filters: { mutationKey: getVoteKey(id), status: 'pending' },
    select: ({ state }) => state.variables,
  });
  return [pendingVotes.at(-1), mutate];
}

/** An infinite query of `Schemas['ChatUserPageView']`. */
export const useVoters = ({ id, groupId }, optionIndex) =>
  useUserPages(groupId, ['voters', id], `/polls/${id}/voters`, { optionIndex });
