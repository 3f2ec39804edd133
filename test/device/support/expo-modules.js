// Native modules of Expo's other packages. Each comment names a file in the module's package.
import { Platform } from 'react-native';

import appConfig from '../../../app.config';

/** ImagePickerResponse.kt and ImagePickerResponse.swift */
const serializePickerResult = (photo) =>
  photo
    ? { canceled: false, assets: [{ type: 'image', ...photo }] }
    : { canceled: true, assets: null };

/** ImagePickerModule.kt and ImagePickerModule.swift */
function createImagePicker(phone) {
  const launchPicker = async () => serializePickerResult(await phone.pickedPhoto);
  const getPendingResultAsync = async () =>
    phone.pendingPhoto && serializePickerResult(phone.pendingPhoto);
  return {
    launchImageLibraryAsync: launchPicker,
    launchCameraAsync: launchPicker,
    requestCameraPermissionsAsync: async () => phone.answerPermissionPrompt('camera'),
    ...(Platform.OS === 'android' && { getPendingResultAsync }),
  };
}

/** ImageManipulatorModule.kt and ImageManipulatorModule.swift. Only the size is modelled. */
const createImageManipulator = (phone) => ({
  manipulate() {
    let { width, height } = phone.pendingPhoto ?? phone.pickedPhoto;
    return {
      crop: (rectangle) => ({ width, height } = rectangle),
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [Math.round(width * scale), size.height ?? Math.round(height * scale)];
      },
      renderAsync: async () => ({
        width,
        height,
        saveAsync: async ({ format }) => ({
          uri: `file:///cache/ImageManipulator/${width}x${height}.${format}`,
          width,
          height,
        }),
      }),
    };
  },
});

/** LocationModule.kt and LocationModule.swift */
const createLocation = (phone) => ({
  getForegroundPermissionsAsync: async () => phone.serializePermission('location'),
  requestForegroundPermissionsAsync: async () => phone.answerPermissionPrompt('location'),
  async getCurrentPositionAsync() {
    if (phone.permissions.location !== 'granted') throw new Error('Not authorized');
    return { coords: { latitude: 51.501, longitude: -0.121 }, timestamp: Date.now() };
  },
});

/** SecureStoreModule.kt and SecureStoreModule.swift */
const createSecureStore = ({ keychain }) => ({
  getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
});

/** SharingModule.kt and SharingModule.swift. The file system is expo-file-system's own mock. */
const createSharing = (phone) => ({
  async shareAsync(uri, { mimeType }) {
    const { File } = require('expo-file-system');
    const content = Buffer.from(await new File(uri).bytes()).toString();
    phone.sharedFiles.push({ name: decodeURIComponent(uri.split('/').at(-1)), mimeType, content });
  },
});

export const createExpoModules = (phone) => ({
  // ConstantsService.kt and EXConstantsService.m
  ExponentConstants: {
    executionEnvironment: 'bare',
    manifest: { ...appConfig, extra: { hasAndroidMapsApiKey: phone.hasAndroidMapsApiKey } },
  },
  // ExpoLinkingModule.swift
  ExpoLinking: { getLinkingURL: () => phone.launchUrl },
  // DocumentPickerModule.kt and DocumentPickerModule.swift
  ExpoDocumentPicker: {
    getDocumentAsync: async () => ({ canceled: false, assets: [phone.pickedDocument] }),
  },
  ExponentImagePicker: createImagePicker(phone),
  ExpoImageManipulator: createImageManipulator(phone),
  ExpoLocation: createLocation(phone),
  ExpoSecureStore: createSecureStore(phone),
  ExpoSharing: createSharing(phone),
});
