import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const STORAGE_KEY = 'fakeDeviceToken';

async function loadToken() {
  const token = (await AsyncStorage.getItem(STORAGE_KEY)) ?? `fake-${randomUUID()}`;
  await AsyncStorage.setItem(STORAGE_KEY, token);
  return token;
}

let tokenPromise;

/** Returns a token that is stable for this installation, and that needs neither APNs nor FCM. */
export async function getFakeDeviceToken() {
  tokenPromise ??= loadToken();
  return { token: await tokenPromise, platform: Platform.OS === 'android' ? 'android' : 'ios' };
}
