import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { userStorage } from '../../api/user-storage';
import { useAdapters } from '../../contexts/adapters';
import { useSignOutCleanup } from '../../contexts/session';
import { deleteDeviceToken, preferencesQueryOptions, registerDeviceToken } from './api';
import { useNotificationPermission } from './permission';

const STORAGE_KEY = 'registeredDeviceToken';

/** Returns whether the registered token changed. */
async function registerToken(notifications) {
  const deviceToken = await notifications.getDeviceToken();
  // An unchanged token is sent too, because the server deletes one that a push service refused.
  await registerDeviceToken(deviceToken);
  const previousToken = await userStorage.getItem(STORAGE_KEY);
  await userStorage.setItem(STORAGE_KEY, deviceToken.token);
  return deviceToken.token !== previousToken;
}

/** Returns whether a token was registered. */
async function removeToken() {
  if ((await userStorage.getItem(STORAGE_KEY)) === null) return false;
  await deleteDeviceToken();
  await userStorage.removeItem(STORAGE_KEY);
  return true;
}

/**
 * Keeps this device's token on the server while notifications are permitted. The query runs at
 * start, on foreground and on reconnect. After a failure the server sends email until the next run.
 */
export function useDeviceTokenSync() {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const permission = useNotificationPermission();

  const { refetch } = useQuery({
    queryKey: ['deviceToken', permission],
    enabled: permission !== undefined,
    meta: { persist: false },
    async queryFn() {
      // On foreground this runs before `permission` has been read again.
      const isGranted = (await notifications.getPermission()) === 'granted';
      const hasChanged = isGranted ? await registerToken(notifications) : await removeToken();
      // The effective email preferences depend on whether a push can be delivered.
      if (hasChanged) queryClient.invalidateQueries({ queryKey: preferencesQueryOptions.queryKey });
      return isGranted;
    },
  });

  useEffect(() => {
    if (permission !== 'granted') return undefined;
    return notifications.subscribeToDeviceToken(() => refetch());
  }, [permission, notifications, refetch]);

  // The server deletes the token with the session, but an offline sign-out does not reach it.
  const clearDevice = useCallback(() => {
    // Not awaited: FCM needs the network for this, and signing out must not wait for it.
    Promise.allSettled([notifications.invalidateDeviceToken(), notifications.dismissAll()]);
  }, [notifications]);
  useSignOutCleanup(clearDevice);
}
