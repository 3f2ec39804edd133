import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';

const GAP_TIMEOUT_MS = 1_500;

/**
 * Returns `scheduleGapCheck(filters)`, to be called for each versioned socket event. Events can
 * arrive out of order, so the queries that match the latest `filters` are refetched only after
 * `GAP_TIMEOUT_MS`.
 */
export function useVersionGapCheck() {
  const queryClient = useQueryClient();
  const scheduleGapCheck = useMemo(() => {
    const refetchQueries = (filters) => queryClient.invalidateQueries(filters);
    return throttle(refetchQueries, GAP_TIMEOUT_MS, { leading: false });
  }, [queryClient]);

  useEffect(() => scheduleGapCheck.cancel, [scheduleGapCheck]);
  return scheduleGapCheck;
}
