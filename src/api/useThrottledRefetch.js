import { hashKey, useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useCallback, useEffect, useState } from 'react';

const REFETCH_DELAY_MS = 1_500;

/**
 * Returns `scheduleRefetch(filters)`, to be called for each socket event. Events can arrive out of
 * order or in bursts, so the queries that match the latest `filters` of each `queryKey` are
 * refetched only after `REFETCH_DELAY_MS`.
 */
export function useThrottledRefetch() {
  const queryClient = useQueryClient();
  const [refetchByKey] = useState(() => new Map());

  useEffect(() => () => refetchByKey.forEach(({ cancel }) => cancel()), [refetchByKey]);

  return useCallback(
    (filters) => {
      const key = hashKey(filters.queryKey ?? []);
      if (!refetchByKey.has(key)) {
        const refetchQueries = (latestFilters) => queryClient.invalidateQueries(latestFilters);
        refetchByKey.set(key, throttle(refetchQueries, REFETCH_DELAY_MS, { leading: false }));
      }
      refetchByKey.get(key)(filters);
    },
    [queryClient, refetchByKey],
  );
}
