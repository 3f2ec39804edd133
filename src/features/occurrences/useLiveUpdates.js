import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { dropGroup } from '../../api/group-cache';
import { useSession } from '../../contexts/session';
import { useSocketEvent } from '../../contexts/socket';
import { publishChange } from './cache';
import { createChangeFromEvent, hasVersionGap } from './changes';
import { collectOccurrences } from './map-occurrences';
import { useThrottledGroupRefetch } from './useThrottledGroupRefetch';

const GAP_TIMEOUT_MS = 1_500;

/** Returns a function that has queries refetched, once, if their version gaps stay open. */
function useGapCheck(queryClient) {
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return function scheduleGapCheck() {
    timerRef.current ??= setTimeout(() => {
      timerRef.current = null;
      queryClient.invalidateQueries({ predicate: ({ state }) => hasVersionGap(state.data) });
    }, GAP_TIMEOUT_MS);
  };
}

/** Whether the event opens or closes its occurrence, which changes the lists that contain it. */
function changesAvailability(queryClient, { occurrenceId, isAcceptingRsvps }) {
  const cachedData = queryClient.getQueriesData({}).map(([, data]) => data);
  const wasAcceptingRsvps = collectOccurrences(cachedData).some(
    ({ id, canRsvp }) => id === occurrenceId && canRsvp,
  );
  return !(wasAcceptingRsvps && isAcceptingRsvps);
}

/** Keeps cached groups and occurrences current with the server's socket events. */
export function useLiveUpdates() {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const scheduleGapCheck = useGapCheck(queryClient);
  const refetchGroup = useThrottledGroupRefetch();

  function applyEvent(event) {
    publishChange(queryClient, createChangeFromEvent(event, user.id));
    scheduleGapCheck();
  }

  useSocketEvent('rsvp.changed', applyEvent);
  useSocketEvent('occurrence.status', (event) => {
    const shouldRefetch = changesAvailability(queryClient, event);
    applyEvent(event);
    if (shouldRefetch) refetchGroup(event.groupId);
  });
  useSocketEvent('group.changed', ({ groupId }) => refetchGroup(groupId));
  useSocketEvent('membership.ended', ({ groupId }) => dropGroup(queryClient, groupId));
}
