/**
 * Returns a notifications adapter whose notification centre is in memory. `permissionStore` has
 * `get()` and `set(permission)`. A permission request is always granted.
 */
export function createFakeNotifications({ permissionStore, getDeviceToken, openSettings }) {
  const listeners = new Set();
  let presented = [];
  let handlers;

  function setPresented(nextPresented) {
    presented = nextPresented;
    listeners.forEach((listener) => listener());
  }

  const omitNotification = (notificationId) => presented.filter(({ id }) => id !== notificationId);

  return {
    async start(nextHandlers) {
      handlers = nextHandlers;
    },
    getPermission: async () => permissionStore.get(),
    async requestPermission() {
      permissionStore.set('granted');
      return 'granted';
    },
    openSettings,
    getDeviceToken,
    subscribeToDeviceToken: () => () => {},
    invalidateDeviceToken: async () => {},
    async present(notification) {
      if (!handlers.shouldPresent(notification.data)) return;
      setPresented([...omitNotification(notification.id), notification]);
    },
    dismiss: async (notificationId) => setPresented(omitNotification(notificationId)),
    dismissAll: async () => setPresented([]),

    // The members below simulate the user's actions in the notification centre.
    getPresented: () => presented,
    subscribeToPresented(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** As on Android, a plain tap (`answer` null) dismisses the notification and an action does not. */
    respond({ id, data }, answer) {
      if (answer === null) setPresented(omitNotification(id));
      return handlers.onResponse({ notificationId: id, answer, data });
    },
  };
}
