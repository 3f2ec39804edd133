import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupDetail,
  buildId,
  buildOccurrenceDetail,
  buildRsvp,
  buildSession,
  fillField,
  GROUP_ID,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
} from '../../support';
import { createMemoryNotifications } from '../../support/fakes/notifications';
import { buildMessagePage, LIST_MESSAGES } from '../chat/builders';
import { buildPush, buildRedeemResult, respondToPush } from './builders';

const EVENT_PATH = `/events/${OCCURRENCE_ID}`;
const REDEEM_ROUTE = 'POST /rsvp-links/redeem';
const handlers = {
  'GET /occurrences/{id}': buildOccurrenceDetail(),
  [REDEEM_ROUTE]: buildRedeemResult(),
};

describe('a tap without an action', () => {
  test('opens the screen of the notification', async () => {
    const app = await renderApp({ handlers });

    await respondToPush(app, null);

    expect(app.getPathname()).toBe(EVENT_PATH);
  });

  test('opens the screen on a cold start', async () => {
    const notifications = createMemoryNotifications();
    notifications.start = async ({ onResponse }) =>
      onResponse({ notificationId: 'push-1', answer: null, data: buildPush().data });

    const app = await renderApp({ handlers, adapters: { notifications } });

    expect(app.getPathname()).toBe(EVENT_PATH);
  });

  test('opens the screen after sign-in', async () => {
    const app = await renderApp({
      user: null,
      handlers: { ...handlers, 'POST /auth/sign-in': buildSession() },
    });
    await respondToPush(app, null);

    await fillField('Email', 'sam@example.com');
    await fillField('Password', 'correct horse');
    await pressButton('Sign in');

    expect(app.getPathname()).toBe(EVENT_PATH);
  });

  test('opens nothing for a notification of another account', async () => {
    const app = await renderApp({ handlers });

    await respondToPush(app, null, buildPush({ userId: buildId(99) }));

    expect(app.getPathname()).toBe('/');
  });
});

describe('a push that arrives while a chat is open', () => {
  test.each([
    ['is hidden if it is about that conversation', { type: 'chat' }, 0],
    ['is hidden if it is about a poll in that conversation', { type: 'poll' }, 0],
    ['is shown if it is about another conversation', { type: 'chat', groupId: buildId(99) }, 1],
    ['is shown if it is about an event', { type: 'reminder' }, 1],
  ])('%s', async (_, data, expectedCount) => {
    const app = await renderApp({
      route: `/groups/${GROUP_ID}?tab=chat`,
      handlers: { 'GET /groups/{id}': buildGroupDetail(), [LIST_MESSAGES]: buildMessagePage([]) },
    });

    await app.adapters.notifications.present(buildPush(data));

    expect(app.adapters.notifications.getPresented()).toHaveLength(expectedCount);
  });
});

describe('an action', () => {
  test('updates the open screen', async () => {
    const app = await renderApp({ route: EVENT_PATH, handlers });
    const answered = buildOccurrenceDetail({ version: 2, myRsvp: buildRsvp({ answer: 'in' }) });
    app.server.on('GET /occurrences/{id}', answered);

    await respondToPush(app, 'in');

    expect(screen.getByRole('button', { name: /You’re in/ })).toBeOnTheScreen();
  });

  test('is sent on reconnect', async () => {
    const app = await renderApp({ handlers, isOnline: false });
    await respondToPush(app, 'out');

    await app.setOnline(true);

    expect(app.server.getRequests(REDEEM_ROUTE)).toMatchObject([{ body: { answer: 'out' } }]);
  });

  test('is sent without a sign-in at the next start after the server ended the session', async () => {
    const app = await renderApp({
      handlers: { ...handlers, [REDEEM_ROUTE]: () => new Promise(() => {}) },
    });
    await respondToPush(app, 'in');
    app.server.on('GET /me', buildErrorResponse(401, 'unauthenticated', 'Sign in again'));
    await app.disconnectSocket();

    await app.restart();

    expect(app.server.getRequests(REDEEM_ROUTE)).toHaveLength(2);
  });

  test('is replayed at the next start if the app was terminated during the request', async () => {
    const app = await renderApp({
      handlers: { ...handlers, [REDEEM_ROUTE]: () => new Promise(() => {}) },
    });
    await respondToPush(app, 'in');
    app.server.on(REDEEM_ROUTE, buildRedeemResult());

    await app.restart();

    const [firstRequest, secondRequest] = app.server.getRequests(REDEEM_ROUTE);
    expect(secondRequest.body.clientMutationId).toBe(firstRequest.body.clientMutationId);
  });
});
