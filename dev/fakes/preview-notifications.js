import { showToast } from '../../src/components/ui';
import { createFakeNotifications } from './create-notifications';
import { getFakeDeviceToken } from './device-token';

const PERMISSION_KEY = 'fakeNotificationPermission';

export const fakePreviewNotifications = createFakeNotifications({
  permissionStore: {
    get: () => window.localStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
    set: (permission) => window.localStorage.setItem(PERMISSION_KEY, permission),
  },
  getDeviceToken: getFakeDeviceToken,
  openSettings: () => showToast('A phone opens its notification settings here.'),
});
