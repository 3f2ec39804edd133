import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildGroupDetail,
  buildId,
  buildOccurrence,
  buildOccurrenceEvent,
  buildPage,
  GROUP_ID,
  NETWORK_ERROR,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
} from '../../support';

const REFETCH_INTERVAL_MS = 30_000;
const LIST_ROUTE = 'GET /groups/{id}/occurrences';

const renderList = (result) =>
  renderApp({
    route: `/groups/${GROUP_ID}/events`,
    handlers: { 'GET /groups/{id}': buildGroupDetail({ role: 'admin' }), [LIST_ROUTE]: result },
  });

test.each([
  [10, /· 3\/10$/],
  [0, /· 3 in$/],
])('labels a roster of 3 with threshold %d', async (threshold, expected) => {
  await renderList(buildPage([buildOccurrence({ rosterCount: 3, threshold })]));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('marks a past occurrence that lacks attendance', async () => {
  const pastOccurrence = buildOccurrence({ status: 'completed', isAttendanceMissing: true });
  await renderList(({ params }) => buildPage(params.period === 'past' ? [pastOccurrence] : []));

  await userEvent.press(await screen.findByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Not marked')).toBeOnTheScreen();
});

test('groups the occurrences by month, and names other years', async () => {
  const starts = ['2027-01-12T19:00:00Z', '2027-01-19T19:00:00Z', '2028-01-11T19:00:00Z'];
  await renderList(
    buildPage(starts.map((startsAt, index) => buildOccurrence({ id: buildId(index), startsAt }))),
  );

  expect(await screen.findAllByRole('heading', { name: 'January' })).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'January 2028' })).toBeOnTheScreen();
});

test('updates the status live', async () => {
  const app = await renderList(buildPage([buildOccurrence({ threshold: 4, rosterCount: 3 })]));

  await app.emitSocketEvent(
    'occurrence.status',
    buildOccurrenceEvent({ status: 'confirmed', rosterCount: 4 }),
  );

  expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
});

test('opens an occurrence', async () => {
  const app = await renderList(buildPage([buildOccurrence({ title: 'Cup final' })]));

  await pressButton(/Cup final/);

  expect(app.getPathname()).toBe(`/events/${OCCURRENCE_ID}`);
});

describe('paging', () => {
  const firstPage = buildPage([buildOccurrence()], 'next');
  const secondPage = buildPage([buildOccurrence({ id: buildId(1), title: 'Cup final' })]);

  test('loads the next page at the end of the list', async () => {
    await renderList(({ params }) => (params.cursor ? secondPage : firstPage));

    expect(await screen.findByText('Cup final')).toBeOnTheScreen();
  });

  test('retries a page that failed to load', async () => {
    const app = await renderList(({ params }) => (params.cursor ? NETWORK_ERROR : firstPage));
    await screen.findByRole('button', { name: 'Retry' });
    app.server.on(LIST_ROUTE, ({ params }) => (params.cursor ? secondPage : firstPage));

    await pressButton('Retry');

    expect(await screen.findByText('Cup final')).toBeOnTheScreen();
  });
});

test('keeps the error state during a periodic refetch', async () => {
  const app = await renderList(NETWORK_ERROR);
  await screen.findByRole('button', { name: 'Retry' });
  app.server.on(LIST_ROUTE, () => new Promise(() => {}));

  await advanceTime(REFETCH_INTERVAL_MS);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
});

test('leads from an empty list to the series editor', async () => {
  const app = await renderList(buildPage([]));

  await pressButton('Add a recurring event');

  expect(app.getPathname()).toBe(`/groups/${GROUP_ID}/series/new`);
});
