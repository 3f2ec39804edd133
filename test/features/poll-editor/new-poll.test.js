import { screen, userEvent } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildGroupDetail,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  respondInOrder,
} from '../../support';
import { buildMessagePage, LIST_MESSAGES } from '../chat/builders';
import { buildPollMessage } from '../chat/poll-builders';

const CREATE_POLL = 'POST /groups/{id}/polls';

async function renderEditor(result = buildPollMessage()) {
  const app = await renderApp({
    route: `/groups/${GROUP_ID}/polls/new`,
    now: '2027-01-10T12:00:00Z',
    handlers: {
      'GET /groups/{id}': buildGroupDetail(),
      [LIST_MESSAGES]: buildMessagePage([]),
      [CREATE_POLL]: result,
    },
  });
  await fillField('Question', 'Team dinner');
  return app;
}

const selectDates = () => userEvent.press(screen.getByRole('radio', { name: 'Dates' }));

test('posts the options that are filled in, and returns to the chat', async () => {
  const app = await renderEditor();
  await pressButton('Add an option');
  await fillField('Option 1', 'Pizza');
  await fillField('Option 3', 'Curry');

  await pressButton('Post poll');

  expect(app.server.getRequests(CREATE_POLL)[0].body).toEqual({
    question: 'Team dinner',
    textOptions: [{ text: 'Pizza' }, { text: 'Curry' }],
    dateOptions: [],
    isMultipleChoice: false,
    deadline: null,
  });
  expect(app.getSearchParams().tab).toBe('chat');
});

test('an added date follows the last one', async () => {
  const app = await renderEditor();
  await selectDates();
  await pressButton('Add a date');

  await pressButton('Post poll');

  const { dateOptions } = app.server.getRequests(CREATE_POLL)[0].body;
  expect(dateOptions.map(({ localDate }) => localDate)).toEqual([
    '2027-01-17',
    '2027-01-18',
    '2027-01-19',
  ]);
});

test('shows the refusal of the options under them', async () => {
  const message = 'Give at least two options';
  await renderEditor(buildErrorResponse(422, 'invalid_input', message, { textOptions: message }));

  await pressButton('Post poll');

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('switching to dates clears the refusal of the texts', async () => {
  await renderEditor(buildErrorResponse(422, 'invalid_input', 'No', { textOptions: 'No' }));
  await pressButton('Post poll');

  await selectDates();

  expect(screen.queryByText('Some details above need fixing')).toBeNull();
});

test('a retry after a lost response repeats the idempotency key', async () => {
  const app = await renderEditor(respondInOrder(NETWORK_ERROR, buildPollMessage()));
  await selectDates();
  await pressButton('Post poll');

  await pressButton('Post poll');

  expect(app.server.getRequests(CREATE_POLL)).toHaveLength(2);
  expect(app.server.listIdempotencyKeys(CREATE_POLL)).toHaveLength(1);
});
