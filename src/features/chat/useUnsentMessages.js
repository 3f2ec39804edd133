/**
 * Messages that the server has not confirmed: `{ clientId, text, replyTo, image, gif, createdAt }`,
 * with `progress` and then `photoId` for an image, `isAnnouncement` for an announcement, and
 * `errorMessage` after a failure. They are in the query cache, so that sending continues after the
 * chat unmounts, and in storage for a restart.
 */
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';

import { getErrorMessage } from '../../api/errors';
import { userStorage } from '../../api/user-storage';
import { showToast } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { i18n } from '../../i18n';
import { postAnnouncement, postMessage, updateConversation, uploadPhoto } from './api';
import { applyMessage } from './conversation';
import { isConversationOpen } from './open-conversation';

const NO_MESSAGES = [];

const getStorageKey = (groupId) => `unsentMessages:${groupId}`;

async function loadUnsentMessages(groupId) {
  const messages = JSON.parse((await userStorage.getItem(getStorageKey(groupId))) ?? '[]');
  return messages.map((message) => ({ errorMessage: i18n.t('chat:interrupted'), ...message }));
}

function createUnsentStore(queryClient, groupId) {
  const storageKey = getStorageKey(groupId);

  /** Returns false, and stores nothing, if a sign-out has removed the list from the cache. */
  function updateList(update) {
    const messages = queryClient.setQueryData([storageKey], (list) => list && update(list));
    if (messages) userStorage.setItem(storageKey, JSON.stringify(messages));
    return messages !== undefined;
  }

  return {
    add: (message) => updateList((list) => [...list, message]),
    remove: (clientId) => updateList((list) => list.filter((item) => item.clientId !== clientId)),
    update: (clientId, changes) =>
      updateList((list) =>
        list.map((item) => (item.clientId === clientId ? { ...item, ...changes } : item)),
      ),
  };
}

async function deliverMessage(groupId, store, message) {
  const { clientId, text, replyTo, image, gif, photoId, isAnnouncement } = message;
  const content = { clientId, text, replyToId: replyTo?.id };
  if (isAnnouncement) return postAnnouncement(groupId, content);

  const body = { ...content, gifId: gif?.id, photoId };
  if (image && !photoId) {
    const onProgress = (progress) => store.update(clientId, { progress });
    const photo = await uploadPhoto(groupId, image.file, { idempotencyKey: clientId, onProgress });
    body.photoId = photo.id;
    store.update(clientId, { photoId: body.photoId, progress: 1 });
  }
  return postMessage(groupId, body);
}

const useUnsentQuery = (groupId) =>
  useQuery({
    queryKey: [getStorageKey(groupId)],
    queryFn: () => loadUnsentMessages(groupId),
    staleTime: 'static',
    meta: { persist: false },
  });

export const useFailedMessageCount = (groupId) =>
  (useUnsentQuery(groupId).data ?? NO_MESSAGES).filter(({ errorMessage }) => errorMessage).length;

/** `confirmedMessages` are those of the conversation. */
export function useUnsentMessages({ id: groupId, name: groupName }, confirmedMessages) {
  const queryClient = useQueryClient();
  const { user } = useSession();
  const store = useMemo(() => createUnsentStore(queryClient, groupId), [queryClient, groupId]);
  const { data: unsentMessages = NO_MESSAGES, isSuccess: isReady } = useUnsentQuery(groupId);

  const { mutate } = useMutation({
    // One scope sends its messages one at a time, in order.
    scope: { id: getStorageKey(groupId) },
    mutationFn: (message) => deliverMessage(groupId, store, message),
    onSuccess(message) {
      updateConversation(queryClient, groupId, (data) => applyMessage(data, message));
      store.remove(message.clientId);
    },
    onError(error, { clientId }) {
      const isStored = store.update(clientId, {
        errorMessage: error.status === null ? i18n.t('chat:noConnection') : getErrorMessage(error),
        ...(error.code === 'photo_expired' && { photoId: undefined }),
      });
      if (isStored && !isConversationOpen(groupId)) {
        showToast(i18n.t('chat:failure.toast', { groupName }), { tone: 'error' });
      }
    },
  });

  // After a lost response, the message is in both lists until it is removed here.
  useEffect(() => {
    for (const { clientId } of unsentMessages) {
      const isConfirmed = confirmedMessages.some(
        (message) => message.clientId === clientId && message.sender?.id === user.id,
      );
      if (isConfirmed) store.remove(clientId);
    }
  }, [unsentMessages, confirmedMessages, user.id, store]);

  const actions = useMemo(
    () => ({
      sendMessage(content) {
        const message = { ...content, clientId: randomUUID(), createdAt: new Date().toISOString() };
        store.add(message);
        mutate(message);
      },
      retryMessage(message) {
        store.update(message.clientId, { errorMessage: undefined, progress: 0 });
        mutate(message);
      },
      discardMessage: (message) => store.remove(message.clientId),
    }),
    [store, mutate],
  );
  return { unsentMessages, isReady, ...actions };
}
