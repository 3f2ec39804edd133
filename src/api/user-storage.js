import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';

export const RSVP_QUEUE_KEY = 'rsvpQueue';

const clearListeners = new Set();

async function removeMatchingItems(matchesKey) {
  const keys = (await AsyncStorage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && matchesKey(key.slice(KEY_PREFIX.length)),
  );
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** String storage for data of the signed-in user. The end of the session clears it. */
export const userStorage = {
  getItem: (key) => AsyncStorage.getItem(KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(KEY_PREFIX + key),
  clear(retainedKeys = []) {
    clearListeners.forEach((listener) => listener(retainedKeys));
    return removeMatchingItems((key) => !retainedKeys.includes(key));
  },
  /** Calls `listener(retainedKeys)` on each `clear`, for a value that is also held in memory. */
  subscribeToClear: (listener) => clearListeners.add(listener),
  /** Removes the items whose key ends with `groupId`. */
  clearGroup: (groupId) => removeMatchingItems((key) => key.endsWith(groupId)),
};
