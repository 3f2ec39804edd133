import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { invalidateGroup } from '../../api/group-cache';

const THROTTLE_INTERVAL_MS = 1_000;

/**
 * Returns `refetchGroup(groupId)`. The first call acts at once; all further calls for that group
 * within the interval become one refetch at its end.
 */
export function useThrottledGroupRefetch() {
  const queryClient = useQueryClient();
  const [timerByGroupId] = useState(() => new Map());
  const [deferredGroupIds] = useState(() => new Set());

  useEffect(() => () => timerByGroupId.forEach((timer) => clearTimeout(timer)), [timerByGroupId]);

  return function refetchGroup(groupId) {
    if (timerByGroupId.has(groupId)) {
      deferredGroupIds.add(groupId);
      return;
    }
    invalidateGroup(queryClient, groupId);
    const timer = setTimeout(() => {
      timerByGroupId.delete(groupId);
      if (deferredGroupIds.delete(groupId)) refetchGroup(groupId);
    }, THROTTLE_INTERVAL_MS);
    timerByGroupId.set(groupId, timer);
  };
}
