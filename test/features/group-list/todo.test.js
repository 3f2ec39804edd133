import { screen } from '@testing-library/react-native';

import {
  buildGroupCard,
  buildGroupList,
  buildOccurrence,
  buildOccurrenceEvent,
  buildRsvp,
  GROUP_ID,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
} from '../../support';

const OCCURRENCE = buildOccurrence({ rosterCount: 8, myRsvp: buildRsvp() });
const { id, title, startsAt, localStartsAt } = OCCURRENCE;

const buildItem = (kind, count = 1) => ({
  kind,
  count,
  groupId: GROUP_ID,
  occurrence: kind === 'reported_messages' ? null : { id, title, startsAt, localStartsAt },
});

const renderItems = (todoItems) =>
  renderApp({
    handlers: {
      'GET /groups': buildGroupList({
        items: [buildGroupCard({ role: 'admin' })],
        openOccurrences: [OCCURRENCE],
        todoItems,
      }),
    },
  });

test('has no section without items', async () => {
  await renderItems([]);

  expect(screen.queryByRole('heading', { name: 'To do' })).toBeNull();
  expect(screen.getByText(/all caught up/)).toBeOnTheScreen();
});

test('the greeting counts the items instead of saying "all caught up"', async () => {
  await renderItems([buildItem('reported_messages'), buildItem('unmarked_attendance')]);

  expect(screen.getByText('2 things to do.')).toBeOnTheScreen();
  expect(screen.queryByText(/all caught up/)).toBeNull();
});

test.each([
  ['unmarked_attendance', /Mark attendance/, `/events/${OCCURRENCE_ID}/attendance`],
  ['reported_messages', /Review a reported message/, `/groups/${GROUP_ID}`],
])('an item of kind %s opens its screen', async (kind, label, pathname) => {
  const app = await renderItems([buildItem(kind)]);

  await pressButton(label);

  expect(app.getPathname()).toBe(pathname);
});

test('a shortfall ends with the socket event that confirms its occurrence', async () => {
  const app = await renderItems([buildItem('shortfall', 2)]);

  await app.emitSocketEvent(
    'occurrence.status',
    buildOccurrenceEvent({ rosterCount: 10, status: 'confirmed' }),
  );

  expect(screen.getByText(/all caught up/)).toBeOnTheScreen();
});
