import { screen } from '@testing-library/react-native';

import {
  buildGroupDetail,
  buildOccurrence,
  buildOccurrenceDetail,
  buildSeries,
  OCCURRENCE_ID,
  pressButton,
} from '../../support';
import { GROUP_PATH, renderGroup } from '../groups/fixtures';

const DELETE_ROUTE = 'DELETE /groups/{id}/setup-guide';
const NEW_GROUP = { role: 'admin', memberCount: 1, setupGuide: { hasPeople: false } };
const WITH_SERIES = { ...NEW_GROUP, series: [buildSeries()], occurrences: [buildOccurrence()] };
const WITH_PEOPLE = { ...WITH_SERIES, memberCount: 2, setupGuide: { hasPeople: true } };

async function renderGuide(fields, options) {
  const app = await renderGroup(fields, options);
  app.server.on('GET /occurrences/{id}', buildOccurrenceDetail());
  app.server.on(DELETE_ROUTE, () => {
    app.server.on('GET /groups/{id}', buildGroupDetail({ ...fields, setupGuide: null }));
    return null;
  });
  return app;
}

const queryGuide = () => screen.queryByRole('heading', { name: 'Get your group going' });

test('leads to a series first', async () => {
  const app = await renderGuide(NEW_GROUP);

  await pressButton('Set up a series');

  expect(app.getPathname()).toBe(`${GROUP_PATH}/series/new`);
});

test('leads to people once there is a series', async () => {
  const app = await renderGuide(WITH_SERIES);

  await pressButton('Add people');

  expect(app.getPathname()).toBe(`${GROUP_PATH}/add-people`);
});

test('counts a one-off as the first step', async () => {
  await renderGuide({ ...NEW_GROUP, occurrences: [buildOccurrence({ seriesId: null })] });

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

test('leads to the first share, which has the answer link and the invite link', async () => {
  const app = await renderGuide(WITH_PEOPLE);

  await pressButton('Share event');

  const [message] = app.adapters.sharing.shareText.mock.lastCall;
  expect(message.match(/https:\S+/g)).toEqual([
    `https://regulars.test/events/${OCCURRENCE_ID}`,
    'https://regulars.test/join/K7MQ4TXD',
  ]);
});

test('goes away after the first share', async () => {
  await renderGuide(WITH_PEOPLE);

  await pressButton('Share event');

  expect(queryGuide()).toBeNull();
});

test('allows the share before anyone has joined', async () => {
  const app = await renderGuide(WITH_SERIES);

  await pressButton(/Share your first event/);

  expect(app.adapters.sharing.shareText).toHaveBeenCalledTimes(1);
});

test('stays if the share sheet is dismissed', async () => {
  const app = await renderGuide(WITH_PEOPLE);
  app.adapters.sharing.shareText.mockResolvedValue(false);

  await pressButton('Share event');

  expect(queryGuide()).toBeOnTheScreen();
});

test('explains that the share needs an upcoming event', async () => {
  await renderGuide({ ...WITH_PEOPLE, occurrences: [] });

  expect(screen.getByText('You can share once an event is coming up.')).toBeOnTheScreen();
});

test('can be hidden', async () => {
  await renderGuide(NEW_GROUP);

  await pressButton('Hide these steps');

  expect(queryGuide()).toBeNull();
});

test('says that hiding it needs a connection', async () => {
  await renderGuide(NEW_GROUP, { isOnline: false });

  await pressButton('Hide these steps');

  expect(screen.getByText(/Connect to the internet/)).toBeOnTheScreen();
});

test('is absent from a group without one', async () => {
  await renderGuide({ ...NEW_GROUP, setupGuide: null });

  expect(queryGuide()).toBeNull();
});
