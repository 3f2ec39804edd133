import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import clamp from 'lodash/clamp';
import { useEffect, useRef } from 'react';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { useThrottledRefetch } from '../../api/useThrottledRefetch';
import { useSession } from '../../contexts/session';
import { useSocketEvent } from '../../contexts/socket';
import { fetchMessagePage, getConversationKey, updateConversation } from './api';
import {
  applyMessage,
  applyNewestPage,
  applyOlderPage,
  applyPollEvent,
  applyReactions,
  getStartSequence,
  PAGE_SIZE,
  trimToNewestPage,
} from './conversation';

// The server's maximum for `limit`.
const MAX_PAGE_SIZE = 500;

/** Fetches the messages before `cursor` down to at least `sequence`, and returns them as one page. */
async function fetchOlderMessages(groupId, cursor, sequence) {
  const items = [];
  let nextCursor = cursor;
  while (nextCursor > sequence) {
    const limit = clamp(nextCursor - sequence, PAGE_SIZE, MAX_PAGE_SIZE);
    const page = await fetchMessagePage(groupId, { cursor: nextCursor, limit });
    items.push(...page.items);
    nextCursor = getStartSequence(page);
  }
  return { items, nextCursor };
}

/** The result includes the first unread message, however old it is. */
async function fetchConversation(groupId, getCachedConversation) {
  const page = await fetchMessagePage(groupId, { sinceVersion: getCachedConversation()?.version });
  const cursor = applyNewestPage(getCachedConversation(), page).startSequence;
  const olderPage = await fetchOlderMessages(groupId, cursor, page.lastReadSequence + 1);
  // The cache is read again, because events may have changed it during the requests.
  return applyOlderPage(applyNewestPage(getCachedConversation(), page), olderPage, cursor);
}

/** Applies the group's chat events, and refetches if a version before one of them stays missing. */
function useConversationEvents(groupId) {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const scheduleGapCheck = useThrottledRefetch();
  const expectedVersionRef = useRef(0);

  function applyEvent(event, version, update) {
    if (event.groupId !== groupId) return;
    updateConversation(queryClient, groupId, update);

    expectedVersionRef.current = Math.max(expectedVersionRef.current, version);
    scheduleGapCheck({
      queryKey: getConversationKey(groupId),
      predicate: ({ state }) => (state.data?.version ?? 0) < expectedVersionRef.current,
    });
  }

  useSocketEvent('message', (event) =>
    applyEvent(event, event.message.version, (data) => applyMessage(data, event.message)),
  );
  useSocketEvent('poll', (event) =>
    applyEvent(event, event.version, (data) => applyPollEvent(data, event, user.id)),
  );
  useSocketEvent('reaction', (event) =>
    applyEvent(event, event.version, (data) => applyReactions(data, event)),
  );
}

/** Returns the live query of a group's conversation. A refetch also fills any gap. */
export function useConversation(groupId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getConversationKey(groupId),
    queryFn: ({ client, queryKey }) =>
      fetchConversation(groupId, () => client.getQueryData(queryKey)),
    meta: { selectPersistedData: trimToNewestPage },
  });

  useConversationEvents(groupId);
  useRefetchWhileVisible(query);
  useEffect(
    () => () => void updateConversation(queryClient, groupId, trimToNewestPage),
    [queryClient, groupId],
  );
  return query;
}

/** Returns the mutation that takes a message's sequence, and loads the history back to it. */
export function useOlderMessages(groupId) {
  const queryClient = useQueryClient();
  return useMutation({
    // Each run starts from the cursor that the previous one left.
    scope: { id: `olderMessages:${groupId}` },
    async mutationFn(sequence) {
      const cursor = queryClient.getQueryData(getConversationKey(groupId)).startSequence;
      const page = await fetchOlderMessages(groupId, cursor, sequence);
      updateConversation(queryClient, groupId, (data) => applyOlderPage(data, page, cursor));
    },
  });
}
