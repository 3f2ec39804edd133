import { screen } from '@testing-library/react-native';

import {
  buildAgendaPage,
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildId,
  buildOccurrence,
  buildOccurrenceDetail,
  buildPage,
  buildRosterEntry,
  GROUP_ID,
  NETWORK_ERROR,
  NOW,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';

const GROUP_ROUTE = 'GET /groups/{id}';
const GROUP_PATH = `/groups/${GROUP_ID}`;
const OCCURRENCE_PATH = `/occurrences/${OCCURRENCE_ID}`;
const NOTE = 'Bring a dark shirt';
const OCCURRENCE = buildOccurrence({ note: NOTE });
const LATER_OCCURRENCE = buildOccurrence({
  id: buildId(1),
  title: 'Cup final',
  startsAt: '2027-01-14T19:00:00Z',
});

/** Holds the responses of `bodyByRoute`, and records the requests that follow. */
function holdResponses(app, bodyByRoute) {
  const offset = app.server.requests.length;
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  for (const [route, body] of Object.entries(bodyByRoute)) {
    app.server.on(route, () => promise.then(() => body));
  }
  return {
    listPaths: () => app.server.requests.slice(offset).map(({ path }) => path),
    async release() {
      resolve();
      await settleApp();
    },
  };
}

function renderList(route, occurrence = OCCURRENCE) {
  const card = buildGroupCard({ role: 'admin', nextOccurrence: occurrence });
  // Only the list under test holds the occurrence.
  const handlersByRoute = {
    '/': { 'GET /groups': buildGroupList({ items: [card], openOccurrences: [occurrence] }) },
    '/agenda': { 'GET /agenda': buildAgendaPage([occurrence]) },
    [GROUP_PATH]: { [GROUP_ROUTE]: buildGroupDetail({ occurrences: [occurrence] }) },
    [`${GROUP_PATH}/events`]: {
      [GROUP_ROUTE]: buildGroupDetail({ role: 'admin' }),
      'GET /groups/{id}/occurrences': buildPage([occurrence]),
    },
  };
  return renderApp({ route, handlers: handlersByRoute[route] });
}

describe.each([
  ['Groups', '/'],
  ['Agenda', '/agenda'],
  ['Upcoming', GROUP_PATH],
  ['the admin list', `${GROUP_PATH}/events`],
])('an occurrence opened from %s', (_, route) => {
  async function openOccurrence() {
    const app = await renderList(route);
    const roster = [buildRosterEntry({ userId: buildId(2), displayName: 'Leo Kim', answer: 'in' })];
    const responses = holdResponses(app, {
      'GET /occurrences/{id}': buildOccurrenceDetail({ note: NOTE, roster }),
    });
    await pressButton(/Five-a-side/);
    return responses;
  }

  test('has content before the response', async () => {
    await openOccurrence();

    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('is complete after one request', async () => {
    const responses = await openOccurrence();

    await responses.release();

    expect(screen.getByText('Leo Kim')).toBeOnTheScreen();
    expect(responses.listPaths()).toEqual([OCCURRENCE_PATH]);
  });
});

test('a live occurrence requests its location shares without waiting for its detail', async () => {
  const app = await renderList('/agenda', buildOccurrence({ startsAt: NOW }));
  const responses = holdResponses(app, {
    'GET /occurrences/{id}': buildOccurrenceDetail({ startsAt: NOW }),
    'GET /occurrences/{id}/location-shares': buildPage([]),
  });

  await pressButton(/Five-a-side/);

  expect(responses.listPaths().sort()).toEqual([
    OCCURRENCE_PATH,
    `${OCCURRENCE_PATH}/location-shares`,
  ]);
});

describe('a group opened from Groups', () => {
  const GROUP = buildGroupDetail({ role: 'admin', occurrences: [OCCURRENCE, LATER_OCCURRENCE] });

  async function renderGroups(result = GROUP) {
    const card = buildGroupCard({ role: 'admin', nextOccurrence: OCCURRENCE });
    const app = await renderApp({ handlers: { 'GET /groups': buildGroupList({ items: [card] }) } });
    return { app, responses: holdResponses(app, { [GROUP_ROUTE]: result }) };
  }

  async function openGroup(result) {
    const { responses } = await renderGroups(result);
    await pressButton(/Tuesday Football/);
    return responses;
  }

  test('has its tabs and its next occurrence before the response', async () => {
    await openGroup();

    expect(screen.getByRole('tab', { name: 'Analytics' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Next up.*Five-a-side/ })).toBeOnTheScreen();
  });

  test('is complete after one request', async () => {
    const responses = await openGroup();

    await responses.release();

    expect(screen.getByText('Cup final')).toBeOnTheScreen();
    expect(responses.listPaths()).toEqual([GROUP_PATH]);
  });

  test('opens the menu that was pressed before the response', async () => {
    const responses = await openGroup();
    await pressButton('More options');

    await responses.release();

    expect(screen.getByRole('button', { name: 'Edit group' })).toBeOnTheScreen();
  });

  test('keeps its next occurrence, and offers Retry, when the request fails', async () => {
    const responses = await openGroup(NETWORK_ERROR);

    await responses.release();

    expect(screen.getByRole('button', { name: /Next up.*Five-a-side/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test.each([
    ['chat', 'messages'],
    ['members', 'members'],
    ['analytics', 'analytics'],
  ])('requests its %s tab without waiting for the group', async (tab, resource) => {
    const { app, responses } = await renderGroups();

    await app.navigate(`${GROUP_PATH}?tab=${tab}`);

    expect(responses.listPaths()).toContain(`${GROUP_PATH}/${resource}`);
  });
});
