import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useSession } from '../../contexts/session';
import { getAnnouncementPath } from '../groups/routes';
import { PermissionPrompt } from './components/PermissionPrompt';
import { usePushHandler } from './push-handler';
import { useDeviceTokenSync } from './useDeviceTokenSync';

/** An announcement's `path` is the chat, because version 1.0.0 has no screen for it. */
const getTapPath = ({ type, groupId, path }) =>
  type === 'announcement' ? getAnnouncementPath(groupId) : path;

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
      if (data?.userId === userId) router.navigate(getTapPath(data));
    }
    openPendingTap();
    return pushHandler.subscribeToTaps(openPendingTap);
  }, [pushHandler, userId, isFocused]);
}

/** Runs the push hooks that require a session. Mounted once, as a sibling of the navigator. */
export function PushNotifications() {
  useDeviceTokenSync();
  useTapNavigation();

  return <PermissionPrompt />;
}
