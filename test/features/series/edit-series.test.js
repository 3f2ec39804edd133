import { screen } from '@testing-library/react-native';

import { GROUP_ID, pressButton, SERIES_ID } from '../../support';
import { buildPreview, buildSeriesDetail, buildStart, pickDateTime, renderEditor } from './support';

const renderSeries = (handlers) =>
  renderEditor({
    route: `/series/${SERIES_ID}`,
    handlers: {
      'GET /series/{id}': buildSeriesDetail(),
      'PUT /series/{id}': buildSeriesDetail(),
      'POST /series/{id}/apply-to-retained': buildSeriesDetail(),
      'POST /series/{id}/end': null,
      ...handlers,
    },
  });

test('saves a change together with the unchanged fields', async () => {
  const app = await renderSeries();

  await pickDateTime('Start time', '20:00');
  await pressButton('Save changes');

  expect(app.server.getRequests('PUT /series/{id}')[0].body).toMatchObject({
    startLocal: '20:00',
    anchorDate: '2027-01-12',
    lat: 51.5,
  });
});

test('names the retained dates before saving', async () => {
  const preview = buildPreview({ retained: [buildStart('2027-01-26')] });

  await renderSeries({ 'POST /groups/{id}/series/preview': preview });

  expect(screen.getByText(/26.* stays as it is/)).toBeOnTheScreen();
});

test.each([
  ['Update it', 1],
  ['Leave it', 0],
])('answering "%s" for a differing date sends %i requests', async (answer, requestCount) => {
  const saved = buildSeriesDetail({ differing: [buildStart('2027-01-12')] });
  const app = await renderSeries({ 'PUT /series/{id}': saved });
  await pressButton('Save changes');

  await pressButton(answer);

  expect(app.server.getRequests('POST /series/{id}/apply-to-retained')).toHaveLength(requestCount);
  expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
});

test.each([
  ['End series', 1],
  ['Keep it', 0],
])('answering "%s" when ending sends %i requests', async (answer, requestCount) => {
  const app = await renderSeries();
  await pressButton('End this series');

  await pressButton(answer);

  expect(app.server.getRequests('POST /series/{id}/end')).toHaveLength(requestCount);
});

test('shows the optional settings that the series uses', async () => {
  await renderSeries({ 'GET /series/{id}': buildSeriesDetail({ capacity: 14 }) });

  expect(screen.getByLabelText('Spots')).toHaveDisplayValue('14');
});

test('does not edit a series that has ended', async () => {
  await renderSeries({ 'GET /series/{id}': buildSeriesDetail({ active: false }) });

  expect(screen.getByText('This series has ended')).toBeOnTheScreen();
});
