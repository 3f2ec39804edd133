/** The functions of expo-notifications that the device adapter calls. */
export const createExpoNotificationsMock = () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(async () => {}),
  setNotificationCategoryAsync: jest.fn(async () => {}),
  setNotificationChannelAsync: jest.fn(async () => {}),
  setNotificationHandler: jest.fn(),
});

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

/** A response as a listener receives it. */
export const buildListenerResponse = (actionIdentifier, { id, data }) => ({
  actionIdentifier,
  notification: { request: { identifier: id, content: { data } } },
});

/** The argument of a task on Android, where the data is still serialized. */
export const buildTaskBody = (actionIdentifier, { id, data }) => ({
  data: {
    actionIdentifier,
    notification: { request: { identifier: id, content: { dataString: JSON.stringify(data) } } },
  },
  error: null,
});
