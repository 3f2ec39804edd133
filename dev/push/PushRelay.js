import { useEffect } from 'react';

import { createSocket } from '../../src/api/socket';
import { useAdapters } from '../../src/contexts/adapters';
import { useSession } from '../../src/contexts/session';
import { useNotificationPermission } from '../../src/features/notifications/permission';

function RelayConnection({ sessionToken }) {
  const { notifications, socketAuthentication } = useAdapters();
  const isGranted = useNotificationPermission() === 'granted';

  useEffect(() => {
    if (!isGranted) return undefined;
    const socket = createSocket(socketAuthentication.getOptions(sessionToken));
    socket.on('dev.push', async ({ token, payload: { collapseKey, ...content } }) => {
      // The event goes to every device of the user.
      const deviceToken = await notifications.getDeviceToken();
      if (token === deviceToken.token) await notifications.present({ id: collapseKey, ...content });
    });
    socket.connect();
    return () => socket.disconnect();
  }, [isGranted, notifications, socketAuthentication, sessionToken]);

  return null;
}

/** A fake of APNs and FCM: shows the dev server's pushes as local notifications. */
export function PushRelay() {
  const { token } = useSession();
  return token ? <RelayConnection sessionToken={token} /> : null;
}
