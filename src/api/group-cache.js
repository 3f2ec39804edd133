import { hashKey } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { getPageItems } from './paging';
import { queryKeys } from './query-keys';
import { userStorage } from './user-storage';

const createOccurrenceFilter = (groupId) => ({
  queryKey: queryKeys.everyOccurrence,
  predicate: ({ state }) => state.data?.groupId === groupId,
});

const invalidateOverviews = (queryClient) =>
  Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.groups }),
    queryClient.invalidateQueries({ queryKey: queryKeys.agenda }),
  ]);

/** Refetches everything that shows the group or its occurrences. */
export const invalidateGroup = (queryClient, groupId) =>
  Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.group(groupId) }),
    queryClient.invalidateQueries(createOccurrenceFilter(groupId)),
    invalidateOverviews(queryClient),
  ]);

/** Refetches what `invalidateGroup` does, for every group. */
export const invalidateAllGroups = (queryClient) =>
  Promise.all([
    queryClient.invalidateQueries({ queryKey: queryKeys.everyGroup }),
    queryClient.invalidateQueries({ queryKey: queryKeys.everyOccurrence }),
    invalidateOverviews(queryClient),
  ]);

/** Returns the ids of the groups whose data a query holds, unless it is the group list. */
function listGroupIds({ queryKey: [name, id], state: { data } }) {
  if (data === undefined) return [];
  if (name === 'group') return [id];
  const items = name === 'agenda' ? getPageItems(data) : [data];
  return items.map((item) => item?.groupId).filter(Boolean);
}

const eraseGroupData = (queryClient, groupId, filters) =>
  Promise.allSettled([
    queryClient.resetQueries({
      ...filters,
      predicate: (query) => listGroupIds(query).includes(groupId),
    }),
    userStorage.clearGroup(groupId),
    // expo-image cannot evict single pictures.
    Image.clearDiskCache(),
  ]);

/** Discards the data of a group that the user is no longer in. Its open screens get a 404. */
export const dropGroup = (queryClient, groupId) =>
  Promise.all([eraseGroupData(queryClient, groupId), invalidateGroup(queryClient, groupId)]);

/** An open screen refetches by itself, so only inactive queries are checked. */
function dropUnlistedGroups(queryClient, groupList) {
  const filters = { type: 'inactive' };
  const groupIds = new Set(queryClient.getQueryCache().findAll(filters).flatMap(listGroupIds));
  groupList.items.forEach(({ id }) => groupIds.delete(id));
  groupIds.forEach((groupId) => eraseGroupData(queryClient, groupId, filters));
}

/**
 * Discards the groups that a fetched group list lacks, since `membership.ended` does not reach an
 * app that is closed or offline. Returns the unsubscribe function.
 */
export const subscribeToGroupList = (queryClient) =>
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    const isFetched = action?.type === 'success' && !action.manual;
    if (isFetched && query.queryHash === hashKey(queryKeys.groups)) {
      dropUnlistedGroups(queryClient, query.state.data);
    }
  });
