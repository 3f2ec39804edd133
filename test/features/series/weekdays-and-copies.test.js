import { screen } from '@testing-library/react-native';

import {
  buildAlreadySavedResponse,
  buildGroupDetail,
  buildSeries,
  NETWORK_ERROR,
  pressButton,
  respondInOrder,
} from '../../support';
import {
  buildNewSeries,
  buildPlan,
  buildSeriesDetail,
  fillDetails,
  pickDateTime,
  pressControl,
  renderEditor,
  renderSeries,
} from './support';

const CREATE_ROUTE = 'POST /groups/{id}/series';
const SECOND_SERIES_ID = '00000000-0000-4000-8000-000000005002';

async function renderTuesdayEditor(handlers) {
  const app = await renderEditor({ handlers });
  await fillDetails();
  await pickDateTime('First date', '2027-02-02');
  return app;
}

async function saveSeries(app) {
  await pressButton('Save series');
  return app.server.getRequests(CREATE_ROUTE).at(-1).body;
}

describe('weekday chips', () => {
  test.each([
    [[], '2027-02-02', []],
    [['Thursday'], '2027-02-02', [4]],
    [['Thursday', 'Thursday'], '2027-02-02', []],
    [['Thursday', 'Tuesday'], '2027-02-04', []],
    [['Tuesday'], '2027-02-02', []],
  ])('after pressing %j, save %s and %j', async (names, anchorDate, additionalWeekdays) => {
    const app = await renderTuesdayEditor();

    for (const name of names) await pressControl('checkbox', name);

    expect(await saveSeries(app)).toMatchObject({ anchorDate, additionalWeekdays });
  });

  test('do not apply to a monthly series', async () => {
    const app = await renderTuesdayEditor();
    await pressControl('checkbox', 'Thursday');

    await pressControl('radio', 'Monthly');

    expect((await saveSeries(app)).additionalWeekdays).toEqual([]);
  });

  test('are not part of an edit', async () => {
    await renderSeries();

    expect(screen.queryByRole('checkbox', { name: 'Thursday' })).toBeNull();
  });
});

describe('after a lost response', () => {
  const buildHandlers = (additionalSeriesIds) => ({
    [CREATE_ROUTE]: respondInOrder(
      NETWORK_ERROR,
      buildAlreadySavedResponse(buildNewSeries({ additionalSeriesIds })),
      buildNewSeries(),
    ),
    'POST /series/{id}/preview': buildPlan(),
    'PUT /series/{id}': buildSeriesDetail(),
    'POST /series/{id}/end': null,
  });

  test('an added weekday creates only its own series', async () => {
    const app = await renderTuesdayEditor(buildHandlers([]));
    await saveSeries(app);

    await pressControl('checkbox', 'Thursday');

    expect(await saveSeries(app)).toMatchObject({
      anchorDate: '2027-02-04',
      additionalWeekdays: [],
    });
  });

  test('a removed weekday ends its series', async () => {
    const app = await renderTuesdayEditor(buildHandlers([SECOND_SERIES_ID]));
    await pressControl('checkbox', 'Thursday');
    await saveSeries(app);

    await pressControl('checkbox', 'Thursday');
    await saveSeries(app);

    const requests = app.server.getRequests('POST /series/{id}/end');
    expect(requests).toMatchObject([{ path: expect.stringContaining(SECOND_SERIES_ID) }]);
  });
});

test('a duplicate starts with the values of its series, from an upcoming date', async () => {
  const source = buildSeries({ anchorDate: '2020-01-07', endDate: '2020-06-30', guestLimit: 2 });
  const group = buildGroupDetail({ role: 'admin', series: [source] });
  const app = await renderSeries({ 'GET /groups/{id}': group });

  await pressButton(/Duplicate/);

  const body = await saveSeries(app);
  expect(body).toMatchObject({ title: source.title, guestLimit: 2, endDate: null });
  expect(new Date(body.anchorDate).getUTCDay()).toBe(2);
  expect(Date.parse(body.anchorDate)).toBeGreaterThan(Date.now());
});

test('the guest limit is among the further options', async () => {
  const app = await renderTuesdayEditor();

  await pressButton('More options');
  await pressButton(/Decrease Guests/);

  expect((await saveSeries(app)).guestLimit).toBe(4);
});

test('the fields of a read-only editor take no input', async () => {
  const group = buildGroupDetail({ role: 'admin', isReadOnly: true });
  await renderEditor({ handlers: { 'GET /groups/{id}': group } });

  expect(screen.getByLabelText('Title')).toHaveProp('readOnly', true);
  expect(screen.getByRole('button', { name: /^First date,/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Monthly' })).toBeDisabled();
});
