import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { useVersionGapCheck } from '../../api/useVersionGapCheck';
import { useSocketEvent } from '../../contexts/socket';
import { fetchMessagePage, getConversationKey, updateConversation } from './api';
import {
  applyMessage,
  applyNewestPage,
  applyOlderPage,
  applyReactions,
  PAGE_SIZE,
  trimToNewestPage,
} from './conversation';

// Android stores at most 2 MB in the value that holds the whole query cache.
const MAX_PERSISTED_MESSAGE_COUNT = 2 * PAGE_SIZE;

/** Applies the group's chat events, and refetches if a version before one of them stays missing. */
function useConversationEvents(groupId) {
  const queryClient = useQueryClient();
  const scheduleGapCheck = useVersionGapCheck();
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
  useSocketEvent('reaction', (event) =>
    applyEvent(event, event.version, (data) => applyReactions(data, event)),
  );
}

/** Returns the live query of a group's conversation. A refetch also fills any gap. */
export function useConversation(groupId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: getConversationKey(groupId),
    async queryFn({ client, queryKey }) {
      const sinceVersion = client.getQueryData(queryKey)?.version;
      const page = await fetchMessagePage(groupId, { sinceVersion });
      // Read again, because events may have arrived during the request.
      return applyNewestPage(client.getQueryData(queryKey), page);
    },
    meta: { persist: (data) => data.messages.length <= MAX_PERSISTED_MESSAGE_COUNT },
  });

  useConversationEvents(groupId);
  useRefetchWhileVisible(query);
  useEffect(
    () => () => void updateConversation(queryClient, groupId, trimToNewestPage),
    [queryClient, groupId],
  );
  return query;
}

/** Returns the mutation that prepends the page before a `cursor`. */
export function useOlderMessages(groupId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (cursor) => fetchMessagePage(groupId, { cursor }),
    onSuccess: (page, cursor) =>
      updateConversation(queryClient, groupId, (data) => applyOlderPage(data, page, cursor)),
  });
}
