import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

/** @type {(body: Schemas['JoinInput']) => Promise<Schemas['GroupDetailView']>} */
export const joinGroup = (body) => apiClient.post('/groups/join', body);

/** Returns the code of an invitation link in `text`, or else `text`. */
export const extractInviteCode = (text) => text.match(/\/join\/([a-z\d-]+)/i)?.[1] ?? text;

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
