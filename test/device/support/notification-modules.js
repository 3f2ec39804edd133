// The native modules of expo-notifications and expo-task-manager. Each comment names a file in
// those packages.
import { Platform } from 'react-native';

export const TAP_ACTION = 'expo.modules.notifications.actions.DEFAULT';
export const TASK_EVENT = 'TaskManager.executeTask';

const isAndroid = Platform.OS === 'android';

/** NotificationSerializer.java sends the data as a string, and NotificationRecords.swift parsed. */
export const serializeNotification = ({ id, title, body, categoryId, data }) => ({
  date: Date.now(),
  request: {
    identifier: id,
    trigger: { type: 'push' },
    content: {
      title,
      body,
      categoryIdentifier: categoryId,
      ...(isAndroid ? { dataString: JSON.stringify(data) } : { data }),
    },
  },
});

/** NotificationPermissionsModule.kt (Android 13) and ExpoNotificationsPermissionsRequester.swift */
function createPermissionsModule(phone) {
  function serializePermission() {
    const permission = phone.serializePermission('notifications');
    // Android reports `denied` whenever notifications are disabled, also before the first request.
    return isAndroid && !permission.granted ? { ...permission, status: 'denied' } : permission;
  }
  return {
    getPermissionsAsync: async () => serializePermission(),
    async requestPermissionsAsync() {
      phone.answerPermissionPrompt('notifications');
      return serializePermission();
    },
  };
}

/** PushTokenModule.kt and PushTokenModule.swift emit the event for each call, changed or not. */
const createTokenModule = (phone) => ({
  async getDevicePushTokenAsync() {
    const { devicePushToken } = phone;
    if (devicePushToken === null) throw new Error('Unable to get Firebase Messaging instance.');
    setTimeout(() => this.emit('onDevicePushToken', { devicePushToken }));
    return devicePushToken;
  },
  async unregisterForNotificationsAsync() {},
});

export const createNotificationModules = (phone) => ({
  ExpoNotificationPermissionsModule: createPermissionsModule(phone),
  ExpoPushTokenManager: createTokenModule(phone),
  // NotificationsEmitter.kt and EmitterModule.swift
  ExpoNotificationsEmitter: {
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => (phone.lastResponse = null),
  },
  // The remaining shapes are those of the matching src/*.types.ts.
  ExpoNotificationsHandlerModule: {
    handleNotificationAsync: async (id, behavior) => phone.behaviorById.set(id, behavior),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(id, { title, body, data }) {
      phone.notificationById.set(id, { id, title, body, data });
      return id;
    },
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) => phone.notificationById.delete(id),
    dismissAllNotificationsAsync: async () => phone.notificationById.clear(),
  },
  ExpoNotificationCategoriesModule: {
    setNotificationCategoryAsync: async (id, actions) => phone.actionsByCategoryId.set(id, actions),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoBackgroundNotificationTasksModule: {
    registerTaskAsync: async (taskName) => phone.taskNames.add(taskName),
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  // TaskManagerModule.kt. Android may end the process as soon as a task has finished.
  ExpoTaskManager: {
    EVENT_NAME: TASK_EVENT,
    notifyTaskFinishedAsync: async () => phone.handleTaskEnd(),
  },
});
