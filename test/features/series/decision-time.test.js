import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../support';
import { buildSeriesDetail, pressControl, renderSeries } from './support';

const renderDecision = (fields) =>
  renderSeries({ 'GET /series/{id}': buildSeriesDetail({ decisionLeadHours: 3, ...fields }) });

test('a new decision time is listed in the review', async () => {
  await renderSeries();
  await pressButton('More options');

  await pressControl('switch', 'Decision time');
  await pressButton('Review changes');

  expect(screen.getByText('Decision time: 3 hours before')).toBeOnTheScreen();
});

test.each([
  ['3', 'Decides at 16:00'],
  ['20', 'Decides at 23:00 the day before'],
  ['48', 'Decides at 19:00, 2 days before'],
])('%s hours before a start at 19:00 reads "%s"', async (leadHours, expectedText) => {
  await renderDecision();

  await fillField('Hours before', leadHours);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ threshold: 0 }, /until you set how many people are needed/],
  [{ decisionLeadHours: 168 }, /must come after RSVPs open/],
  [{ reminderLeadHours: 2 }, /before its reminder goes out/],
])('warns of %j', async (fields, expectedText) => {
  await renderDecision(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
