import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { apiClient, setCredentials } from '../api/client';
import { useIsOffline } from '../api/connectivity';
import { queryKeys } from '../api/query-keys';
import { RSVP_QUEUE_KEY, userStorage } from '../api/user-storage';
import { showToast } from '../components/ui';
import { i18n } from '../i18n';
import { useAdapters } from './adapters';
import { useSessionRevocation } from './useSessionRevocation';

export const SESSION_TOKEN_KEY = 'sessionToken';
const REACHABILITY_PROBE_INTERVAL_MS = 5_000;

const SessionContext = createContext(null);

const currentUserQueryOptions = {
  queryKey: queryKeys.currentUser,
  /** @returns {Promise<import('../api/schema').components['schemas']['UserView']>} */
  queryFn: () => apiClient.get('/me'),
};

export function SessionProvider({ children }) {
  const { secureStore } = useAdapters();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const isOffline = useIsOffline();
  const [signOutCleanups] = useState(() => new Set());
  // Undefined until the secure store has been read, and null when signed out.
  const [token, setToken] = useState(undefined);
  const [restoreError, setRestoreError] = useState(null);

  const endSession = useCallback(
    async ({ retainedStorageKeys } = {}) => {
      setCredentials(null);
      setToken(null);
      queryClient.clear();
      await Promise.allSettled([
        secureStore.removeItem(SESSION_TOKEN_KEY),
        userStorage.clear(retainedStorageKeys),
        Image.clearDiskCache(),
      ]);
    },
    [queryClient, secureStore],
  );

  const activateToken = useCallback(
    (nextToken) => {
      // The user did not choose to sign out, so the RSVP queue is kept for the next sign-in.
      function onRejected(error) {
        endSession({ retainedStorageKeys: [RSVP_QUEUE_KEY] });
        showToast(error.code === 'account_suspended' ? error.message : i18n.t('app:sessionEnded'));
      }
      // A changed `user.premium` refetches the groups, whose screens then offer the renewal.
      const onLapsed = () => queryClient.invalidateQueries({ queryKey: queryKeys.currentUser });

      setCredentials(nextToken ? { token: nextToken, onRejected, onLapsed } : null);
      setToken(nextToken);
    },
    [endSession, queryClient],
  );

  useEffect(() => {
    secureStore.getItem(SESSION_TOKEN_KEY).then(activateToken, setRestoreError);
  }, [secureStore, activateToken]);

  const userQuery = useQuery({
    ...currentUserQueryOptions,
    enabled: Boolean(token),
    // Any response ends the offline state, so this query is also the reachability probe.
    refetchInterval: isOffline && REACHABILITY_PROBE_INTERVAL_MS,
  });

  // A response that arrives after sign-out must not restore that user or replace the next one.
  const setUser = useCallback(
    (user) =>
      queryClient.setQueryData(queryKeys.currentUser, (cachedUser) =>
        cachedUser?.id === user.id ? user : undefined,
      ),
    [queryClient],
  );

  const revokeSession = useSessionRevocation();

  // Signing out has to work offline, so a failed clean-up does not stop it.
  const signOut = useCallback(async () => {
    await Promise.allSettled([...signOutCleanups].map(async (cleanup) => cleanup()));
    await Promise.allSettled([revokeSession(token), endSession()]);
  }, [signOutCleanups, revokeSession, token, endSession]);

  const startSession = useCallback(
    async (session) => {
      // A link can start the app before the user of the stored token has been loaded.
      const previousUser =
        token &&
        (await queryClient
          .query({ ...currentUserQueryOptions, staleTime: 'static' })
          .catch(() => null));
      if (previousUser && previousUser.id !== session.user.id) await signOut();
      await secureStore.setItem(SESSION_TOKEN_KEY, session.token);
      // A mutation of the previous user can have written to the cache since their sign-out.
      if (previousUser?.id !== session.user.id) queryClient.clear();
      queryClient.setQueryData(queryKeys.currentUser, session.user);
      activateToken(session.token);
    },
    [token, queryClient, secureStore, signOut, activateToken],
  );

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

  // The token may still exist after `restoreError`, so the error boundary offers Retry.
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
