// Native modules that JavaScript finds in React Native's registry. Paths are in node_modules.

/** react-native/src/private/specs_DEPRECATED/modules/NativeAppState.js */
const createAppState = (phone) => ({
  getConstants: () => ({ initialAppState: phone.appState }),
  getCurrentAppState: (onSuccess) => onSuccess({ app_state: phone.appState }),
});

/** NativeLinkingManager.js and NativeIntentAndroid.js, in the same directory. */
const createLinking = (phone) => ({
  getInitialURL: async () => phone.launchUrl,
  async openURL(url) {
    // IntentModule.kt rejects when no activity handles the intent.
    if (!phone.hasMapsApp && url.startsWith('geo:')) throw new Error(`Could not open URL '${url}'`);
    phone.openedUrls.push(url);
  },
  openSettings: async () => phone.openedUrls.push('app-settings:'),
});

/** @react-native-async-storage/async-storage/src/NativeAsyncStorageModule.ts */
function createAsyncStorage({ storage }) {
  const respond = (callback, result) => Promise.resolve().then(() => callback(null, result));
  return {
    getAllKeys: (callback) => respond(callback, [...storage.keys()]),
    multiGet: (keys, callback) =>
      respond(
        callback,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet(pairs, callback) {
      pairs.forEach(([key, value]) => storage.set(key, value));
      respond(callback);
    },
    multiRemove(keys, callback) {
      keys.forEach((key) => storage.delete(key));
      respond(callback);
    },
  };
}

/** `NetInfoNativeModuleState` in @react-native-community/netinfo/src/internal/privateTypes.ts */
export const buildNetworkState = ({ isConnected }) => ({
  type: isConnected ? 'wifi' : 'none',
  isConnected,
  details: isConnected ? { isConnectionExpensive: false } : null,
});

/** react-native/Libraries/Share/Share.js calls the first on iOS, and the second on Android. */
const createShareModules = (phone) => ({
  ActionSheetManager: {
    showShareActionSheetWithOptions({ message }, onFailure, onSuccess) {
      phone.sharedTexts.push(message);
      onSuccess(true, null);
    },
  },
  ShareModule: {
    async share({ message }) {
      phone.sharedTexts.push(message);
      return { action: 'sharedAction' };
    },
  },
});

export const createReactNativeModules = (phone) => ({
  AppState: createAppState(phone),
  LinkingManager: createLinking(phone),
  IntentAndroid: createLinking(phone),
  RNCAsyncStorage: createAsyncStorage(phone),
  RNCNetInfo: { configure() {}, getCurrentState: async () => buildNetworkState(phone) },
  ...createShareModules(phone),
  // react-native-maps and the date picker require these on import.
  RNMapsAirModule: {},
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
