import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupCard,
  buildGroupList,
  buildId,
  buildOccurrence,
  buildOccurrenceEvent,
  buildRsvp,
  buildUser,
  GROUP_ID,
  pressButton,
  renderApp,
} from '../../support';
import { createUpgradeHandlers } from '../premium/fixtures';

const FIRST_OCCURRENCE = buildOccurrence({ rosterCount: 8 });
const SECOND_OCCURRENCE = buildOccurrence({
  id: buildId(2),
  title: 'Pub quiz',
  startsAt: '2027-01-14T20:00:00Z',
});

const buildListWithGroup = ({ group, ...fields } = {}) =>
  buildGroupList({ items: [buildGroupCard(group)], ...fields });

const renderGroupList = (listFields, options) =>
  renderApp({ handlers: { 'GET /groups': buildListWithGroup(listFields) }, ...options });

const getGroupRow = () => screen.getByRole('button', { name: /Tuesday Football/ });

test.each([
  ['Create group', '/groups/new'],
  ['Join by code', '/join'],
])('%s in the empty state opens %s', async (label, pathname) => {
  const app = await renderApp();

  await pressButton(label);

  expect(app.getPathname()).toBe(pathname);
});

test.each([
  [9, 'Morning, Sam'],
  [12, 'Afternoon, Sam'],
  [18, 'Evening, Sam'],
  [1, 'Evening, Sam'],
])('at %i:00 the greeting is "%s"', async (hour, greeting) => {
  await renderGroupList({}, { now: new Date(2027, 0, 10, hour) });

  expect(screen.getByRole('heading', { name: greeting })).toBeOnTheScreen();
});

test('asks an unverified user to confirm the address', async () => {
  await renderGroupList({}, { user: buildUser({ isEmailVerified: false }) });

  expect(screen.getByText('Confirm your email')).toBeOnTheScreen();
});

test('Retry loads the list after an error', async () => {
  const app = await renderApp({
    handlers: { 'GET /groups': buildErrorResponse(429, 'rate_limited', 'Try again soon') },
  });
  app.server.on('GET /groups', buildListWithGroup());

  await pressButton('Retry');

  expect(getGroupRow()).toBeOnTheScreen();
});

describe('a group row', () => {
  test('opens its group', async () => {
    const app = await renderGroupList();

    await pressButton(/Tuesday Football/);

    expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
  });

  test.each([
    [{ nextOccurrence: FIRST_OCCURRENCE }, /· Open8\/10Reply/],
    [{ nextOccurrence: { ...FIRST_OCCURRENCE, myRsvp: buildRsvp() } }, /· Open8\/10In/],
    [{ nextOccurrence: { ...FIRST_OCCURRENCE, threshold: 0 } }, /8 inReply/],
    [{ nextOccurrence: null }, /Nothing planned/],
    [{ unreadCount: 3 }, /3 new messages/],
    [{ unreadCount: 100 }, /99\+ new messages/],
    [{ isReadOnly: true }, /Read-only/],
  ])('shows its state (%#): %s', async (group, expectedText) => {
    await renderGroupList({ group });

    expect(getGroupRow()).toHaveTextContent(expectedText);
  });

  test('follows a socket event', async () => {
    const app = await renderGroupList({ group: { nextOccurrence: FIRST_OCCURRENCE } });

    await app.emitSocketEvent(
      'occurrence.status',
      buildOccurrenceEvent({ rosterCount: 10, status: 'confirmed' }),
    );

    expect(getGroupRow()).toHaveTextContent(/· Confirmed10\/10/);
  });
});

describe('the answer request', () => {
  const renderRequests = (openOccurrences = [FIRST_OCCURRENCE, SECOND_OCCURRENCE]) =>
    renderGroupList({ openOccurrences }, { isOnline: false });

  test('counts the unanswered occurrences', async () => {
    await renderRequests();

    expect(screen.getByText('2 events need your answer.')).toBeOnTheScreen();
  });

  test('skips an occurrence that is answered', async () => {
    await renderRequests([{ ...FIRST_OCCURRENCE, myRsvp: buildRsvp() }, SECOND_OCCURRENCE]);

    expect(screen.getByText(/^Pub quiz/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Five-a-side/)).toBeNull();
  });

  test('keeps the answer visible after the tap', async () => {
    await renderRequests();

    await pressButton('I’m in');

    expect(screen.getByRole('button', { name: /You’re in/ })).toBeOnTheScreen();
  });

  test('offers the next occurrence after an answer', async () => {
    await renderRequests();
    await pressButton('I’m in');

    await pressButton(/Next to answer/);

    expect(screen.getByText(/^Pub quiz/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I’m in' })).toBeOnTheScreen();
  });

  test('shows the next occurrence when the screen regains focus', async () => {
    const app = await renderRequests();
    await pressButton('Out');

    await app.navigate('/join');
    await app.goBack();

    expect(screen.getByRole('button', { name: 'Out' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Five-a-side/)).toBeNull();
  });

  test('shows the soonest answer when none is missing', async () => {
    await renderRequests([{ ...FIRST_OCCURRENCE, myRsvp: buildRsvp() }]);

    expect(screen.getByText(/all caught up/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /You’re in/ })).toBeOnTheScreen();
  });
});

describe.each([
  ['Create group', '/groups/new'],
  ['Join by code', '/join'],
])('%s at the free limit', (label, pathname) => {
  const renderAtLimit = () =>
    renderApp({
      handlers: {
        ...createUpgradeHandlers(),
        'GET /groups': buildListWithGroup({ canAddGroup: false }),
      },
    });

  test('opens the Paywall', async () => {
    const app = await renderAtLimit();

    await pressButton(label);

    expect(app.getPathname()).toBe('/paywall');
  });

  test('continues after a purchase', async () => {
    const app = await renderAtLimit();
    await pressButton(label);

    await pressButton(/^Continue/);

    expect(app.getPathname()).toBe(pathname);
  });
});

test('a muted group has a badge', async () => {
  await renderGroupList({ group: { isMuted: true } });

  expect(getGroupRow()).toHaveTextContent(/Muted/);
});
