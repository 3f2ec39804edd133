import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import { useEffect } from 'react';

// The link is stored because the system may terminate the app during a sign-in by email.
const STORAGE_KEY = 'pendingLink';

/** Stores an `href` that was opened while signed out. */
export const savePendingLink = (href) => AsyncStorage.setItem(STORAGE_KEY, href);

export const loadPendingLink = () => AsyncStorage.getItem(STORAGE_KEY);

export const clearPendingLink = () => AsyncStorage.removeItem(STORAGE_KEY);

async function openPendingLink() {
  const href = await loadPendingLink();
  if (!href) return;
  await clearPendingLink();
  router.navigate(href);
}

/** Opens the stored link, once, as soon as `isEnabled` is true. */
export function usePendingLink(isEnabled) {
  useEffect(() => {
    if (isEnabled) openPendingLink();
  }, [isEnabled]);
}
