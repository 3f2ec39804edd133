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
