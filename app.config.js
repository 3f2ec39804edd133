const path = require('node:path');

const { version } = require('./package.json');
const withNoBackgroundFetch = require('./scripts/with-no-background-fetch');
const { light, dark } = require('./src/theme/colors.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.regulars';
const LINK_PATH_PREFIXES = ['/join/', '/sign-in-link/', '/events/'];

const androidMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

// Both platforms verify link ownership over HTTPS only.
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const REQUIRED_REASON_APIS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const COLLECTED_DATA_TYPES = [
  'Name',
  'EmailAddress',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'PurchaseHistory',
];

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyTrackingDomains: [],
  NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
  NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
};

/** Return an absolute path, which stays valid when another project root extends this config. */
function resolveImage(fileName) {
  return path.join(__dirname, 'assets', 'images', fileName);
}

module.exports = {
  name: 'Regulars',
  slug: 'regulars',
  scheme: 'regulars',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveImage('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    // The persisted cache holds other members' data, which must stay out of cloud backups.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: resolveImage('adaptive-icon.png'),
      monochromeImage: resolveImage('adaptive-icon.png'),
      backgroundColor: light.accent,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // The iOS 27 SDK requires the scene life cycle, which the SDK 57 template does not adopt.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    // The app's text is English, which Android would mirror on a phone set to Arabic or Hebrew.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: resolveImage('splash-icon.png'),
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { image: resolveImage('splash-icon.png'), backgroundColor: dark.background },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Regulars shows your location to your group during an event, and only while you choose to share it.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. expo-location links Core Motion, so an upload without this text is rejected.
        motionUsagePermission:
          'Regulars does not read your motion activity. Sharing your location at an event works without it.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Regulars uses the photos you pick for the group chat and your profile.',
        cameraPermission:
          'Regulars uses the camera to take photos for the group chat and your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: resolveImage('notification-icon.png'), color: light.accentText },
    ],
    withNoBackgroundFetch,
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsApiKey }],
  ],
  // An Android map crashes without a key, so the app needs to know whether the build has one.
  extra: { hasAndroidMapsApiKey: Boolean(androidMapsApiKey) },
};
