import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';

import { invalidateAllGroups, invalidateGroup } from '../../api/group-cache';
import { useSyncEffect } from '../../api/useSyncEffect';
import { useSession } from '../../contexts/session';
import { useOccurrenceCache } from './cache';
import { createChangeFromResponse } from './change-log';

export const RsvpQueueContext = createContext(null);

/** @returns {import('./rsvp-queue').RsvpQueue} */
export const useRsvpQueue = () => useContext(RsvpQueueContext);

/** Returns the signed-in user's queue entries. */
export function usePendingEntries() {
  const queue = useRsvpQueue();
  const userId = useSession().user.id;
  const { entries } = useSyncExternalStore(queue.subscribe, queue.getState);
  return useMemo(() => entries.filter((entry) => entry.userId === userId), [entries, userId]);
}

/** Sends the signed-in user's queued RSVPs, and applies the results to the cache. */
export function useRsvpQueueSync() {
  const queue = useRsvpQueue();
  const queryClient = useQueryClient();
  const cache = useOccurrenceCache();
  const { user } = useSession();

  useEffect(() => {
    queue.startSession(user.id);
    return () => queue.stopSession();
  }, [queue, user.id]);

  useEffect(
    () =>
      queue.subscribeToResults(({ userId, push }, { response, error }) => {
        if (userId !== user.id || error?.isTransient) return;
        if (push) {
          invalidateGroup(queryClient, push.groupId);
        } else if (response) {
          cache.publishChange(createChangeFromResponse(response, user));
        } else {
          // A refusal means that the screen offered an answer from outdated data.
          invalidateAllGroups(queryClient);
        }
      }),
    [cache, queryClient, queue, user],
  );

  useSyncEffect(queue.flush);
}

/** Replaces `useRsvpQueueSync` while signed out: an answer on a notification needs no session. */
export function SignedOutRsvpQueueSync() {
  useSyncEffect(useRsvpQueue().flush);
  return null;
}
