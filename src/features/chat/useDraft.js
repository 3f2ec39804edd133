import isEqual from 'lodash/isEqual';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { userStorage } from '../../api/user-storage';
import { eraseDeletedQuote, findMessage } from './conversation';
import { useOlderMessages } from './useConversation';

export const EMPTY_DRAFT = { text: '', replyTo: null, image: null, isAnnouncement: false };

/** Returns `[draft, updateDraft(changes)]`. Every change is stored, and survives a restart. */
export function useDraft(groupId) {
  const storageKey = `chatDraft:${groupId}`;
  // Null until the storage has been read. `changes` made before that must not replace it.
  const [storedDraft, setStoredDraft] = useState(null);
  const [changes, setChanges] = useState(null);
  const draft = useMemo(
    () => ({ ...EMPTY_DRAFT, ...storedDraft, ...changes }),
    [storedDraft, changes],
  );

  useEffect(() => {
    userStorage.getItem(storageKey).then((json) => setStoredDraft(JSON.parse(json ?? '{}')));
  }, [storageKey]);

  useEffect(() => {
    if (storedDraft && changes) userStorage.setItem(storageKey, JSON.stringify(draft));
  }, [storageKey, storedDraft, changes, draft]);

  const updateDraft = useCallback(
    (fields) => setChanges((current) => ({ ...current, ...fields })),
    [],
  );
  return [draft, updateDraft];
}

/** Loads the original of a draft's `quote`, and erases the stored quote once that is deleted. */
export function useDraftQuoteSync(groupId, conversation, quote, updateDraft) {
  const { mutate: loadOlderMessages } = useOlderMessages(groupId);
  const sequence = quote?.sequence;
  const original = findMessage(conversation, quote?.id);

  useEffect(() => {
    if (sequence) loadOlderMessages(sequence);
  }, [sequence, loadOlderMessages]);

  useEffect(() => {
    const replyTo = eraseDeletedQuote(quote, original);
    if (!isEqual(replyTo, quote)) updateDraft({ replyTo });
  }, [quote, original, updateDraft]);
}
