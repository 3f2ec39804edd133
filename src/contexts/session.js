import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { apiClient, setCredentials } from '../api/client';
import { useIsOffline } from '../api/connectivity';
import { queryKeys } from '../api/query-keys';
import { userStorage } from '../api/user-storage';
import { useAdapters } from './adapters';

export const SESSION_TOKEN_KEY = 'sessionToken';
const REACHABILITY_PROBE_INTERVAL_MS = 5_000;

const SessionContext = createContext(null);

/** @returns {Promise<import('../api/schema').components['schemas']['UserView']>} */
const fetchCurrentUser = () => apiClient.get('/me');

export function SessionProvider({ children }) {
  const { secureStore } = useAdapters();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const isOffline = useIsOffline();
  const [signOutCleanups] = useState(() => new Set());
  // Undefined until the secure store has been read, and null when signed out.
  const [token, setToken] = useState(undefined);
  const [restoreError, setRestoreError] = useState(null);

  const endSession = useCallback(async () => {
    setCredentials(null);
    setToken(null);
    queryClient.clear();
    await Promise.allSettled([secureStore.removeItem(SESSION_TOKEN_KEY), userStorage.clear()]);
  }, [queryClient, secureStore]);

  const activateToken = useCallback(
    (nextToken) => {
      setCredentials(nextToken ? { token: nextToken, onRejected: endSession } : null);
      setToken(nextToken);
    },
    [endSession],
  );

  useEffect(() => {
    secureStore.getItem(SESSION_TOKEN_KEY).then(activateToken, setRestoreError);
  }, [secureStore, activateToken]);

  const userQuery = useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: fetchCurrentUser,
    enabled: Boolean(token),
    // Any response ends the offline state, so this query doubles as the probe.
    refetchInterval: isOffline && REACHABILITY_PROBE_INTERVAL_MS,
  });

  const setUser = useCallback(
    (user) => queryClient.setQueryData(queryKeys.currentUser, user),
    [queryClient],
  );

  const startSession = useCallback(
    async (session) => {
      const previousUser = queryClient.getQueryData(queryKeys.currentUser);
      if (previousUser && previousUser.id !== session.user.id) await endSession();
      await secureStore.setItem(SESSION_TOKEN_KEY, session.token);
      setUser(session.user);
      activateToken(session.token);
    },
    [queryClient, secureStore, endSession, setUser, activateToken],
  );

  // Signing out has to work offline, so a failed clean-up or revocation does not stop it.
  const signOut = useCallback(async () => {
    await Promise.allSettled([...signOutCleanups].map(async (cleanup) => cleanup()));
    await Promise.allSettled([apiClient.post('/auth/sign-out')]);
    await endSession();
  }, [signOutCleanups, endSession]);

  const { data: cachedUser, error: userError, refetch: refreshUser } = userQuery;
  const session = useMemo(
    () => ({
      isRestoring: isRestoringCache || token === undefined,
      isSignedIn: Boolean(token),
      token,
      user: token ? (cachedUser ?? null) : null,
      userError,
      setUser,
      refreshUser,
      startSession,
      endSession,
      signOut,
      signOutCleanups,
    }),
    [
      isRestoringCache,
      token,
      cachedUser,
      userError,
      setUser,
      refreshUser,
      startSession,
      endSession,
      signOut,
      signOutCleanups,
    ],
  );

  // A failed read says nothing about the session: offer Retry instead of signing the user out.
  if (restoreError) throw restoreError;

  return <SessionContext value={session}>{children}</SessionContext>;
}

/** `user` is never null in a screen under `app/(app)`. */
export const useSession = () => useContext(SessionContext);

/** Makes `signOut` await `cleanup()` first, while requests are still authenticated. */
export function useSignOutCleanup(cleanup) {
  const { signOutCleanups } = useSession();

  useEffect(() => {
    signOutCleanups.add(cleanup);
    return () => signOutCleanups.delete(cleanup);
  }, [signOutCleanups, cleanup]);
}
