import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'user:';

export const RSVP_QUEUE_KEY = 'rsvpQueue';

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
  clear: (retainedKeys = []) => removeMatchingItems((key) => !retainedKeys.includes(key)),
  /** Removes the items whose key ends with `groupId`. */
  clearGroup: (groupId) => removeMatchingItems((key) => key.endsWith(groupId)),
};
