import { act, screen } from '@testing-library/react-native';

import { advanceTime, buildOccurrenceEvent, pressButton } from '../../support';
import {
  buildMemberEntry,
  DETAIL_ROUTE,
  neverRespond,
  renderOccurrenceScreen,
} from '../occurrences/render-occurrence';

const MEMBER_COUNT = 300;
const CACHE_WRITE_DELAY_MS = 1_500;

const buildRoster = (fields) =>
  Array.from({ length: MEMBER_COUNT }, (_, index) => buildMemberEntry(index, fields));

/** Maps each mounted row's name to the props of its title, which every render replaces. */
const getTitleProps = () =>
  new Map(screen.getAllByText(/^Member \d+$/).map(({ props }) => [props.children, props]));

const listRenderedTitles = (previousProps) =>
  [...getTitleProps()]
    .filter(([name, props]) => props !== previousProps.get(name))
    .map(([name]) => name);

async function renderExpandedRoster() {
  const roster = buildRoster({ answer: 'in' });
  const app = await renderOccurrenceScreen({ role: 'admin', roster, rosterCount: MEMBER_COUNT });
  await pressButton('Show all 300');
  await advanceTime(1_000);
  return app;
}

test('renders a cached occurrence while the server has not responded', async () => {
  const app = await renderOccurrenceScreen({ rosterCount: 8 });
  await advanceTime(CACHE_WRITE_DELAY_MS);
  ['GET /me', 'GET /groups', DETAIL_ROUTE].forEach((route) => app.server.on(route, neverRespond));

  await app.restart();

  expect(screen.getByText('8/10')).toBeOnTheScreen();
});

test('mounts only the rows near the viewport', async () => {
  await renderExpandedRoster();

  expect(screen.getAllByText(/^Member \d+$/).length).toBeLessThan(MEMBER_COUNT / 3);
});

test('re-renders one row of 300 when a member adds a guest', async () => {
  const app = await renderExpandedRoster();
  const previousProps = getTitleProps();
  const entries = [buildMemberEntry(5, { answer: 'in', guests: 1 })];

  await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 301, entries }));

  expect(listRenderedTitles(previousProps)).toEqual(['Member 5']);
});

test('renders at most the row that moves into view when a member leaves the list', async () => {
  const app = await renderExpandedRoster();
  const previousProps = getTitleProps();
  const entries = [buildMemberEntry(5, { answer: 'out' })];

  await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 299, entries }));

  expect(screen.queryByText('Member 5')).not.toBeOnTheScreen();
  expect(listRenderedTitles(previousProps).length).toBeLessThanOrEqual(1);
});

test('applies a burst of 300 RSVPs without a request', async () => {
  const app = await renderOccurrenceScreen({ roster: buildRoster(), threshold: 0 });
  const requestCount = app.server.getRequests(DETAIL_ROUTE).length;
  const events = buildRoster({ answer: 'in' }).map((entry, index) =>
    buildOccurrenceEvent({ version: index + 2, rosterCount: index + 1, entries: [entry] }),
  );

  await act(async () => events.forEach((event) => app.getSocket().receive('rsvp.changed', event)));
  await advanceTime(5_000);

  expect(screen.getByText('300')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'In 300' })).toBeOnTheScreen();
  expect(app.server.getRequests(DETAIL_ROUTE)).toHaveLength(requestCount);
});
