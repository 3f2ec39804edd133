import { useState } from 'react';

/**
 * Returns `query.error`, also during a refetch. A query without data resets its `error` for each
 * fetch, so a periodic refetch would otherwise replace an error state with a skeleton.
 */
export function useLatestError({ error, isPending, errorUpdateCount }) {
  const [latestError, setLatestError] = useState(error);
  if (error && error !== latestError) setLatestError(error);
  return isPending && errorUpdateCount > 0 ? latestError : error;
}
