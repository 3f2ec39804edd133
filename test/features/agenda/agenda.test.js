import { screen } from '@testing-library/react-native';

import { buildAgendaItems } from '../../../src/features/agenda/agenda-items';
import {
  advanceTime,
  buildErrorResponse,
  buildId,
  buildOccurrence,
  buildOccurrenceEvent,
  buildAgendaPage,
  buildRsvp,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
} from '../../support';
import { neverRespond, pressTab, RSVP_ROUTE } from '../occurrences/render-occurrence';

const FOOTBALL = buildOccurrence({ rosterCount: 8 });
const BOOK_CLUB = buildOccurrence({
  id: buildId(1),
  title: 'February read',
  startsAt: '2027-02-04T19:00:00Z',
  myRsvp: buildRsvp(),
});

const renderAgendaWith = (result) =>
  renderApp({ route: '/agenda', handlers: { 'GET /agenda': result } });
const renderAgenda = (occurrences) => renderAgendaWith(buildAgendaPage(occurrences));

test('shows months and relative days', async () => {
  await renderAgenda([FOOTBALL, BOOK_CLUB]);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(screen.getByText('February 2027')).toBeOnTheScreen();
  expect(screen.getByText('In 2 days')).toBeOnTheScreen();
});

test('names the last day of an occurrence that lasts several', async () => {
  await renderAgenda([buildOccurrence({ localEndsAt: '2027-01-14T19:00:00' })]);

  expect(screen.getByText(/^Until Thu.+14/)).toBeOnTheScreen();
});

test('lists an occurrence that started on an earlier day as happening now', async () => {
  const trip = buildOccurrence({
    startsAt: '2027-01-08T17:00:00Z',
    endsAt: '2027-01-11T17:00:00Z',
  });

  await renderAgenda([trip]);

  expect(screen.getByText('Happening now')).toBeOnTheScreen();
});

test('puts occurrences of different zones under one heading per local date', () => {
  const occurrences = [
    buildOccurrence({ id: buildId(1), startsAt: '2027-01-12T20:00:00Z', utcOffsetMin: 660 }),
    buildOccurrence({ id: buildId(2), startsAt: '2027-01-12T21:00:00Z' }),
    buildOccurrence({ id: buildId(3), startsAt: '2027-01-13T09:00:00Z' }),
  ];

  const keys = buildAgendaItems(occurrences).map(({ key }) => key);

  expect(keys).toEqual(['2027-01', '2027-01-12', buildId(2), '2027-01-13', buildId(1), buildId(3)]);
});

test.each([
  ['Needs answer 1', 'Five-a-side', 'February read'],
  ['I’m in 1', 'February read', 'Five-a-side'],
])('filters by %s', async (tabName, shownTitle, hiddenTitle) => {
  await renderAgenda([FOOTBALL, BOOK_CLUB]);

  await pressTab(tabName);

  expect(screen.getByText(shownTitle)).toBeOnTheScreen();
  expect(screen.queryByText(hiddenTitle)).not.toBeOnTheScreen();
});

test.each([
  ['Open', {}],
  ['In', { myRsvp: buildRsvp() }],
  ['Out', { myRsvp: buildRsvp({ answer: 'out' }) }],
  ['Waitlist', { myRsvp: buildRsvp({ waitlistPosition: 1 }) }],
  ['Scheduled', { status: 'scheduled' }],
  ['Cancelled', { status: 'cancelled', myRsvp: buildRsvp() }],
])('shows the badge %s', async (expected, fields) => {
  await renderAgenda([buildOccurrence(fields)]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('updates the count and the status live', async () => {
  const app = await renderAgenda([FOOTBALL]);
  const event = buildOccurrenceEvent({ status: 'confirmed', rosterCount: 10 });

  await app.emitSocketEvent('rsvp.changed', event);

  expect(screen.getByText('Tuesday Football · 10/10')).toBeOnTheScreen();
  expect(screen.getByText('It’s on')).toBeOnTheScreen();
});

test('answers in a row', async () => {
  const app = await renderAgenda([FOOTBALL]);
  app.server.on(RSVP_ROUTE, neverRespond);

  await pressButton('I’m in');

  expect(app.server.getRequests(RSVP_ROUTE)).toMatchObject([{ body: { answer: 'in' } }]);
});

test('keeps an answered row in the Needs answer filter', async () => {
  const app = await renderAgenda([FOOTBALL]);
  app.server.on(RSVP_ROUTE, neverRespond);
  await pressTab('Needs answer 1');

  await pressButton('Out');

  expect(screen.getByRole('button', { name: 'You’re out' })).toBeSelected();
});

test('opens an occurrence', async () => {
  const app = await renderAgenda([FOOTBALL]);

  await pressButton(/Five-a-side/);

  expect(app.getPathname()).toBe(`/events/${OCCURRENCE_ID}`);
});

describe('paging', () => {
  const createPager =
    (firstOccurrence, secondPage) =>
    ({ params }) =>
      params.cursor ? secondPage : buildAgendaPage([firstOccurrence], 'next');

  test('loads the next page at the end of the list', async () => {
    const march = buildOccurrence({ title: 'March read', startsAt: '2027-03-04T19:00:00Z' });
    await renderAgendaWith(createPager(BOOK_CLUB, buildAgendaPage([march])));

    expect(await screen.findByText('March read')).toBeOnTheScreen();
  });

  test('keeps the loaded rows when the next page fails', async () => {
    await renderAgendaWith(createPager(FOOTBALL, buildErrorResponse(400, 'bad_request', 'Failed')));
    await advanceTime(1_000);

    expect(screen.getByText('More events didn’t load.')).toBeOnTheScreen();
    expect(screen.getByText('Five-a-side')).toBeOnTheScreen();
  });
});

describe('empty states', () => {
  test('leads to Groups without occurrences', async () => {
    const app = await renderAgenda([]);

    await pressButton('Go to your groups');

    expect(app.getPathname()).toBe('/');
  });

  test('clears a filter without matches', async () => {
    await renderAgenda([BOOK_CLUB]);
    await pressTab('Needs answer');

    await pressButton('Show all events');

    expect(screen.getByText('February read')).toBeOnTheScreen();
  });
});
