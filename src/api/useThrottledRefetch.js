import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';

const REFETCH_DELAY_MS = 1_500;

/**
 * Returns `scheduleRefetch(filters)`, to be called for each socket event. Events can arrive out of
 * order or in bursts, so the queries that match the latest `filters` are refetched only after
 * `REFETCH_DELAY_MS`.
 */
export function useThrottledRefetch() {
  const queryClient = useQueryClient();
  const scheduleRefetch = useMemo(() => {
    const refetchQueries = (filters) => queryClient.invalidateQueries(filters);
    return throttle(refetchQueries, REFETCH_DELAY_MS, { leading: false });
  }, [queryClient]);

  useEffect(() => scheduleRefetch.cancel, [scheduleRefetch]);
  return scheduleRefetch;
}
