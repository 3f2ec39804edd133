import path from 'node:path';

import { render } from '@testing-library/react-native';
import * as expoModulesCore from 'expo-modules-core';
import mapValues from 'lodash/mapValues';
import { NativeModules } from 'react-native';

import { createExpoModules } from './expo-modules';
import { createNetworkingModule } from './networking-module';
import { createNotificationModules } from './notification-modules';
import { createReactNativeModules } from './react-native-modules';

const APP_DIRECTORY = path.resolve(__dirname, '../../../app');

// The presets and mock-native-modules.js replace the JavaScript of these too.
const RESTORED_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'expo-linking',
  'expo/src/winter/FormData',
  'react-native/Libraries/AppState/AppState',
  'react-native/Libraries/Linking/Linking',
];

// The preset mocks these, and a release build lacks them.
const ABSENT_EXPO_MODULES = ['ExpoGo', 'ExpoUpdates'];

// Loaded once for all processes: the test renderer needs one React, and the others are stateless
// and slow to load.
const SHARED_MODULES = ['react', 'react/jsx-runtime', 'react/jsx-dev-runtime', 'zod'];

for (const name of SHARED_MODULES) {
  const exports = jest.requireActual(name);
  jest.doMock(name, () => exports);
}
RESTORED_MODULES.forEach((name) => jest.dontMock(name));

// Jest has no `require.context`, with which Metro lists the routes.
jest.doMock('../../../src/create-app', () => {
  const { createApp } = jest.requireActual('../../../src/create-app');
  const { getMockContext } = require('expo-router/build/testing-library/mock-config');
  const routeContext = getMockContext(APP_DIRECTORY);
  return { createApp: (adapters, options) => createApp(adapters, { routeContext, ...options }) };
});

function installReactNativeModules(modules) {
  for (const [name, module] of Object.entries(modules)) {
    const value = { addListener() {}, removeListeners() {}, ...module };
    Object.defineProperty(NativeModules, name, { configurable: true, value });
  }
}

/** Returns the installed modules, each of which has `emit(eventName, payload)`. */
function installExpoModules(definitions) {
  const modules = mapValues(definitions, (definition, name) =>
    Object.assign(new expoModulesCore.NativeModule(), definition, { __expo_module_name__: name }),
  );
  function findModule(name) {
    if (ABSENT_EXPO_MODULES.includes(name)) return null;
    return modules[name] ?? expoModulesCore.requireOptionalNativeModule(name);
  }
  jest.doMock('expo-modules-core', () => ({
    ...expoModulesCore,
    requireNativeModule: findModule,
    requireOptionalNativeModule: findModule,
  }));
  return modules;
}

/** The presets omit InitializeCore.js, and Node's own FormData rejects `{ uri, name, type }`. */
function installNetworkGlobals() {
  global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
  global.FormData = require('react-native/Libraries/Network/FormData').default;
  require('expo/src/winter/FormData').installFormDataPatch(global.FormData);
}

/** One run of the production `index.js`, with no module state from an earlier run. */
export class AppProcess {
  /** The rendered root component. It is null while Android runs the app without an activity. */
  view = null;

  constructor(phone) {
    jest.resetModules();
    this.deviceEventEmitter = require('react-native').DeviceEventEmitter;
    installReactNativeModules({
      ...createReactNativeModules(phone),
      Networking: createNetworkingModule(phone, this.emitDeviceEvent),
    });
    this.expoModules = installExpoModules({
      ...createExpoModules(phone),
      ...createNotificationModules(phone),
    });
    installNetworkGlobals();
    jest.doMock('react-native/Libraries/ReactNative/AppRegistry', () => ({
      AppRegistry: {
        registerComponent: (name, getComponent) => (this.RootComponent = getComponent()),
        registerHeadlessTask() {},
      },
    }));
    require('../../../index');
  }

  emitDeviceEvent = (name, payload) => this.deviceEventEmitter.emit(name, payload);

  getRouteInfo = () => require('expo-router/build/global-state/router-store').store.getRouteInfo();

  async mount() {
    this.view ??= await render(<this.RootComponent />);
  }

  async unmount() {
    await this.view?.unmount();
    this.view = null;
  }

  /** Discards the timers and the responses in flight, as the end of a process does. */
  async kill() {
    await this.unmount();
    this.deviceEventEmitter.removeAllListeners();
    jest.clearAllTimers();
  }
}
