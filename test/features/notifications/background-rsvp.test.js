import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { notifications } from '../../../src/adapters/notifications';
import { apiClient } from '../../../src/api/client';
import { createApp } from '../../../src/create-app';
import { buildErrorResponse, buildUpdateRequiredResponse, NETWORK_ERROR } from '../../support';
import { buildListenerResponse, buildTaskBody } from '../../support/fakes/expo-notifications';
import { createFakeNetwork } from '../../support/fakes/network';
import { FakeServer } from '../../support/fakes/server';
import { buildPush, buildRedeemResult, RSVP_TOKEN } from './builders';

jest.mock('expo-notifications', () =>
  require('../../support/fakes/expo-notifications').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const REDEEM_ROUTE = 'POST /rsvp-links/redeem';
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

let server;

/** Calls `createApp` as index.js does, without rendering or loading a session. */
const loadEntryModule = () =>
  createApp({ network: createFakeNetwork(), notifications }, { routeContext: null });

/** Android runs the background task. iOS launches the app with the response stored. */
async function pressActionWhileKilled(answer, push = buildPush()) {
  if (Platform.OS === 'android') {
    loadEntryModule();
    const [, runTask] = TaskManager.defineTask.mock.lastCall;
    runTask(buildTaskBody(answer, push));
  } else {
    const response = buildListenerResponse(answer, push);
    Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
    loadEntryModule();
  }
  await jest.advanceTimersByTimeAsync(0);
}

const getRequestBodies = () => server.getRequests(REDEEM_ROUTE).map(({ body }) => body);

const getPresentedContents = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  server = new FakeServer();
  server.on(REDEEM_ROUTE, ({ body }) => buildRedeemResult({ answer: body.answer }));
  apiClient.defaults.adapter = server.handleRequest;
});

afterEach(() => expect(server.contractErrors).toEqual([]));

test.each(['in', 'out'])('acceptance 6: records %s without opening the app', async (answer) => {
  await pressActionWhileKilled(answer);

  expect(getRequestBodies()).toEqual([expect.objectContaining({ token: RSVP_TOKEN, answer })]);
});

test('dismisses the answered notification and presents no other', async () => {
  await pressActionWhileKilled('in');

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(buildPush().id);
  expect(getPresentedContents()).toEqual([]);
});

test('sends nothing when a later launch reports the same tap', async () => {
  await pressActionWhileKilled('in');

  await pressActionWhileKilled('in');

  expect(getRequestBodies()).toHaveLength(1);
});

test('presents the refusal of an RSVP, and does not retry it', async () => {
  server.on(REDEEM_ROUTE, buildErrorResponse(409, 'event_closed', 'This event is closed'));

  await pressActionWhileKilled('in');
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getPresentedContents()).toMatchObject([
    { title: 'Your answer wasn’t saved', body: 'This event is closed' },
  ]);
  expect(getRequestBodies()).toHaveLength(1);
});

test('does not retry an answer of a suspended account', async () => {
  server.on(REDEEM_ROUTE, buildErrorResponse(401, 'account_suspended', 'Suspended'));

  await pressActionWhileKilled('in');
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getRequestBodies()).toHaveLength(1);
});

test('presents the change and a new RSVP request if the occurrence was rescheduled', async () => {
  server.on(REDEEM_ROUTE, buildErrorResponse(409, 'event_changed', 'Was: Tue\nNow: Fri'));

  await pressActionWhileKilled('in', buildPush({ occurrenceName: 'Five-a-side, Tue 12 Jan' }));

  expect(getPresentedContents()).toMatchObject([
    {
      title: 'Five-a-side, Tue 12 Jan has changed',
      body: 'Was: Tue\nNow: Fri\nYour answer wasn’t saved. Tap to answer again.',
    },
  ]);
});

test('names the occurrence and its cancellation in a refusal', async () => {
  const fieldErrors = { answer: 'It was cancelled' };
  server.on(REDEEM_ROUTE, buildErrorResponse(409, 'event_closed', 'Closed', fieldErrors));

  await pressActionWhileKilled('in', buildPush({ occurrenceName: 'Five-a-side, Tue 12 Jan' }));

  expect(getPresentedContents()).toMatchObject([
    { body: 'Five-a-side, Tue 12 Jan · It was cancelled' },
  ]);
});

test('presents the waitlist position of a waitlisted RSVP', async () => {
  server.on(REDEEM_ROUTE, buildRedeemResult({ waitlistPosition: 2 }));

  await pressActionWhileKilled('in');

  expect(getPresentedContents()).toMatchObject([
    { title: 'You’re on the waitlist', body: 'Five-a-side was full. You joined the line at #2.' },
  ]);
});

test.each([
  ['no response', NETWORK_ERROR],
  ['status 503', buildErrorResponse(503, 'unavailable', 'Try again')],
])('presents one pending notification after %s', async (_, result) => {
  server.on(REDEEM_ROUTE, result);

  await pressActionWhileKilled('in');
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(getPresentedContents()).toMatchObject([{ title: 'Your answer hasn’t been sent yet' }]);
});

test('presents an update notification on a 426, and keeps the RSVP queued', async () => {
  server.on(REDEEM_ROUTE, buildUpdateRequiredResponse());

  await pressActionWhileKilled('in');
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

  expect(getPresentedContents()).toMatchObject([{ body: expect.stringMatching(/^Update/) }]);
  expect(getRequestBodies()).toHaveLength(2);
});

test('retries with the same clientMutationId and the elapsed queueAgeMs', async () => {
  server.on(REDEEM_ROUTE, NETWORK_ERROR);

  await pressActionWhileKilled('in');
  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  const [firstBody, secondBody] = getRequestBodies();
  expect(secondBody).toEqual({ ...firstBody, queueAgeMs: FIRST_RETRY_DELAY_MS });
});

test('replaces the pending notification once the RSVP is sent', async () => {
  server.on(REDEEM_ROUTE, NETWORK_ERROR);
  await pressActionWhileKilled('in');
  server.on(REDEEM_ROUTE, buildRedeemResult());

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  const [[delayNotice], [resultNotice]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(resultNotice).toMatchObject({
    identifier: delayNotice.identifier,
    content: { title: 'You’re in' },
  });
});

if (Platform.OS === 'android') {
  test('completes the task only after the response', async () => {
    loadEntryModule();
    const [, runTask] = TaskManager.defineTask.mock.lastCall;

    await runTask(buildTaskBody('in', buildPush()));

    expect(getRequestBodies()).toHaveLength(1);
  });

  test('sends once when both the task and the listener report a tap', async () => {
    loadEntryModule();
    const [, runTask] = TaskManager.defineTask.mock.lastCall;
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    await Promise.all([
      runTask(buildTaskBody('in', buildPush())),
      listener(buildListenerResponse('in', buildPush())),
    ]);

    expect(getRequestBodies()).toHaveLength(1);
  });
}
