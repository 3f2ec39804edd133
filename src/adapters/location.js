import * as Location from 'expo-location';
import { Linking } from 'react-native';

const POSITION_TIMEOUT_MS = 20_000;

/** Foreground location. A permission is 'undetermined', 'granted' or 'denied'. */
export const location = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,

  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,

  openSettings: () => Linking.openSettings(),

  /** Resolves with `{ lat, lng }`. expo-location has no timeout of its own. */
  getPosition: () =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // Android would otherwise show its accuracy dialog for every update.
        mayShowUserSettingsDialog: false,
      })
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
        .finally(() => clearTimeout(timer));
    }),
};
