import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildId,
  buildOccurrence,
  buildOccurrenceDetail,
  buildAgendaPage,
  GROUP_ID,
  NETWORK_ERROR,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
} from '../../support';
import { DETAIL_ROUTE, neverRespond } from './render-occurrence';

const PERSIST_THROTTLE_MS = 1_500;
const EVENT_PATH = `/events/${OCCURRENCE_ID}`;
const GROUP_PATH = `/groups/${GROUP_ID}`;
const THIS_WEEK = buildOccurrence({ rosterCount: 8 });
const NEXT_WEEK = buildOccurrence({
  id: buildId(1),
  title: 'Next week',
  status: 'scheduled',
  startsAt: '2027-01-19T19:00:00Z',
});

const HANDLERS = {
  'GET /agenda': buildAgendaPage([THIS_WEEK, NEXT_WEEK]),
  'GET /groups/{id}': buildGroupDetail({ occurrences: [THIS_WEEK, NEXT_WEEK] }),
  'GET /groups': buildGroupList({
    items: [buildGroupCard({ nextOccurrence: THIS_WEEK })],
    openOccurrences: [THIS_WEEK],
  }),
};

/** Caches the screen at `route`, and restarts the app offline at the time `now`. */
async function restartOffline(route, { now, handlers } = {}) {
  const app = await renderApp({ route, handlers: { ...HANDLERS, ...handlers } });
  await advanceTime(PERSIST_THROTTLE_MS);
  await app.setOnline(false);
  if (now) jest.setSystemTime(new Date(now));
  await app.restart();
  return app;
}

describe('an occurrence that is cached only in a list', () => {
  test.each(['/', '/agenda', GROUP_PATH])(
    'can be answered offline after viewing %s',
    async (route) => {
      const app = await restartOffline(route);
      await app.navigate(EVENT_PATH);

      await pressButton('I’m in');

      expect(screen.getByRole('button', { name: 'Add a note' })).toBeOnTheScreen();
      expect(screen.getByText('9/10')).toBeOnTheScreen();
      expect(screen.getByText('Who’s coming didn’t load')).toBeOnTheScreen();
    },
  );

  test('opens before the server responds, with the venue’s map', async () => {
    const app = await renderApp({ handlers: { ...HANDLERS, [DETAIL_ROUTE]: neverRespond } });

    await app.navigate(EVENT_PATH);

    expect(screen.getByRole('heading', { name: 'Five-a-side' })).toBeOnTheScreen();
    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });

  test('is not shown after a 404', async () => {
    const notFound = buildErrorResponse(404, 'not_found', 'Not found');
    const app = await renderApp({ handlers: { ...HANDLERS, [DETAIL_ROUTE]: notFound } });

    await app.navigate(EVENT_PATH);

    expect(screen.getByText('This event isn’t available')).toBeOnTheScreen();
  });
});

test('a newer version in a list replaces the cached detail', async () => {
  const cancelled = buildOccurrence({ version: 2, status: 'cancelled' });
  const app = await renderApp({
    route: EVENT_PATH,
    handlers: {
      [DETAIL_ROUTE]: buildOccurrenceDetail(),
      'GET /agenda': buildAgendaPage([cancelled]),
    },
  });
  app.server.on(DETAIL_ROUTE, NETWORK_ERROR);
  await app.navigate('/agenda');

  await app.navigate(EVENT_PATH);

  expect(screen.getByText('This event is cancelled')).toBeOnTheScreen();
});

describe('after days offline', () => {
  const now = '2027-01-14T12:00:00Z';

  test.each(['/agenda', GROUP_PATH])(
    '%s requests an answer for the next occurrence',
    async (route) => {
      await restartOffline(route, { now });

      expect(screen.queryByText('Five-a-side')).not.toBeOnTheScreen();
      expect(screen.getByText('Open')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'I’m in' })).toBeOnTheScreen();
    },
  );

  test('Groups requests an answer for the next occurrence that Agenda has cached', async () => {
    const app = await renderApp({ handlers: HANDLERS });
    await app.navigate('/agenda');
    await advanceTime(PERSIST_THROTTLE_MS);
    await app.setOnline(false);
    jest.setSystemTime(new Date(now));

    await app.restart({ route: '/' });

    expect(screen.queryByText('Completed')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I’m in' })).toBeOnTheScreen();
  });

  test('Groups shows an ended occurrence as completed if no later one is cached', async () => {
    await restartOffline('/', { now });

    expect(screen.getByText('Completed')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I’m in' })).not.toBeOnTheScreen();
  });

  test('Groups requests an answer for an occurrence that has opened', async () => {
    const groups = buildGroupList({ items: [buildGroupCard({ nextOccurrence: NEXT_WEEK })] });

    await restartOffline('/', { now, handlers: { 'GET /groups': groups } });

    expect(screen.getByRole('button', { name: 'I’m in' })).toBeOnTheScreen();
  });
});
