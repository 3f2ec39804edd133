import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { notifications } from '../../src/adapters/notifications';
import {
  buildListenerResponse,
  buildTaskBody,
  DEFAULT_ACTION_IDENTIFIER,
} from '../support/fakes/expo-notifications';

jest.mock('expo-notifications', () =>
  require('../support/fakes/expo-notifications').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const PUSH = { id: 'push-1', data: { path: '/agenda' } };
const isAndroid = Platform.OS === 'android';

async function startAdapter(shouldPresent = () => true) {
  const onResponse = jest.fn();
  await notifications.start({ onResponse, shouldPresent });
  return onResponse;
}

beforeEach(() => jest.clearAllMocks());

test('registers In and Out as actions that open the app on iOS only', async () => {
  const options = { opensAppToForeground: !isAndroid };

  await startAdapter();

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('rsvp', [
    { identifier: 'in', buttonTitle: 'I’m in', options },
    { identifier: 'out', buttonTitle: 'Out', options },
  ]);
});

test.each([
  ['in', 'in'],
  ['out', 'out'],
  [DEFAULT_ACTION_IDENTIFIER, null],
])('reports action %s as answer %s', async (actionIdentifier, answer) => {
  const onResponse = await startAdapter();
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener(buildListenerResponse(actionIdentifier, PUSH));

  expect(onResponse).toHaveBeenCalledWith({ notificationId: PUSH.id, answer, data: PUSH.data });
});

test('reports and clears the response that launched the app', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildListenerResponse('in', PUSH));

  const onResponse = await startAdapter();

  expect(onResponse).toHaveBeenCalledWith(expect.objectContaining({ answer: 'in' }));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([true, false])('applies shouldPresent result %s in the foreground', async (expected) => {
  await startAdapter(() => expected);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification({ request: { content: { data: PUSH.data } } });

  expect(behavior).toMatchObject({ shouldShowBanner: expected, shouldShowList: expected });
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['denied', { status: 'denied', granted: true, canAskAgain: true }],
])('reports permission %s for %j', async (expected, response) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test('returns the native device token with its platform', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ type: Platform.OS, data: 'abc' });

  expect(await notifications.getDeviceToken()).toEqual({ token: 'abc', platform: Platform.OS });
});

test('ignores a token event that repeats the previous token', () => {
  const listener = jest.fn();
  notifications.subscribeToDeviceToken(listener);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

  ['first', 'first', 'second'].forEach((data) => emitToken({ data }));

  expect(listener).toHaveBeenCalledTimes(2);
});

test('presents a local notification immediately, on Android in the channel', async () => {
  await notifications.present({ ...PUSH, title: 'Title', body: 'Body', categoryId: 'rsvp' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: PUSH.id,
    content: { title: 'Title', body: 'Body', data: PUSH.data, categoryIdentifier: 'rsvp' },
    trigger: isAndroid ? { channelId: 'default' } : null,
  });
});

if (isAndroid) {
  test('creates the channel before it requests the permission', async () => {
    await notifications.requestPermission();

    expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  test('defines the task synchronously and registers it', () => {
    startAdapter();

    const [taskName] = TaskManager.defineTask.mock.lastCall;
    expect(Notifications.registerTaskAsync).toHaveBeenCalledWith(taskName);
  });

  test('parses dataString for the task', async () => {
    const onResponse = await startAdapter();
    const [, runTask] = TaskManager.defineTask.mock.lastCall;

    await runTask(buildTaskBody('out', PUSH));

    expect(onResponse).toHaveBeenCalledWith(expect.objectContaining({ data: PUSH.data }));
  });

  test('ignores a task run for an arriving push', async () => {
    const onResponse = await startAdapter();
    const [, runTask] = TaskManager.defineTask.mock.lastCall;

    await runTask({ data: { notification: null, data: { dataString: '{}' } } });

    expect(onResponse).not.toHaveBeenCalled();
  });

  test('reports no tap for an action', async () => {
    const onResponse = await startAdapter();
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener(buildListenerResponse('in', PUSH));

    expect(onResponse.mock.calls.map(([{ answer }]) => answer)).toEqual(['in']);
  });
} else {
  test('reports an action as a tap too, so that the opened app shows the occurrence', async () => {
    const onResponse = await startAdapter();
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    listener(buildListenerResponse('in', PUSH));

    expect(onResponse.mock.calls.map(([{ answer }]) => answer)).toEqual(['in', null]);
  });

  test('registers no task, which would need a background mode', async () => {
    await startAdapter();

    expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
  });
}
