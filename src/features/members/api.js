import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { invalidateGroup } from '../../api/group-cache';
import { queryKeys } from '../../api/query-keys';
import { showErrorToast } from '../../components/show-error-toast';
import { useCsvExport } from '../groups/useCsvExport';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['MemberListView']>} */
export const useMembers = (groupId) =>
  useQuery({
    queryKey: [...queryKeys.group(groupId), 'members'],
    queryFn: () => apiClient.get(`/groups/${groupId}/members`),
  });

/** Refetches after a refusal too, because its usual cause is a change by another admin. */
function useAdminMutation(groupId, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onError: showErrorToast,
    onSettled: () => invalidateGroup(queryClient, groupId),
  });
}

/** The mutation's variables are `userId` and the `role` of `Schemas['RoleInput']`. */
export const useRoleChange = (groupId) =>
  useAdminMutation(groupId, ({ userId, role }) =>
    apiClient.patch(`/groups/${groupId}/members/${userId}`, { role }),
  );

export const useMemberRemoval = (groupId) =>
  useAdminMutation(groupId, ({ userId, keepInviteCode }) =>
    apiClient.delete(`/groups/${groupId}/members/${userId}`, { params: { keepInviteCode } }),
  );

/** The caller's form shows the error. */
export function useMemberRename(groupId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, displayName }) =>
      apiClient.put(`/groups/${groupId}/members/${userId}/name`, { displayName }),
    onSettled: () => invalidateGroup(queryClient, groupId),
  });
}

export const useMemberMerge = (groupId) =>
  useAdminMutation(groupId, ({ placeholderId, userId }) =>
    apiClient.post(`/groups/${groupId}/members/${placeholderId}/merge`, { userId }),
  );

export const useInviteCodeRegeneration = (groupId) =>
  useAdminMutation(groupId, () => apiClient.post(`/groups/${groupId}/invite-code`));

/** The variable of both mutations is the invitation's id. */
export const useInvitationResend = (groupId) =>
  useAdminMutation(groupId, (id) =>
    apiClient.post(`/groups/${groupId}/email-invitations/${id}/resend`),
  );

export const useInvitationWithdrawal = (groupId) =>
  useAdminMutation(groupId, (id) => apiClient.delete(`/groups/${groupId}/email-invitations/${id}`));

/** The mutation's variable is `userId`, and its result is a `ClaimLinkView`. */
export const useClaimLinkCreation = (groupId) =>
  useAdminMutation(groupId, (userId) =>
    apiClient.post(`/groups/${groupId}/members/${userId}/claim-link`),
  );

export const useMemberExport = (groupId) => useCsvExport(`/groups/${groupId}/member-export`);

export const leaveGroup = (groupId) => apiClient.post(`/groups/${groupId}/leave`);

export const deleteGroup = (groupId) => apiClient.delete(`/groups/${groupId}`);
