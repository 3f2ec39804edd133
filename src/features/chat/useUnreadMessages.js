import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useIsOffline } from '../../api/connectivity';
import { useSession } from '../../contexts/session';
import { useSocketEvent } from '../../contexts/socket';
import { putReadMarker, updateConversation } from './api';
import { getSyncedSequence, listUnreadMessages } from './conversation';
import { useOpenConversation } from './open-conversation';
import { applyReadEvent } from './unread-counts';

// The socket of a resumed app delivers its buffered events at once, as if they were live.
const MIN_BACKLOG_SIZE = 5;

/** Sends `readSequence` to the server. After a failure, the next `fetchedAt` triggers the retry. */
function useReadMarkerSync(groupId, { readSequence, storedSequence, fetchedAt }) {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { mutate, isPending, isError, submittedAt } = useMutation({
    mutationFn: (sequence) => putReadMarker(groupId, sequence),
    onSuccess(event, lastReadSequence) {
      updateConversation(queryClient, groupId, (data) => ({ ...data, lastReadSequence }));
      applyReadEvent(queryClient, event);
    },
  });

  const isAwaitingRetry = isError && submittedAt >= fetchedAt;
  const shouldSend = readSequence > storedSequence && !isOffline && !isPending && !isAwaitingRetry;
  useEffect(() => {
    if (shouldSend) mutate(readSequence);
  }, [shouldSend, readSequence, mutate]);
}

/**
 * Returns the sequence of the message below the "New messages" line, or null. The line moves to
 * the first unread message whenever the user has missed one: it came with a fetch, while the
 * chat was not open, or as part of a backlog.
 */
function useMarkerSequence(groupId, unreadMessages, isOpen) {
  const [liveMessageIds, setLiveMessageIds] = useState([]);
  const [marker, setMarker] = useState({ sequence: null, lastMissedSequence: 0 });

  useSocketEvent('message', (event) => {
    if (isOpen && event.groupId === groupId) setLiveMessageIds((ids) => [...ids, event.message.id]);
  });

  const isBacklog = unreadMessages.length >= MIN_BACKLOG_SIZE;
  const lastMissedMessage = unreadMessages.findLast(
    ({ id }) => isBacklog || !liveMessageIds.includes(id),
  );
  if (lastMissedMessage && lastMissedMessage.sequence > marker.lastMissedSequence) {
    setMarker({
      sequence: unreadMessages[0].sequence,
      lastMissedSequence: lastMissedMessage.sequence,
    });
  }
  return marker.sequence;
}

/** Tracks what the user has read. `onSeen` takes the sequence of the newest message on screen. */
export function useUnreadMessages(groupId, conversation, fetchedAt) {
  const { user } = useSession();
  const isOpen = useOpenConversation(groupId);
  const [seenSequence, setSeenSequence] = useState(0);
  const readSequence = Math.max(seenSequence, conversation.lastReadSequence);

  // The offline copy holds only the newest page, which may start after the first unread message.
  const isFirstUnreadLoaded = conversation.startSequence <= readSequence + 1;
  const unreadMessages = isFirstUnreadLoaded
    ? listUnreadMessages(conversation, readSequence, user.id)
    : [];
  const markerSequence = useMarkerSequence(groupId, unreadMessages, isOpen);

  // The read marker covers all earlier messages, so it must not pass one that is not loaded.
  const maxSequence = isOpen && isFirstUnreadLoaded ? getSyncedSequence(conversation) : 0;
  const onSeen = useCallback(
    (sequence) => setSeenSequence((current) => Math.max(current, Math.min(sequence, maxSequence))),
    [maxSequence],
  );
  useReadMarkerSync(groupId, {
    readSequence,
    storedSequence: conversation.lastReadSequence,
    fetchedAt,
  });

  return {
    markerSequence,
    firstUnreadId: unreadMessages[0]?.id,
    unreadCount: unreadMessages.length,
    onSeen,
  };
}
