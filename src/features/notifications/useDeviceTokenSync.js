import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { userStorage } from '../../api/user-storage';
import { useSyncEffect } from '../../api/useSyncEffect';
import { useAdapters } from '../../contexts/adapters';
import { useSignOutCleanup } from '../../contexts/session';
import { deleteDeviceToken, registerDeviceToken } from './api';
import { useNotificationPermission } from './permission';

const STORAGE_KEY = 'registeredDeviceToken';

async function registerToken(notifications) {
  const deviceToken = await notifications.getDeviceToken();
  // An unchanged token is sent too, because the server deletes one that a push service refused.
  await registerDeviceToken({ ...deviceToken, hasWaitlistCategory: true });
  await userStorage.setItem(STORAGE_KEY, deviceToken.token);
}

async function removeToken() {
  if ((await userStorage.getItem(STORAGE_KEY)) === null) return;
  await deleteDeviceToken();
  await userStorage.removeItem(STORAGE_KEY);
}

/**
 * Registers the device token if the permission is granted, or deletes it. After a failure the
 * server sends email until the next run of `useSyncEffect`.
 */
export function useDeviceTokenSync() {
  const { notifications } = useAdapters();
  const permission = useNotificationPermission();

  const { mutate } = useMutation({
    scope: { id: 'deviceToken' },
    async mutationFn() {
      // On foreground this runs before `permission` has been read again.
      const isGranted = (await notifications.getPermission()) === 'granted';
      return isGranted ? registerToken(notifications) : removeToken();
    },
  });
  const syncToken = useCallback(() => permission && mutate(), [permission, mutate]);
  useSyncEffect(syncToken);

  useEffect(() => {
    if (permission !== 'granted') return undefined;
    return notifications.subscribeToDeviceToken(syncToken);
  }, [permission, notifications, syncToken]);

  // The server deletes the token with the session, but an offline sign-out does not reach it.
  const clearPushState = useCallback(() => {
    // Not awaited: FCM needs the network for this, and signing out must not wait for it.
    Promise.allSettled([notifications.invalidateDeviceToken(), notifications.dismissAll()]);
  }, [notifications]);
  useSignOutCleanup(clearPushState);
}
