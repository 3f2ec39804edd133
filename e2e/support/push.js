import { expect } from '@playwright/test';

/** Opens the app with notifications permitted, and waits until a push would reach it. */
export async function openAppWithPush({ api, openApp }, user, path) {
  const page = await openApp(user, path, { notificationPermission: 'granted' });
  const fetchPreferences = () => api.get(user, '/me/notification-preferences');
  await expect.poll(fetchPreferences).toMatchObject({ hasDeviceToken: true });
  return page;
}

/** Returns the banner in which the preview shows the newest notification. */
export const getPushBanner = (page) => page.getByRole('region', { name: 'Notification' });
