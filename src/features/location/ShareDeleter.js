import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from '../../api/connectivity';
import { useSession } from '../../contexts/session';
import { applyOwnShareChange, stopShare } from './api';

const RETRY_INTERVAL_MS = 10_000;

/** Repeats the deletion of the user's share until it succeeds or fails permanently. */
export function ShareDeleter({ occurrenceId, groupId, onDeleted }) {
  const queryClient = useQueryClient();
  const userId = useSession().user.id;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) return undefined;
    const timer = setInterval(deleteShare, RETRY_INTERVAL_MS);
    deleteShare();

    async function deleteShare() {
      try {
        await stopShare(occurrenceId);
      } catch (error) {
        if (error.isTransient) return;
      }
      const occurrence = { id: occurrenceId, groupId };
      await applyOwnShareChange(queryClient, occurrence, { removedUserIds: [userId] });
      onDeleted(occurrenceId);
    }

    return () => clearInterval(timer);
  }, [queryClient, isOffline, occurrenceId, groupId, userId, onDeleted]);

  return null;
}
