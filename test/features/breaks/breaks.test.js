import { screen } from '@testing-library/react-native';

import {
  buildAgendaPage,
  buildAlreadySavedResponse,
  buildErrorResponse,
  buildGroupCard,
  buildGroupDetail,
  buildGroupList,
  buildOccurrence,
  buildOccurrenceDetail,
  buildSeries,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  respondInOrder,
  SERIES_ID,
} from '../../support';
import { validateSchema } from '../../support/openapi';
import { pickDateTime, pressControl } from '../series/support';

const BREAK_ID = '00000000-0000-4000-8000-00000000b001';
const CREATE_ROUTE = 'POST /groups/{id}/breaks';
const PREVIEW_ROUTE = 'POST /groups/{id}/breaks/preview';
const DELETE_ROUTE = 'DELETE /groups/{id}/breaks/{id}';

const buildBreak = (overrides) =>
  validateSchema('BreakView', {
    id: BREAK_ID,
    groupId: GROUP_ID,
    groupName: 'Tuesday Football',
    timeZone: 'Europe/London',
    seriesId: null,
    seriesLabel: null,
    startDate: '2027-02-01',
    endDate: '2027-02-14',
    title: 'Winter break',
    reason: 'Winter break',
    resumeDate: '2027-02-16',
    ...overrides,
  });

const buildBreakPreview = (overrides) => ({
  cancelledDates: ['2027-02-02', '2027-02-09'],
  oneOffTitles: [],
  resumeDate: '2027-02-16',
  ...overrides,
});

const CANCELLED_OCCURRENCE = buildOccurrence({
  title: 'Five-a-side',
  startsAt: '2027-02-02T19:00:00Z',
  status: 'cancelled',
  breakId: BREAK_ID,
});

const renderGroup = ({ route = '', handlers, ...groupFields } = {}) =>
  renderApp({
    route: `/groups/${GROUP_ID}${route}`,
    handlers: {
      'GET /groups/{id}': buildGroupDetail({
        role: 'admin',
        series: [buildSeries()],
        occurrences: [CANCELLED_OCCURRENCE],
        breaks: [buildBreak()],
        ...groupFields,
      }),
      [PREVIEW_ROUTE]: buildBreakPreview(),
      [CREATE_ROUTE]: buildBreak(),
      [DELETE_ROUTE]: null,
      ...handlers,
    },
  });

const renderForm = (options) => renderGroup({ route: '/break', ...options });

async function saveBreak(app) {
  await pressButton('Save break');
  return app.server.getRequests(CREATE_ROUTE).at(-1).body;
}

test('the form says once that the app is offline', async () => {
  const app = await renderForm();
  await app.setOnline(false);

  await pickDateTime('Last day', '2027-02-14');

  expect(screen.getAllByText(/offline/i)).toHaveLength(1);
});

describe('a break', () => {
  test('is one row in Upcoming, in place of its dates', async () => {
    await renderGroup({ role: 'member' });

    expect(screen.getByText('February 1–14 · back on Tue, Feb 16')).toBeOnTheScreen();
    expect(screen.queryByText('Five-a-side')).toBeNull();
  });

  test('names the first date back on the screen of a date that it cancels', async () => {
    const occurrence = buildOccurrenceDetail({ status: 'cancelled', breakId: BREAK_ID });

    await renderApp({
      route: `/events/${occurrence.id}`,
      handlers: {
        'GET /occurrences/{id}': occurrence,
        'GET /groups/{id}': buildGroupDetail({ breaks: [buildBreak()] }),
      },
    });

    expect(screen.getByText('February 1–14 · back on Tue, Feb 16')).toBeOnTheScreen();
  });

  test('names its series', async () => {
    const seriesLabel = 'Five-a-side (Tuesdays)';
    await renderGroup({ breaks: [buildBreak({ seriesId: SERIES_ID, seriesLabel })] });

    expect(screen.getByText('Five-a-side (Tuesdays) only')).toBeOnTheScreen();
  });

  test('is one row in Agenda, which opens the group', async () => {
    const page = { ...buildAgendaPage([CANCELLED_OCCURRENCE]), breaks: [buildBreak()] };
    const app = await renderApp({
      route: '/agenda',
      handlers: { 'GET /agenda': page, 'GET /groups/{id}': buildGroupDetail() },
    });
    expect(screen.queryByText('Five-a-side')).toBeNull();

    await pressButton(/Winter break/);

    expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
  });

  test('gives the first date back to a group without a next event', async () => {
    const items = [buildGroupCard({ nextBreak: buildBreak() })];
    await renderApp({ handlers: { 'GET /groups': buildGroupList({ items }) } });

    expect(screen.getByText('Back on Tue, Feb 16')).toBeOnTheScreen();
  });

  test('is undone by an admin after a confirmation', async () => {
    const app = await renderGroup();

    await pressButton(/Winter break/);
    await pressButton(/Undo this break/);
    await pressButton('Undo break');

    expect(app.server.getRequests(DELETE_ROUTE)[0].path).toContain(BREAK_ID);
    expect(screen.getByText('Break undone')).toBeOnTheScreen();
  });

  test.each([{ role: 'member' }, { isReadOnly: true }])('has no menu with %j', async (fields) => {
    await renderGroup(fields);

    expect(screen.queryByRole('button', { name: /Winter break/ })).toBeNull();
  });
});

describe('the form', () => {
  test('saves the dates and the reason for the whole group', async () => {
    const app = await renderForm();

    await pickDateTime('First day', '2027-02-01');
    await pickDateTime('Last day', '2027-02-14');
    await fillField('Reason', 'Winter break');

    expect(await saveBreak(app)).toEqual({
      startDate: '2027-02-01',
      endDate: '2027-02-14',
      reason: 'Winter break',
      seriesId: null,
      keepsOneOffs: false,
    });
    expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
  });

  test('moves the last day behind a later first day', async () => {
    const app = await renderForm();

    await pickDateTime('First day', '2027-08-02');

    expect((await saveBreak(app)).endDate).toBe('2027-08-08');
  });

  test('starts with the series that opened it', async () => {
    const app = await renderForm({ route: `/break?seriesId=${SERIES_ID}` });

    expect((await saveBreak(app)).seriesId).toBe(SERIES_ID);
  });

  test('shows the cancelled dates and the first date back', async () => {
    await renderForm();

    expect(screen.getByText('Feb 2, Feb 9')).toBeOnTheScreen();
    expect(screen.getByText('Back on Tue, Feb 16')).toBeOnTheScreen();
  });

  test('offers to keep the one-off events in the break', async () => {
    const preview = buildBreakPreview({ oneOffTitles: ['Party'] });
    const app = await renderForm({ handlers: { [PREVIEW_ROUTE]: preview } });

    await pressControl('switch', 'Keep one-off events');

    expect((await saveBreak(app)).keepsOneOffs).toBe(true);
  });

  test('shows a refusal before saving', async () => {
    const refusal = buildErrorResponse(409, 'break_exists', 'There’s already a break');
    await renderForm({ handlers: { [PREVIEW_ROUTE]: refusal } });

    expect(screen.getByText('There’s already a break')).toBeOnTheScreen();
  });

  test('replaces a break that was saved with other values before a lost response', async () => {
    const responses = [NETWORK_ERROR, buildAlreadySavedResponse(buildBreak()), buildBreak()];
    const app = await renderForm({ handlers: { [CREATE_ROUTE]: respondInOrder(...responses) } });
    await saveBreak(app);
    await fillField('Reason', 'Hall closed');

    expect((await saveBreak(app)).reason).toBe('Hall closed');
    expect(app.server.getRequests(DELETE_ROUTE)).toHaveLength(1);
    expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
  });
});
