import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildId,
  buildOccurrence,
  buildOccurrenceDetail,
  fillField,
  GROUP_ID,
  OCCURRENCE_ID,
  pressButton,
} from '../../support';
import { fillDetails, pickDateTime, renderEditor } from './support';

const renderOneOff = (result, query = '') =>
  renderEditor({
    route: `/groups/${GROUP_ID}/one-off${query}`,
    handlers: { 'POST /groups/{id}/occurrences': result },
  });

function renderOccurrenceEditor(overrides) {
  const occurrence = buildOccurrenceDetail({ role: 'admin', ...overrides });
  return renderEditor({
    route: `/events/${OCCURRENCE_ID}/edit`,
    handlers: { 'GET /occurrences/{id}': occurrence, 'PUT /occurrences/{id}': occurrence },
  });
}

test('adds a one-off on the picked date', async () => {
  const app = await renderOneOff(buildOccurrence());
  await fillDetails();
  await pickDateTime('Date', '2027-03-06');

  await pressButton('Add event');

  expect(app.server.getRequests('POST /groups/{id}/occurrences')[0].body).toMatchObject({
    title: 'Five-a-side',
    localDate: '2027-03-06',
  });
});

test('sends the poll that chose the date', async () => {
  const app = await renderOneOff(buildOccurrence(), `?pollId=${buildId(7)}`);
  await fillDetails();

  await pressButton('Add event');

  expect(app.server.getRequests('POST /groups/{id}/occurrences')[0].body.pollId).toBe(buildId(7));
});

test('shows the refusal of a past start under the date', async () => {
  const fieldErrors = { localDate: 'Choose a date and time in the future' };
  await renderOneOff(buildErrorResponse(422, 'invalid_input', 'Invalid input', fieldErrors));
  await fillDetails();

  await pressButton('Add event');

  expect(screen.getByText(fieldErrors.localDate)).toBeOnTheScreen();
});

test('saves a note without moving the occurrence', async () => {
  const app = await renderOccurrenceEditor({ startsAt: '2027-01-12T19:00:00Z' });

  await fillField('Note', 'Use the side gate');
  await pressButton('Save changes');

  expect(app.server.getRequests('PUT /occurrences/{id}')[0].body).toMatchObject({
    note: 'Use the side gate',
    localDate: '2027-01-12',
    startLocal: '19:00',
  });
});

test('returns to the Event screen after saving', async () => {
  const app = await renderOccurrenceEditor();

  await pressButton('Save changes');

  expect(app.getPathname()).toBe(`/events/${OCCURRENCE_ID}`);
});

test('refuses a note over the limit', async () => {
  await renderOccurrenceEditor();

  await fillField('Note', 'a'.repeat(501));
  await pressButton('Save changes');

  expect(screen.getByText('Use at most 500 characters')).toBeOnTheScreen();
});

test('does not edit a cancelled occurrence', async () => {
  await renderOccurrenceEditor({ status: 'cancelled' });

  expect(screen.getByText('This event is cancelled')).toBeOnTheScreen();
});
