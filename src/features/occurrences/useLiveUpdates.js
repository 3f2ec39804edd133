import { useQueryClient } from '@tanstack/react-query';
import throttle from 'lodash/throttle';
import { useEffect, useState } from 'react';

import { dropGroup, invalidateGroup } from '../../api/group-cache';
import { useThrottledRefetch } from '../../api/useThrottledRefetch';
import { useSocketEvent } from '../../contexts/socket';
import { useOccurrenceCache } from './cache';
import { createChangeFromEvent } from './change-log';

const REFETCH_THROTTLE_MS = 1_000;

/** Returns `refetchGroup(groupId)`, which is throttled for each group. */
function useThrottledGroupRefetch() {
  const queryClient = useQueryClient();
  const [refetchByGroupId] = useState(() => new Map());

  useEffect(() => () => refetchByGroupId.forEach(({ cancel }) => cancel()), [refetchByGroupId]);

  return function refetchGroup(groupId) {
    if (!refetchByGroupId.has(groupId)) {
      refetchByGroupId.set(groupId, throttle(invalidateGroup, REFETCH_THROTTLE_MS));
    }
    refetchByGroupId.get(groupId)(queryClient, groupId);
  };
}

/** Keeps cached groups and occurrences current with the server's socket events. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const cache = useOccurrenceCache();
  const scheduleGapCheck = useThrottledRefetch();
  const refetchGroup = useThrottledGroupRefetch();

  useEffect(() => cache.start(), [cache]);

  function applyEvent({ earlierEvents = [], ...event }) {
    cache.publishChange(...[...earlierEvents, event].map(createChangeFromEvent));
    scheduleGapCheck({ predicate: cache.needsRefetch });
  }

  useSocketEvent('rsvp.changed', applyEvent);
  useSocketEvent('occurrence.status', (event) => {
    const wasAcceptingRsvps = cache
      .findCopies(event.occurrenceId)
      .some(({ occurrence }) => occurrence.canRsvp);
    applyEvent(event);
    // An occurrence that opens or closes enters or leaves lists.
    if (!wasAcceptingRsvps || !event.isAcceptingRsvps) refetchGroup(event.groupId);
  });
  useSocketEvent('group.changed', ({ groupId }) => refetchGroup(groupId));
  useSocketEvent('membership.ended', ({ groupId }) => dropGroup(queryClient, groupId));
}
