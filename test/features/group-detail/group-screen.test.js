import { screen, userEvent } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupCard,
  buildGroupList,
  buildId,
  buildOccurrence,
  buildOccurrenceEvent,
  buildPage,
  GROUP_ID,
  pressButton,
  settleApp,
} from '../../support';
import { GROUP_PATH, renderGroup } from '../groups/fixtures';

const buildOccurrenceOn = (date, fields) =>
  buildOccurrence({
    id: buildId(date.replaceAll('-', '')),
    startsAt: `${date}T19:00:00Z`,
    ...fields,
  });

const getTabNames = () => screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);

describe('tabs', () => {
  test.each([
    ['member', ['Upcoming', 'Chat', 'Members']],
    ['admin', ['Upcoming', 'Chat', 'Members', 'Analytics']],
  ])('the role %s has %j', async (role, expectedNames) => {
    await renderGroup({ role });

    expect(getTabNames()).toEqual(expectedNames);
  });

  test.each([
    ['members', 'Members'],
    ['analytics', 'Upcoming'],
    ['unknown', 'Upcoming'],
  ])('?tab=%s selects %s for a member', async (tab, expectedName) => {
    await renderGroup({}, { subpath: `?tab=${tab}` });

    expect(screen.getByRole('tab', { name: expectedName })).toBeSelected();
  });

  test('a press selects the tab', async () => {
    const app = await renderGroup();

    await userEvent.press(screen.getByRole('tab', { name: 'Members' }));
    await settleApp();

    expect(app.getSearchParams()).toEqual({ groupId: GROUP_ID, tab: 'members' });
  });

  test('Chat has the unread count', async () => {
    await renderGroup({ unreadCount: 3 });

    expect(screen.getByRole('tab', { name: 'Chat, 3 unread' })).toBeOnTheScreen();
  });
});

describe('Upcoming', () => {
  test('Next up skips a cancelled occurrence, which stays listed', async () => {
    await renderGroup({
      occurrences: [
        buildOccurrenceOn('2027-01-12', { status: 'cancelled' }),
        buildOccurrenceOn('2027-01-13', { title: 'Pub quiz' }),
      ],
    });

    expect(screen.getByRole('button', { name: /Next up.*Pub quiz/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Five-a-side.*Cancelled/ })).toBeOnTheScreen();
  });

  test('labels months, with the year when it is a later one', async () => {
    const dates = ['2027-01-12', '2027-01-19', '2027-01-26', '2027-02-02', '2028-01-04'];

    await renderGroup({ occurrences: dates.map((date) => buildOccurrenceOn(date)) });

    for (const label of ['January', 'February', 'January 2028']) {
      expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
    }
  });

  test('a row follows a socket event', async () => {
    const occurrences = [buildOccurrenceOn('2027-01-11'), buildOccurrence()];
    const app = await renderGroup({ occurrences });

    await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 3 }));

    expect(screen.getByText(/· 3\/10 · Open$/)).toBeOnTheScreen();
  });

  test('shows the description', async () => {
    await renderGroup({ description: 'Bring a dark shirt.' });

    expect(screen.getByText('Bring a dark shirt.')).toBeOnTheScreen();
  });

  test('the empty state leads an admin to the first series', async () => {
    const app = await renderGroup({ role: 'admin' });

    await pressButton('Set up a series');

    expect(app.getPathname()).toBe(`${GROUP_PATH}/series/new`);
  });

  test('the empty state offers a member no editor', async () => {
    await renderGroup();

    expect(screen.getByText('Nothing planned yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set up a series' })).toBeNull();
  });

  test('the only member is prompted to invite', async () => {
    await renderGroup({ role: 'admin', memberCount: 1 });

    await pressButton(/Invite your regulars/);

    expect(screen.getByText(/K7MQ.?4TXD/)).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const PAGE_ROUTE = 'GET /groups/{id}/occurrences';
  const FIRST_PAGE = [buildOccurrenceOn('2027-01-12'), buildOccurrenceOn('2027-01-19')];
  const LAST_PAGE = buildPage([buildOccurrenceOn('2027-03-02', { title: 'Cup final' })]);

  const renderPages = (result, nextCursor = 'second-page') =>
    renderGroup({ occurrences: FIRST_PAGE, nextCursor }, { handlers: { [PAGE_ROUTE]: result } });

  test('appends the next page at the end of the list', async () => {
    await renderPages(LAST_PAGE);

    expect(await screen.findByText('Cup final')).toBeOnTheScreen();
  });

  test('requests nothing when the first page is the last', async () => {
    const app = await renderPages(LAST_PAGE, null);

    expect(app.server.getRequests(PAGE_ROUTE)).toEqual([]);
  });

  test('Retry loads a page that failed', async () => {
    const app = await renderPages(buildErrorResponse(429, 'rate_limited', 'Try again soon'));
    await screen.findByText('More events didn’t load.');
    app.server.on(PAGE_ROUTE, LAST_PAGE);

    await pressButton('Retry');

    expect(screen.getByText('Cup final')).toBeOnTheScreen();
  });
});

test('shows a notice when the membership ends while the screen is open', async () => {
  const app = await renderGroup();
  app.server.on('GET /groups/{id}', buildErrorResponse(404, 'not_found', 'Not found'));

  await app.emitSocketEvent('membership.ended', { groupId: GROUP_ID });

  expect(screen.getByText('You’re not in this group')).toBeOnTheScreen();
  expect(screen.queryByText('Tuesday Football')).toBeNull();
});

test('names the group from the list while it loads', async () => {
  const handlers = {
    'GET /groups': buildGroupList({ items: [buildGroupCard()] }),
    'GET /groups/{id}': () => new Promise(() => {}),
  };

  await renderGroup({}, { handlers });

  expect(screen.getByRole('heading', { name: 'Tuesday Football' })).toBeOnTheScreen();
});

test('keeps the cached group under the Offline banner', async () => {
  await renderGroup({ occurrences: [buildOccurrence()] }, { isOnline: false });

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText('Five-a-side')).toBeOnTheScreen();
});

test('a read-only group offers to renew', async () => {
  const app = await renderGroup({ isReadOnly: true });

  await pressButton('Renew');

  expect(app.getPathname()).toBe('/paywall');
});
