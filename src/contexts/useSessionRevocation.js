import { useCallback, useEffect, useState } from 'react';

import { apiClient } from '../api/client';
import { useIsOffline } from '../api/connectivity';
import { useAdapters } from './adapters';

const PENDING_TOKENS_KEY = 'pendingRevocationTokens';
const RETRY_INTERVAL_MS = 30_000;

const loadPendingTokens = async (secureStore) =>
  JSON.parse((await secureStore.getItem(PENDING_TOKENS_KEY)) ?? '[]');

async function updatePendingTokens(secureStore, update) {
  const tokens = update(await loadPendingTokens(secureStore));
  await secureStore.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
}

/** Rejects while a session may remain. A 401 means that it has already ended. */
async function revokePendingTokens(secureStore) {
  for (const token of await loadPendingTokens(secureStore)) {
    try {
      const headers = { Authorization: `Bearer ${token}` };
      await apiClient.post('/auth/sign-out', undefined, { headers });
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    await updatePendingTokens(secureStore, (tokens) => tokens.filter((item) => item !== token));
  }
}

/**
 * Returns `revokeSession(token)`, which resolves once the token is stored for revocation. The
 * request is repeated, across restarts, until the server has ended the session.
 */
export function useSessionRevocation() {
  const { secureStore } = useAdapters();
  const isOffline = useIsOffline();
  const [revocationCount, setRevocationCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(attemptRevocation, RETRY_INTERVAL_MS);
    attemptRevocation();

    function attemptRevocation() {
      revokePendingTokens(secureStore).then(
        () => clearInterval(timer),
        () => undefined,
      );
    }

    return () => clearInterval(timer);
  }, [secureStore, isOffline, revocationCount]);

  return useCallback(
    async (token) => {
      await updatePendingTokens(secureStore, (tokens) => [...tokens, token]);
      setRevocationCount((count) => count + 1);
    },
    [secureStore],
  );
}
