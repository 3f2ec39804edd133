import { useCallback, useEffect, useState } from 'react';

import { userStorage } from '../../api/user-storage';

export const EMPTY_DRAFT = { text: '', replyTo: null, image: null };

/** Returns `[draft, updateDraft(changes)]`. Every change is stored, and survives a restart. */
export function useDraft(groupId) {
  const storageKey = `chatDraft:${groupId}`;
  // Null until the stored draft is read or the user starts a new one.
  const [draft, setDraft] = useState(null);

  useEffect(() => {
    userStorage.getItem(storageKey).then((json) => {
      if (json) setDraft((current) => current ?? JSON.parse(json));
    });
  }, [storageKey]);

  useEffect(() => {
    if (draft) userStorage.setItem(storageKey, JSON.stringify(draft));
  }, [storageKey, draft]);

  const updateDraft = useCallback(
    (changes) => setDraft((current) => ({ ...EMPTY_DRAFT, ...current, ...changes })),
    [],
  );
  return [draft ?? EMPTY_DRAFT, updateDraft];
}
