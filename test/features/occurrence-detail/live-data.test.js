import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildGroupList,
  buildOccurrence,
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  buildRsvp,
  buildUser,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  settleApp,
} from '../../support';
import {
  DETAIL_ROUTE,
  neverRespond,
  renderOccurrenceScreen,
  RSVP_ROUTE,
} from '../occurrences/render-occurrence';

const PERSIST_THROTTLE_MS = 1_000;

const buildDetail = (overrides) =>
  buildOccurrenceDetail({ rosterCount: 3, myRsvp: buildRsvp(), ...overrides });

const renderScreen = (handlers) =>
  renderOccurrenceScreen({}, { handlers: { [DETAIL_ROUTE]: buildDetail(), ...handlers } });

function expectAnswer(name, { isPending }) {
  expect(screen.getByRole('button', { name })).toBeSelected();
  expect(screen.queryAllByHintText('Pending')).toHaveLength(isPending ? 1 : 0);
}

function acceptOut(server) {
  const fields = { version: 2, rosterCount: 2, myRsvp: buildRsvp({ answer: 'out' }) };
  server.on(RSVP_ROUTE, () => {
    server.on(DETAIL_ROUTE, buildDetail(fields));
    return buildOccurrence(fields);
  });
}

describe('answering', () => {
  test('shows the answer as pending before the server responds', async () => {
    await renderScreen({ [RSVP_ROUTE]: neverRespond });

    await pressButton('Out');

    expectAnswer('You’re out', { isPending: true });
  });

  test('delivers an offline answer after reconnecting', async () => {
    const app = await renderScreen();
    acceptOut(app.server);
    await app.setOnline(false);
    await pressButton('Out');

    await app.setOnline(true);

    expectAnswer('You’re out', { isPending: false });
    expect(app.server.getRequests(RSVP_ROUTE)).toHaveLength(1);
  });

  test('still shows a pending answer after an offline restart', async () => {
    const app = await renderScreen();
    await advanceTime(PERSIST_THROTTLE_MS);
    await app.setOnline(false);
    await pressButton('Out');

    await app.restart();

    expectAnswer('You’re out', { isPending: true });
  });

  test('delivers a queued answer after the cache has expired', async () => {
    const app = await renderScreen({ [RSVP_ROUTE]: neverRespond });
    await pressButton('Out');
    acceptOut(app.server);
    jest.setSystemTime(new Date('2027-06-01'));

    await app.restart();

    expectAnswer('You’re out', { isPending: false });
  });

  test('restores the previous answer and shows the reason of a refusal', async () => {
    await renderScreen({
      [RSVP_ROUTE]: buildErrorResponse(409, 'event_closed', 'This event is closed'),
    });

    await pressButton('Out');

    expectAnswer('You’re in', { isPending: false });
    expect(screen.getByText(/This event is closed/)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test('shows a new count without a request', async () => {
    const app = await renderScreen();

    await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 4 }));
    await advanceTime(5_000);

    expect(screen.getByText('4/10')).toBeOnTheScreen();
    expect(app.server.getRequests(DETAIL_ROUTE)).toHaveLength(1);
  });

  test('keeps an event that arrived before a slow response', async () => {
    const delayResponse = () => new Promise((resolve) => setTimeout(resolve, 500, buildDetail()));
    const app = await renderScreen({ [DETAIL_ROUTE]: delayResponse });

    await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 4 }));
    await advanceTime(1_000);

    expect(screen.getByText('4/10')).toBeOnTheScreen();
  });

  test('refetches once for gaps that stay open', async () => {
    const app = await renderScreen();

    await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ version: 3 }));
    await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ version: 5 }));
    await advanceTime(5_000);

    expect(app.server.getRequests(DETAIL_ROUTE)).toHaveLength(2);
  });

  test.each([
    ['group.changed', (app) => app.emitSocketEvent('group.changed', { groupId: GROUP_ID })],
    ['a reconnect', (app) => app.disconnectSocket().then(() => advanceTime(1_000))],
    ['30 seconds', () => advanceTime(30_000)],
    ['a return to the screen', (app) => app.navigate('/no/page').then(app.goBack)],
  ])('refetches after %s', async (_, trigger) => {
    const app = await renderScreen();
    app.server.on(DETAIL_ROUTE, buildDetail({ version: 2, rosterCount: 7 }));

    await trigger(app);
    await settleApp();

    expect(screen.getByText('7/10')).toBeOnTheScreen();
  });

  test('refetches at the start and the end of a burst of group.changed', async () => {
    const app = await renderScreen();
    const initialRequestCount = app.server.getRequests(DETAIL_ROUTE).length;

    for (let index = 0; index < 10; index += 1) {
      await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });
    }
    await advanceTime(10_000);

    expect(app.server.getRequests(DETAIL_ROUTE)).toHaveLength(initialRequestCount + 2);
  });

  test('drops the occurrence when the membership ends', async () => {
    const app = await renderScreen();
    app.server.on(DETAIL_ROUTE, neverRespond);

    await app.emitSocketEvent('membership.ended', { groupId: GROUP_ID });

    expect(screen.queryByText('3/10')).toBeNull();
  });
});

describe('a slow server', () => {
  async function startSlowRefetch() {
    const app = await renderScreen();
    const delayResponse = () => new Promise((resolve) => setTimeout(resolve, 6_000, buildDetail()));
    app.server.on(DETAIL_ROUTE, delayResponse);
    await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });
  }

  test.each([
    ['is not shown after 2 seconds', 2_000, 0],
    ['is shown after 4 seconds', 4_000, 1],
    ['is removed by the response', 7_000, 0],
  ])('the Offline banner %s', async (_, elapsedMs, expectedCount) => {
    await startSlowRefetch();

    await advanceTime(elapsedMs);

    expect(screen.queryAllByText(/Offline/)).toHaveLength(expectedCount);
  });
});

describe('an unreachable server', () => {
  async function renderUnreachable() {
    const app = await renderScreen();
    app.server.on('GET /{path}', NETWORK_ERROR);
    app.server.on(DETAIL_ROUTE, NETWORK_ERROR);
    await advanceTime(32_000);
    return app;
  }

  test('leaves the cached data under the Offline banner, also after a restart', async () => {
    const app = await renderUnreachable();

    await app.restart();

    expect(screen.getByText(/Offline · showing what was saved at/)).toBeOnTheScreen();
    expect(screen.getByText('3/10')).toBeOnTheScreen();
  });

  test('removes the banner when the server is reachable again', async () => {
    const app = await renderUnreachable();
    app.server.on('GET /me', buildUser());
    app.server.on('GET /groups', buildGroupList());
    app.server.on(DETAIL_ROUTE, buildDetail());

    await advanceTime(6_000);

    expect(screen.queryByText(/Offline/)).toBeNull();
  });
});

test('shows the not-found state for a 404', async () => {
  await renderScreen({ [DETAIL_ROUTE]: buildErrorResponse(404, 'not_found', 'Not found') });

  expect(screen.getByText('This event isn’t available')).toBeOnTheScreen();
});
