import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support';
import { buildSeriesDetail, pickDateTime, renderSeries } from './support';

test('saves a change together with the unchanged fields', async () => {
  const app = await renderSeries();

  await pickDateTime('Start time', '20:00');
  await pressButton('Review changes');
  await pressButton('Save changes');

  expect(app.server.getRequests('PUT /series/{id}')[0].body).toMatchObject({
    startLocal: '20:00',
    anchorDate: '2027-01-12',
    lat: 51.5,
  });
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
