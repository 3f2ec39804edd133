import { notifications } from '../../src/adapters/notifications';
import { getFakeDeviceToken } from './device-token';

/** The device adapter without the push service. PushRelay delivers the messages instead. */
export const fakePhoneNotifications = {
  ...notifications,
  getDeviceToken: getFakeDeviceToken,
  subscribeToDeviceToken: () => () => {},
  invalidateDeviceToken: async () => {},
};
