import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useIsOffline } from '../../api/connectivity';
import { putReadMarker, updateConversation } from './api';
import { getLastSequence } from './conversation';
import { useOpenConversation } from './open-conversation';
import { applyReadEvent } from './unread-counts';

/**
 * Marks messages as read while the chat is open. Returns `{ afterSequence, lastSequence }`, the
 * range that was unread on opening, or null until the server has been asked.
 */
export function useReadMarker(groupId, { data: conversation, isFetchedAfterMount, dataUpdatedAt }) {
  const queryClient = useQueryClient();
  const isOpen = useOpenConversation(groupId);
  const isOffline = useIsOffline();
  const [unreadRange, setUnreadRange] = useState(null);
  const lastSequence = conversation ? getLastSequence(conversation) : 0;

  if (unreadRange === null && conversation && isFetchedAfterMount) {
    setUnreadRange({ afterSequence: conversation.lastReadSequence, lastSequence });
  }

  const { mutate, isPending, isError, submittedAt } = useMutation({
    mutationFn: (sequence) => putReadMarker(groupId, sequence),
    onSuccess(event, lastReadSequence) {
      updateConversation(queryClient, groupId, (data) => ({ ...data, lastReadSequence }));
      applyReadEvent(queryClient, event);
    },
  });

  const hasUnread = unreadRange !== null && lastSequence > conversation?.lastReadSequence;
  // After a failure the next change or refetch of the conversation triggers the retry.
  const isAwaitingRetry = isError && submittedAt >= dataUpdatedAt;
  const shouldSend = hasUnread && isOpen && !isOffline && !isPending && !isAwaitingRetry;
  useEffect(() => {
    if (shouldSend) mutate(lastSequence);
  }, [shouldSend, lastSequence, mutate]);

  return unreadRange;
}
