import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SESSION_TOKEN_KEY } from '../../../src/contexts/session';
import {
  advanceTime,
  buildAgendaPage,
  buildGroupList,
  buildUser,
  NOW,
  SESSION_TOKEN,
  settleApp,
} from '../../support';
import { FakeServer } from '../../support/fakes/server';
import { AppProcess } from './app-process';
import { serializeNotification, TAP_ACTION, TASK_EVENT } from './notification-modules';
import { buildNetworkState } from './react-native-modules';
import { buildScreenHandlers } from './screens';

const CACHE_WRITE_DELAY_MS = 1_000;

export const isAndroid = Platform.OS === 'android';

/** Defines a test for behaviour that only Android has. */
export const testOnAndroid = isAndroid ? test : () => {};

const phones = [];

afterEach(async () => {
  for (const phone of phones.splice(0)) {
    await phone.killApp();
    expect(phone.server.contractErrors).toEqual([]);
  }
});

/** The operating system: the state that outlives the app's process, and the user's actions. */
class FakePhone {
  appProcess = null;
  appState = 'background';
  launchUrl = null;
  lastResponse = null;
  isConnected = true;
  storage = new Map();
  keychain = new Map();

  permissions = { notifications: 'granted', location: 'granted', camera: 'granted' };
  /** The user's answer to the system's next permission prompt. */
  promptAnswer = 'granted';
  devicePushToken = 'device-token-1';
  hasAndroidMapsApiKey = true;
  hasMapsApp = true;
  pickedPhoto = null;
  /** A photo that was picked after Android had ended the app. */
  pendingPhoto = null;
  pickedDocument = null;

  actionsByCategoryId = new Map();
  taskNames = new Set();
  notificationById = new Map();
  behaviorById = new Map();
  openedUrls = [];
  sharedTexts = [];
  sharedFiles = [];

  constructor(server, { permissions, ...state }) {
    Object.assign(this, { server, ...state });
    Object.assign(this.permissions, permissions);
  }

  /** `PermissionResponse` in expo-modules-core/src/PermissionsInterface.ts */
  serializePermission(name) {
    const status = this.permissions[name];
    const [granted, canAskAgain] = [status === 'granted', status !== 'denied'];
    return { status, granted, canAskAgain, expires: 'never' };
  }

  answerPermissionPrompt(name) {
    if (this.permissions[name] === 'undetermined') this.permissions[name] = this.promptAnswer;
    return this.serializePermission(name);
  }

  /** A process without an activity has nothing else that keeps it running. */
  async handleTaskEnd() {
    if (!this.appProcess.view) await this.killApp();
  }

  getPathname = () => this.appProcess.getRouteInfo().pathname;

  async runAndSettle(action) {
    await act(async () => action());
    await settleApp();
  }

  async setAppState(appState) {
    this.appState = appState;
    await this.runAndSettle(() =>
      this.appProcess?.emitDeviceEvent('appStateDidChange', { app_state: appState }),
    );
  }

  /** Brings the app to the foreground, and starts it if necessary. */
  async openApp() {
    await this.setAppState('active');
    this.appProcess ??= new AppProcess(this);
    await this.appProcess.mount();
    await settleApp();
    await settleApp();
  }

  /** Switches to another app, and waits until the throttled write of the query cache has run. */
  async leaveApp() {
    await this.setAppState('background');
    await advanceTime(CACHE_WRITE_DELAY_MS);
  }

  /** Android destroys a background activity and keeps its process, which unmounts the app. */
  async destroyActivity() {
    await this.leaveApp();
    await this.appProcess.unmount();
  }

  async killApp() {
    const { appProcess } = this;
    Object.assign(this, { appProcess: null, appState: 'background', launchUrl: null });
    await appProcess?.kill();
  }

  async openLink(url) {
    if (this.appProcess?.view) {
      await this.runAndSettle(() => this.appProcess.emitDeviceEvent('url', { url }));
    } else {
      this.launchUrl = url;
    }
    await this.openApp();
  }

  /** iOS reports no change to a suspended app. */
  async setConnected(isConnected) {
    this.isConnected = isConnected;
    if (!isAndroid && this.appState === 'background') return;
    await this.runAndSettle(() =>
      this.appProcess?.emitDeviceEvent('netInfo.networkStatusDidChange', buildNetworkState(this)),
    );
  }

  emitExpoEvent(moduleName, eventName, payload) {
    return this.runAndSettle(() =>
      this.appProcess?.expoModules[moduleName].emit(eventName, payload),
    );
  }

  /** Delivers `push` to the app in the foreground, and resolves with whether it gets a banner. */
  async receivePush(push) {
    const event = { id: push.id, notification: serializeNotification(push) };
    await this.emitExpoEvent('ExpoNotificationsHandlerModule', 'onHandleNotification', event);
    return this.behaviorById.get(push.id).shouldShowBanner;
  }

  async deliverResponse(push, actionIdentifier) {
    const response = { actionIdentifier, notification: serializeNotification(push) };
    this.lastResponse = response;
    await this.emitExpoEvent(
      'ExpoNotificationsEmitter',
      'onDidReceiveNotificationResponse',
      response,
    );
    return response;
  }

  async tapNotification(push) {
    await this.deliverResponse(push, TAP_ACTION);
    await this.openApp();
  }

  /** Presses a button that the app has registered. It follows ExpoHandlingDelegate.kt. */
  async pressNotificationAction(push, buttonTitle) {
    const actions = this.actionsByCategoryId.get(push.categoryId);
    const { identifier, options } = actions.find((action) => action.buttonTitle === buttonTitle);
    // Only Android keeps a notification after a press on its button.
    if (isAndroid) this.notificationById.set(push.id, push);
    const response = await this.deliverResponse(push, identifier);
    if (options.opensAppToForeground) await this.openApp();
    else if (isAndroid && this.appState === 'background') await this.runTasks(response);
  }

  async runTasks(data) {
    for (const taskName of this.taskNames) {
      this.appProcess ??= new AppProcess(this);
      const event = { data, error: null, executionInfo: { eventId: 'event-1', taskName } };
      await this.emitExpoEvent('ExpoTaskManager', TASK_EVENT, event);
    }
  }
}

/**
 * Returns a phone on which the app is installed and not running. `user` and `handlers` are those of
 * `renderApp`, and the other options set fields of `FakePhone`.
 */
export function createPhone({ user = buildUser(), handlers, ...state } = {}) {
  jest.useFakeTimers({ now: new Date(NOW) });
  const server = new FakeServer();
  Object.entries({
    'GET /me': user ?? buildUser(),
    'GET /groups': buildGroupList(),
    'GET /agenda': buildAgendaPage([]),
    'PUT /me/locale': null,
    'PUT /me/device-token': null,
    'DELETE /me/device-token': null,
    ...buildScreenHandlers(),
    ...handlers,
  }).forEach(([route, handler]) => server.on(route, handler));
  const phone = new FakePhone(server, state);
  if (user) phone.keychain.set(SESSION_TOKEN_KEY, SESSION_TOKEN);
  phones.push(phone);
  return phone;
}
