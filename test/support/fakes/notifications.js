import { createFakeNotifications } from '../../../dev/fakes/create-notifications';

export const DEVICE_TOKEN = { token: 'device-token', platform: 'ios' };

/** With the default `permission` the app neither prompts nor registers a token. */
export function createMemoryNotifications(permission = 'denied') {
  let currentPermission = permission;
  const setPermission = (nextPermission) => {
    currentPermission = nextPermission;
  };

  return {
    ...createFakeNotifications({
      permissionStore: { get: () => currentPermission, set: setPermission },
      getDeviceToken: jest.fn(async () => DEVICE_TOKEN),
      openSettings: jest.fn(),
    }),
    subscribeToDeviceToken: jest.fn(() => () => {}),
    invalidateDeviceToken: jest.fn(async () => {}),
    setPermission,
  };
}
