import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { invalidateGroup } from '../../api/group-cache';
import { useSession } from '../../contexts/session';
import { PermissionPrompt } from './components/PermissionPrompt';
import { usePushHandler } from './push-handler';
import { useDeviceTokenSync } from './useDeviceTokenSync';

/** Opens the screen of a tapped notification, also of one tapped before launch or sign-in. */
function useTapNavigation() {
  const pushHandler = usePushHandler();
  const userId = useSession().user.id;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return undefined;
    function openPendingTap() {
      const data = pushHandler.takePendingTap();
      // A notification can outlive the session of the account that it was sent to.
      if (data?.userId === userId) router.navigate(data.path);
    }
    openPendingTap();
    return pushHandler.subscribe('tap', openPendingTap);
  }, [pushHandler, userId, isFocused]);
}

/** Retries the answers given on notifications, and refetches what they changed. */
function usePushRsvpSync() {
  const pushHandler = usePushHandler();
  const queryClient = useQueryClient();

  useEffect(() => {
    const flushQueue = (isPossible) => isPossible && pushHandler.queue.flush();
    const unsubscribeFunctions = [
      pushHandler.subscribe('rsvpDecided', ({ groupId }) => invalidateGroup(queryClient, groupId)),
      onlineManager.subscribe(flushQueue),
      focusManager.subscribe(flushQueue),
    ];
    pushHandler.queue.flush();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [pushHandler, queryClient]);
}

/** The part of push that needs a signed-in user. Mounted once, beside the navigator. */
export function PushNotifications() {
  useDeviceTokenSync();
  useTapNavigation();
  usePushRsvpSync();

  return <PermissionPrompt />;
}
