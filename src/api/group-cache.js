import { queryKeys } from './query-keys';

const createOccurrenceFilter = (groupId) => ({
  queryKey: queryKeys.occurrences,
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

/** Discards the data of a group that the user is no longer in. Its open screens get a 404. */
export const dropGroup = (queryClient, groupId) =>
  Promise.all([
    queryClient.resetQueries({ queryKey: queryKeys.group(groupId) }),
    queryClient.resetQueries(createOccurrenceFilter(groupId)),
    invalidateOverviews(queryClient),
  ]);
