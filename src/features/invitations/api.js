import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { queryKeys } from '../../api/query-keys';
import { showErrorToast } from '../../components/show-error-toast';
import { getDeviceLocale } from '../../lib/device-locale';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @type {(body: Schemas['JoinInput']) => Promise<Schemas['GroupDetailView']>} */
export const joinGroup = (body) => apiClient.post('/groups/join', body);

/** @type {(groupId: string) => Promise<Schemas['GroupDetailView']>} */
export const acceptReceivedInvitation = (groupId) =>
  apiClient.post(`/me/invitations/${groupId}/accept`);

/** The mutation's variable is `groupId`. */
export function useInvitationDecline() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (groupId) => apiClient.delete(`/me/invitations/${groupId}`),
    onError: showErrorToast,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.groups }),
  });
}

/** Returns the code of an invitation link in `text`, if there is one. */
export const findInviteCode = (text) => text.match(/\/join\/([a-z\d-]+)/i)?.[1];

/** Returns the code of an invitation link in `text`, or else `text`. */
export const extractInviteCode = (text) => findInviteCode(text) ?? text;

export const isUnknownCode = (error) => error?.code === 'unknown_invite_code';

/**
 * Not cached, because the code may be replaced and the user may have joined or left.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['InvitationView']>}
 */
export function useInvitation(inviteCode) {
  return useQuery({
    queryKey: ['invitation', inviteCode],
    queryFn: () => apiClient.get(`/invitations/${encodeURIComponent(inviteCode)}`),
    // Each request with an unknown code counts toward the user's limit of wrong codes.
    enabled: (query) => !isUnknownCode(query.state.error),
    gcTime: 0,
    meta: { persist: false },
  });
}

/**
 * Needs no session. An unknown code has the status 404.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['InvitationCardView']>}
 */
export function useInvitationCard(inviteCode) {
  return useQuery({
    queryKey: ['invitationCard', inviteCode],
    queryFn: () =>
      apiClient.get(`/invitations/${encodeURIComponent(inviteCode)}/card`, {
        params: getDeviceLocale(),
      }),
    // Each request with an unknown code counts toward the network's limit of wrong codes.
    enabled: (query) => query.state.error?.status !== 404,
    gcTime: 0,
    meta: { persist: false },
  });
}
