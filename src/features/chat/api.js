import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { buildIdempotentOptions } from '../../api/idempotency';
import { invalidateAllGroups } from '../../api/group-cache';
import { queryKeys } from '../../api/query-keys';
import { showErrorToast } from '../../components/show-error-toast';
import { useSession } from '../../contexts/session';
import { applyMessage, applyReactions, setOwnReaction } from './conversation';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;
const BLOCKS_KEY = ['blocks'];

export const getConversationKey = (groupId) => [...queryKeys.group(groupId), 'conversation'];
const getReportsKey = (groupId) => [...queryKeys.group(groupId), 'reports'];

/** Replaces the cached conversation, if there is one, by `update(conversation)`. */
export const updateConversation = (queryClient, groupId, update) =>
  queryClient.setQueryData(getConversationKey(groupId), (data) => data && update(data));

/** @returns {Promise<Schemas['MessagePageView']>} */
export const fetchMessagePage = (groupId, params) =>
  apiClient.get(`/groups/${groupId}/messages`, { params });

/**
 * @param {Schemas['MessageInput']} body
 * @returns {Promise<Schemas['MessageView']>}
 */
export const postMessage = (groupId, body) => apiClient.post(`/groups/${groupId}/messages`, body);

/**
 * @param {Schemas['AnnouncementInput']} body
 * @returns {Promise<Schemas['MessageView']>}
 */
export const postAnnouncement = (groupId, body) =>
  apiClient.post(`/groups/${groupId}/announcements`, body);

/**
 * `onProgress` receives the fraction sent.
 * @returns {Promise<Schemas['PhotoView']>}
 */
export function uploadPhoto(groupId, file, { idempotencyKey, onProgress }) {
  const form = new FormData();
  form.append('file', file);
  return apiClient.post(`/groups/${groupId}/photos`, form, {
    ...buildIdempotentOptions(idempotencyKey),
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}

/** @returns {Promise<Schemas['ReadEvent']>} */
export const putReadMarker = (groupId, sequence) =>
  apiClient.put(`/groups/${groupId}/read-marker`, { sequence });

/**
 * Takes a `Schemas['ReactionInput']` with a `messageId`. Updates the cache optimistically, and rolls
 * back on an error.
 */
export function useSetReaction(groupId) {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const update = (transform) => updateConversation(queryClient, groupId, transform);

  return useMutation({
    scope: { id: `reactions:${groupId}` },
    mutationFn: ({ messageId, ...body }) => apiClient.put(`/messages/${messageId}/reactions`, body),
    onMutate: (change) => update((data) => setOwnReaction(data, user.id, change)),
    onSuccess: (event) => update((data) => applyReactions(data, event)),
    onError(error, change) {
      update((data) =>
        setOwnReaction(data, user.id, { ...change, isSelected: !change.isSelected }),
      );
      showErrorToast(error);
    },
  });
}

/** Refetches the reports, and their count in the group and in the group list. */
const refreshReports = (queryClient, groupId) =>
  Promise.all(
    [getReportsKey(groupId), queryKeys.group(groupId), queryKeys.groups].map((queryKey) =>
      queryClient.invalidateQueries({ queryKey, exact: true }),
    ),
  );

/** Takes a message id; the data is a `Schemas['MessageView']`. */
export function useDeleteMessage(groupId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId) => apiClient.delete(`/messages/${messageId}`),
    onSuccess(message) {
      updateConversation(queryClient, groupId, (data) => applyMessage(data, message));
      return refreshReports(queryClient, groupId);
    },
    onError: showErrorToast,
  });
}

export const useReportMessage = () =>
  useMutation({
    mutationFn: (messageId) => apiClient.post(`/messages/${messageId}/reports`),
    onError: showErrorToast,
  });

export function useDismissReports(groupId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (messageId) => apiClient.delete(`/messages/${messageId}/reports`),
    onSuccess: () => refreshReports(queryClient, groupId),
    onError: showErrorToast,
  });
}

/** The data is a `Schemas['ReportListView']`. */
export const useReports = (groupId) =>
  useQuery({
    queryKey: getReportsKey(groupId),
    queryFn: () => apiClient.get(`/groups/${groupId}/reports`),
    meta: { persist: false },
  });

/** The data is a `Schemas['ReactorListView']`. A new `version` of the message refetches it. */
export const useReactors = ({ groupId, id, version }) =>
  useQuery({
    queryKey: [...queryKeys.group(groupId), 'reactors', id, version],
    queryFn: () => apiClient.get(`/messages/${id}/reactions`),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

export const getUserPagesKey = (groupId, listKey) => [...queryKeys.group(groupId), ...listKey];

/** An infinite query of a list of users that can be as long as the group. */
export const useUserPages = (groupId, listKey, path, params) =>
  useInfiniteQuery({
    queryKey: [...getUserPagesKey(groupId, listKey), params],
    queryFn: ({ pageParam: cursor }) => apiClient.get(path, { params: { ...params, cursor } }),
    initialPageParam: '0',
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: false },
  });

/** The data is a `Schemas['BlockListView']`. */
export const useBlockedUsers = () =>
  useQuery({ queryKey: BLOCKS_KEY, queryFn: () => apiClient.get('/me/blocks') });

/** Takes `{ userId, isBlocked }`; the data is a `Schemas['BlockListView']`. */
export function useSetBlocked() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, isBlocked }) =>
      apiClient.request({ method: isBlocked ? 'put' : 'delete', url: `/me/blocks/${userId}` }),
    onSuccess(blockList) {
      queryClient.setQueryData(BLOCKS_KEY, blockList);
      // A block changes the messages and the unread count of every group.
      invalidateAllGroups(queryClient);
    },
    onError: showErrorToast,
  });
}

/** The data is a `Schemas['GifListView']`. */
export const useGifSearch = (query) =>
  useQuery({
    queryKey: ['gifs', query],
    queryFn: ({ signal }) => apiClient.get('/gifs', { params: { query }, signal }),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
