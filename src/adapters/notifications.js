import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import { i18n } from '../i18n';

/**
 * @typedef {'granted' | 'denied' | 'undetermined'} Permission
 *
 * @typedef {object} NotificationResponse
 * @property {string} notificationId
 * @property {'in' | 'out' | null} answer Null for a tap on the notification itself.
 * @property {Record<string, string>} data
 */

// docs/push.md names the ids of the channel and the categories, because a PushSender has to send them.
const CHANNEL_ID = 'default';
const RESPONSE_TASK_NAME = 'notificationResponse';
const ANSWERS = ['in', 'out'];

const isAndroid = Platform.OS === 'android';

// iOS starts React Native only when a scene connects, and expo-notifications ends an action's
// background task immediately. An answer from a background action could therefore be lost silently.
const isAppOpenedByAction = !isAndroid;

let latestDeviceToken;

/** @returns {Permission} */
function convertPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android 13 and later report the status `denied` before the first request too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** @returns {NotificationResponse} */
function convertResponse({ actionIdentifier, notification }) {
  const { identifier, content } = notification.request;
  return {
    notificationId: identifier,
    answer: ANSWERS.includes(actionIdentifier) ? actionIdentifier : null,
    // The library parses `dataString` for a listener, but not for a task.
    data: content.data ?? JSON.parse(content.dataString ?? '{}'),
  };
}

async function createChannel() {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notifications:channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function createCategories() {
  const titlesByCategoryId = i18n.t('notifications:actions', { returnObjects: true });
  for (const [categoryId, titleByAnswer] of Object.entries(titlesByCategoryId)) {
    const actions = ANSWERS.map((answer) => ({
      identifier: answer,
      buttonTitle: titleByAnswer[answer],
      options: { opensAppToForeground: isAppOpenedByAction },
    }));
    await Notifications.setNotificationCategoryAsync(categoryId, actions);
  }
}

/** A killed Android app receives an action only through a task. iOS runs no task for actions. */
async function registerResponseTask(onResponse) {
  if (!isAndroid) return;
  TaskManager.defineTask(RESPONSE_TASK_NAME, async ({ data }) => {
    // The task also runs, without `actionIdentifier`, for each push that arrives.
    if (data?.actionIdentifier) await onResponse(convertResponse(data));
  });
  await Notifications.registerTaskAsync(RESPONSE_TASK_NAME);
}

function listenForResponses(onResponse) {
  function handleResponse(nativeResponse) {
    Notifications.clearLastNotificationResponse();
    const response = convertResponse(nativeResponse);
    onResponse(response);
    // An action that opens the app is also a tap, which navigates to the occurrence.
    if (response.answer && isAppOpenedByAction) onResponse({ ...response, answer: null });
  }

  Notifications.addNotificationResponseReceivedListener(handleResponse);
  // The response that launched the app was emitted before the listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
}

function filterForegroundNotifications(shouldPresent) {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isPresented = shouldPresent(request.content.data ?? {});
      return {
        shouldShowBanner: isPresented,
        shouldShowList: isPresented,
        // Android shows no banner for a silent notification.
        shouldPlaySound: isPresented,
        shouldSetBadge: false,
      };
    },
  });
}

export const notifications = {
  /**
   * Must be called while the entry module loads: an Android action starts the app unrendered.
   * `onResponse(response)` can run more than once for one tap. `shouldPresent(data)` filters each
   * notification that arrives in the foreground.
   */
  async start({ onResponse, shouldPresent }) {
    filterForegroundNotifications(shouldPresent);
    listenForResponses(onResponse);
    await Promise.all([registerResponseTask(onResponse), createChannel(), createCategories()]);
  },

  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android shows its prompt only once a channel exists.
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  openSettings: () => Linking.openSettings(),

  /** Resolves with the APNs or FCM token. Rejects in an Android build without Firebase. */
  async getDeviceToken() {
    const { data, type } = await Notifications.getDevicePushTokenAsync();
    latestDeviceToken = data;
    return { token: data, platform: type };
  },

  /** Calls `listener()` when the token changes. Returns the unsubscribe function. */
  subscribeToDeviceToken(listener) {
    // Each `getDeviceToken` call emits the event too, so an unfiltered listener would loop.
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      if (data === latestDeviceToken) return;
      latestDeviceToken = data;
      listener();
    });
    return () => subscription.remove();
  },

  invalidateDeviceToken: () => Notifications.unregisterForNotificationsAsync(),

  /** Shows a local notification, which replaces an earlier one with the same `id`. */
  present: ({ id, title, body, data, categoryId }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, ...(categoryId && { categoryIdentifier: categoryId }) },
      trigger: isAndroid ? { channelId: CHANNEL_ID } : null,
    }),

  dismiss: (notificationId) => Notifications.dismissNotificationAsync(notificationId),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
