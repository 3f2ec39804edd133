import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildGroupCard,
  buildGroupList,
  buildOccurrenceDetail,
  GROUP_ID,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';

const SEEN_ROUTE = `POST /groups/${GROUP_ID}/seen-revisions`;
const DISMISS_LABEL = 'Dismiss the changes in Tuesday Football';

const buildTimeAndVenue = (date, venueName = 'Riverside Park') => ({
  startsAt: `${date}T19:00:00Z`,
  localStartsAt: `${date}T19:00:00`,
  localEndsAt: `${date}T20:30:00`,
  utcOffsetMin: 0,
  timeZone: 'Europe/London',
  venueName,
});

const buildChange = (overrides) => ({
  revisionId: 7,
  occurrenceId: OCCURRENCE_ID,
  kind: 'moved',
  title: 'Five-a-side',
  cancelReason: '',
  previous: buildTimeAndVenue('2027-01-12'),
  current: buildTimeAndVenue('2027-01-15', 'Sports hall'),
  ...overrides,
});

function renderChanges(changes) {
  let unseenChanges = changes;
  return renderApp({
    handlers: {
      'GET /groups': () => buildGroupList({ items: [buildGroupCard({ unseenChanges })] }),
      [`GET /occurrences/${OCCURRENCE_ID}`]: buildOccurrenceDetail(),
      [SEEN_ROUTE]: () => {
        unseenChanges = [];
      },
    },
  });
}

test('a move shows the new and the old values', async () => {
  await renderChanges([buildChange()]);

  expect(screen.getByText(/^Fri.*15.*Sports hall$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Was Tue.*12.*Riverside Park$/)).toBeOnTheScreen();
});

test('a move of the pin alone says so', async () => {
  await renderChanges([buildChange({ current: buildChange().previous })]);

  expect(screen.getByText('It’s at a new place on the map')).toBeOnTheScreen();
});

test('the greeting does not call the member caught up', async () => {
  await renderChanges([buildChange()]);

  expect(screen.getByText('Plans have changed.')).toBeOnTheScreen();
});

test('a cancellation shows its reason, also after a restart', async () => {
  const app = await renderChanges([buildChange({ kind: 'cancelled', cancelReason: 'Flooded' })]);

  await app.restart();

  expect(screen.getByRole('button', { name: /Cancelled: Five-a-side.*Flooded/ })).toBeOnTheScreen();
});

test('a cancellation that a series edit moved shows the new and the old time', async () => {
  await renderChanges([buildChange({ kind: 'cancelled', cancelReason: 'Flooded' })]);

  expect(screen.getByText(/^Fri.*15/)).toBeOnTheScreen();
  expect(screen.getByText(/^Was Tue.*12/)).toBeOnTheScreen();
});

test('opening a change marks it as seen', async () => {
  const app = await renderChanges([buildChange()]);

  await pressButton(/Moved: Five-a-side/);

  expect(app.getPathname()).toBe(`/events/${OCCURRENCE_ID}`);
  expect(app.server.getRequests(SEEN_ROUTE)).toMatchObject([{ body: { revisionIds: [7] } }]);
});

async function openOccurrenceByLink() {
  await act(() => router.push(`/events/${OCCURRENCE_ID}`));
  await settleApp();
}

test('reaching the occurrence another way marks its change as seen', async () => {
  const { startsAt, localEndsAt, venueName } = buildOccurrenceDetail();
  const current = { ...buildChange().current, startsAt, localEndsAt, venueName };
  const app = await renderChanges([buildChange({ current })]);

  await openOccurrenceByLink();

  expect(app.server.getRequests(SEEN_ROUTE)).toMatchObject([{ body: { revisionIds: [7] } }]);
});

test('an occurrence that is shown without its change leaves the change unseen', async () => {
  const app = await renderChanges([buildChange()]);

  await openOccurrenceByLink();

  expect(app.server.getRequests(SEEN_ROUTE)).toEqual([]);
});

test('dismissing includes the changes that have no row', async () => {
  const app = await renderChanges([1, 2, 3, 4].map((revisionId) => buildChange({ revisionId })));

  await pressButton(DISMISS_LABEL);

  expect(app.server.getRequests(SEEN_ROUTE)[0].body).toEqual({ revisionIds: [1, 2, 3, 4] });
  expect(screen.queryByText('1 more date')).not.toBeOnTheScreen();
});

test('a dismissal made offline is sent after reconnecting', async () => {
  const app = await renderChanges([buildChange()]);
  await app.setOnline(false);
  await pressButton(DISMISS_LABEL);

  await app.setOnline(true);

  expect(app.server.getRequests(SEEN_ROUTE)).toHaveLength(1);
  expect(screen.queryByText('Moved: Five-a-side')).not.toBeOnTheScreen();
});
