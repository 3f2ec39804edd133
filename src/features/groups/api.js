import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { invalidateGroup } from '../../api/group-cache';
import { useIdempotentCreate } from '../../api/idempotency';
import { queryKeys } from '../../api/query-keys';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useOccurrencePages, useOccurrenceSelector } from '../occurrences/api';
import { groupListShape, groupOccurrencesShape, groupShape } from './query-shapes';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */
/**
 * @template {keyof Schemas} Name
 * @typedef {import('@tanstack/react-query').UseQueryResult<Schemas[Name]>} QueryOf
 */

export const EMOJI_PREVIEW_DELAY_MS = 300;

/** @returns {QueryOf<'GroupListView'>} */
export const useGroups = (options) =>
  useQuery({
    queryKey: queryKeys.groups,
    queryFn: () => apiClient.get('/groups'),
    select: useOccurrenceSelector(groupListShape),
    ...options,
  });

/** @returns {QueryOf<'GroupDetailView'>} */
export const useGroup = (groupId, options) =>
  useQuery({
    queryKey: queryKeys.group(groupId),
    queryFn: () => apiClient.get(`/groups/${encodeURIComponent(groupId)}`),
    select: useOccurrenceSelector(groupShape),
    ...options,
  });

/**
 * An infinite query of `OccurrencePage`.
 * @param {{ period?: 'upcoming' | 'past', cursor?: string }} params `cursor` sets the first page.
 */
export function useGroupOccurrences(groupId, { period = 'upcoming', cursor = null } = {}, options) {
  return useOccurrencePages({
    queryKey: queryKeys.groupOccurrences(groupId, { period, cursor }),
    shape: groupOccurrencesShape,
    path: `/groups/${encodeURIComponent(groupId)}/occurrences`,
    params: { period },
    initialPageParam: cursor,
    ...options,
  });
}

/** @type {(id: string, body: Schemas['GroupEditInput']) => Promise<Schemas['GroupDetailView']>} */
export const updateGroup = (groupId, body) => apiClient.put(`/groups/${groupId}`, body);

/** @type {() => (body: Schemas['GroupInput']) => Promise<Schemas['GroupDetailView']>} */
export const useCreateGroup = () =>
  useIdempotentCreate(
    (body, options) => apiClient.post('/groups', body, options),
    (group, body) => updateGroup(group.id, body),
  );

/** @type {(file: object) => Promise<Schemas['GroupPhotoView']>} */
export function uploadGroupPhoto(file) {
  const formData = new FormData();
  formData.append('file', file);
  return apiClient.post('/group-photos', formData, { timeout: 60_000 });
}

/** Returns the emoji that the server selects for `name`, or undefined while that is unknown. */
export function useDefaultEmoji(name) {
  const params = { name: useDebouncedValue(name.trim(), EMOJI_PREVIEW_DELAY_MS) };
  const hasName = params.name !== '';
  const { data } = useQuery({
    queryKey: ['defaultGroupEmoji', params],
    queryFn: ({ signal }) => apiClient.get('/default-group-emoji', { params, signal }),
    enabled: hasName,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
  return hasName ? data?.emoji : undefined;
}

/** A mutation whose response is a group. It is cached, so that its screen opens with content. */
export function useGroupMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (group) => {
      queryClient.setQueryData(queryKeys.group(group.id), group);
      invalidateGroup(queryClient, group.id);
    },
  });
}

/**
 * The zones that match `query`, or all of them if it is empty. The list uses `includedZone` even
 * if that is a legacy name, such as Asia/Calcutta.
 * @returns {QueryOf<'TimeZoneListView'>}
 */
export function useTimeZones(includedZone, query) {
  const params = { include: includedZone || undefined, query };
  return useQuery({
    queryKey: ['timeZones', params],
    queryFn: ({ signal }) => apiClient.get('/time-zones', { params, signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}
