import { queryKeys } from '../../api/query-keys';
import { applyChange } from './changes';

/** For each request in flight, the changes published since it started. */
const changeLogs = new Set();

/** Awaits `sendRequest()`, then applies the changes that may have overtaken its response. */
export async function fetchWithChanges(sendRequest) {
  const changeLog = [];
  changeLogs.add(changeLog);
  try {
    const data = await sendRequest();
    return changeLog.reduce(applyChange, data);
  } finally {
    changeLogs.delete(changeLog);
  }
}

/** Applies `change` to every cached copy of its occurrence. */
export function publishChange(queryClient, change) {
  changeLogs.forEach((changeLog) => changeLog.push(change));
  for (const { queryKey, state } of queryClient.getQueryCache().getAll()) {
    const nextData = applyChange(state.data, change);
    if (nextData !== state.data) queryClient.setQueryData(queryKey, nextData);
  }
}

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
