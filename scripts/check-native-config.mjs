// Generates the native projects in a copy of the app, and checks their permissions and iOS launch.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

import { EXPO_PATH, EXPO_VARIABLES, ROOT_DIRECTORY } from '../dev/runner/environment.mjs';
import { createTemporaryDirectory } from './temporary-directory.mjs';

const CONFIG_INPUTS = ['app.config.js', 'package.json', 'assets', 'scripts', 'src/theme'];
const APP_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Regulars/Info.plist';
const APP_DELEGATE_PATH = 'ios/Regulars/AppDelegate.swift';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  // expo-image-picker requires it to launch the camera on Android 7 to 9.
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // expo-location links Core Motion, so App Store Connect rejects an upload without this key.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function generateNativeProjects() {
  const projectDirectory = createTemporaryDirectory('prebuild');
  for (const input of CONFIG_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    });
  }
  execFileSync(EXPO_PATH, ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_VARIABLES, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return projectDirectory;
}

function listLibraryManifestPaths() {
  const { dependencies } = JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, 'package.json')));
  return Object.keys(dependencies)
    .map((name) => path.join(ROOT_DIRECTORY, 'node_modules', name, LIBRARY_MANIFEST_PATH))
    .filter(existsSync);
}

/** Gradle adds the libraries' permissions to the app's, except those marked for removal. */
async function listAndroidPermissions(projectDirectory) {
  const manifestPaths = [
    path.join(projectDirectory, APP_MANIFEST_PATH),
    ...listLibraryManifestPaths(),
  ];
  const documents = await Promise.all(
    manifestPaths.map((manifestPath) => configPlugins.XML.readXMLAsync({ path: manifestPath })),
  );
  const entries = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  entries
    .filter((entry) => entry.$['tools:node'] === 'remove')
    .forEach((entry) => names.delete(entry.$['android:name']));
  return [...names].sort();
}

const listIosPurposeKeys = (infoPlist) =>
  infoPlist.match(/(?<=<key>)NS\w+UsageDescription/g).sort();

/** An app that is built with the iOS 27 SDK and has no scene delegate terminates at launch. */
function assertSceneLifeCycle(infoPlist, appDelegate) {
  assert.match(infoPlist, /<key>UIApplicationSceneManifest<\/key>/);
  assert.match(infoPlist, /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</);
  // The scene delegate gets the factory through this protocol, and starts React Native itself.
  assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
  assert.doesNotMatch(appDelegate, /startReactNative/);
}

const projectDirectory = generateNativeProjects();
const infoPlist = readFileSync(path.join(projectDirectory, INFO_PLIST_PATH), 'utf8');
const appDelegate = readFileSync(path.join(projectDirectory, APP_DELEGATE_PATH), 'utf8');
assert.deepEqual(await listAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);
assert.deepEqual(listIosPurposeKeys(infoPlist), EXPECTED_IOS_PURPOSE_KEYS);
assertSceneLifeCycle(infoPlist, appDelegate);
console.log('Both projects request exactly the expected permissions, and iOS launches a scene.');
