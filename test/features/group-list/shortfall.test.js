import { act, screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupCard,
  buildGroupList,
  buildId,
  buildOccurrence,
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  buildRsvp,
  GROUP_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';
import { neverRespond, RSVP_ROUTE } from '../occurrences/render-occurrence';

const REQUEST_ROUTE = 'POST /occurrences/{id}/substitute-requests';
const MORNING = '2027-01-12T09:00:00Z';
const TONIGHT = buildOccurrence({
  rosterCount: 9,
  myRsvp: buildRsvp(),
  decidesAt: '2027-01-12T16:00:00Z',
  localDecidesAt: '2027-01-12T16:00:00',
});
const LATER = buildOccurrence({ id: buildId(2), title: 'Quiz', startsAt: '2027-01-14T20:00:00Z' });

const buildRequest = (count, nextAllowedAt = null) => ({
  recipientIds: Array.from({ length: count }, (_, index) => buildId(100 + index)),
  nextAllowedAt,
});

const buildItem = ({ id, title, startsAt, localStartsAt }, shortfall = null) => ({
  kind: 'shortfall',
  count: 1,
  groupId: GROUP_ID,
  occurrence: { id, title, startsAt, localStartsAt },
  shortfall,
});

const buildShortList = ({ occurrence = TONIGHT, request = buildRequest(7), others = [] } = {}) =>
  buildGroupList({
    items: [buildGroupCard({ role: 'admin' })],
    openOccurrences: [occurrence, ...others],
    todoItems: [
      buildItem(occurrence, { dropoutNames: ['Leo'], substituteRequest: request }),
      ...others.map((other) => buildItem(other)),
    ],
  });

const renderList = (groupList, now = MORNING) =>
  renderApp({ now: new Date(now), handlers: { 'GET /groups': groupList } });

test('the card of a short occurrence replaces its To do row', async () => {
  await renderList(buildShortList());

  expect(screen.getByRole('button', { name: /Leo dropped out.*Decides at/ })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'To do' })).toBeNull();
});

test.each([
  [MORNING, 'Tonight needs one more.'],
  ['2027-01-11T20:00:00Z', 'Tomorrow needs one more.'],
  ['2027-01-10T20:00:00Z', 'Tuesday needs one more.'],
])('at %s the greeting is "%s"', async (now, expectedText) => {
  await renderList(buildShortList(), now);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a second short occurrence is a To do row', async () => {
  await renderList(buildShortList({ others: [LATER] }));

  expect(screen.getByRole('button', { name: /Find 10 more people/ })).toBeOnTheScreen();
});

test('an admin without an answer can still answer on the card', async () => {
  const app = await renderList(buildShortList({ occurrence: { ...TONIGHT, myRsvp: null } }));
  app.server.on(RSVP_ROUTE, neverRespond);

  await pressButton('Out');

  expect(screen.getByRole('button', { name: /You’re out/ })).toBeOnTheScreen();
});

test('a request reports the number that the server asked, and cannot be repeated', async () => {
  const app = await renderList(buildShortList());
  const request = buildRequest(6, '2027-01-12T10:00:00Z');
  app.server.on(REQUEST_ROUTE, buildOccurrenceDetail({ ...TONIGHT, substituteRequest: request }));
  app.server.on('GET /groups', buildShortList({ request }));

  await pressButton('Ask 7 people');

  expect(screen.getByText('Asked 6 people')).toBeOnTheScreen();
  expect(screen.getByText(/^Asked\. You can ask again at/)).toBeOnTheScreen();
});

test('a refused request shows its reason', async () => {
  const app = await renderList(buildShortList());
  app.server.on(REQUEST_ROUTE, buildErrorResponse(409, 'request_too_soon', 'Already asked'));

  await pressButton('Ask 7 people');

  expect(screen.getByText('Already asked')).toBeOnTheScreen();
});

test('there is no button when nobody can be asked', async () => {
  await renderList(buildShortList({ request: buildRequest(0) }));

  expect(screen.getByText('There’s nobody left to ask')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Ask/ })).toBeNull();
});

test('the number to ask is refetched after a live answer', async () => {
  const app = await renderList(buildShortList());
  const occurrence = { ...TONIGHT, version: 2 };
  app.server.on('GET /groups', buildShortList({ occurrence, request: buildRequest(6) }));

  await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 9 }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await settleApp();

  expect(screen.getByRole('button', { name: 'Ask 6 people' })).toBeOnTheScreen();
});

test.each([
  ['before it starts', MORNING, TONIGHT],
  ['while it is in progress', '2027-01-12T19:30:00Z', { ...TONIGHT, canRsvp: false }],
])('the answered occurrence of today is on top %s', async (_, now, nextOccurrence) => {
  const items = [buildGroupCard({ nextOccurrence })];

  await renderList(buildGroupList({ items, openOccurrences: [LATER] }), now);

  expect(screen.getByText(/^Five-a-side ·/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Next to answer.*Quiz/ })).toBeOnTheScreen();
});

test('a group row says "Today" for an occurrence of today', async () => {
  await renderList(buildGroupList({ items: [buildGroupCard({ nextOccurrence: TONIGHT })] }));

  expect(screen.getByRole('button', { name: /Tuesday Football.*Today ·/ })).toBeOnTheScreen();
});
