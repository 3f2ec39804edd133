import { screen, userEvent } from '@testing-library/react-native';

import {
  advanceTime,
  buildErrorResponse,
  buildGroupDetail,
  buildPage,
  GROUP_ID,
  pressButton,
  settleApp,
} from '../../support';
import { ANA, ME, renderChat } from './builders';
import {
  buildDateOption,
  buildOwnVote,
  buildPollEvent,
  buildPollMessage,
  buildResult,
} from './poll-builders';

const VOTE = 'PUT /polls/{id}/vote';
const LIST_VOTERS = 'GET /polls/{id}/voters';

const renderPoll = (poll, options) =>
  renderChat({
    messages: [buildPollMessage(poll)],
    ...options,
    handlers: { [LIST_VOTERS]: buildPage([ANA]), ...options?.handlers },
  });

const getOption = (name, role = 'radio') => screen.getByRole(role, { name });

async function pressOption(name, role) {
  await userEvent.press(getOption(name, role));
  await settleApp();
}

describe('a vote', () => {
  test('shows before the response', async () => {
    await renderPoll({}, { handlers: { [VOTE]: () => new Promise(() => {}) } });

    await pressOption('Pizza, 2 votes');

    expect(getOption('Pizza, 3 votes')).toBeChecked();
  });

  test('is rolled back with the message of a refusal', async () => {
    const refusal = buildErrorResponse(409, 'poll_closed', 'This poll is closed');
    await renderPoll({}, { handlers: { [VOTE]: refusal } });

    await pressOption('Pizza, 2 votes');

    expect(getOption('Pizza, 2 votes')).not.toBeChecked();
    expect(screen.getByText('This poll is closed')).toBeOnTheScreen();
  });

  test.each([
    ['replaces the choice', false, /Curry/, [1]],
    ['is withdrawn by a second press', false, /Pizza/, []],
    ['adds to a multiple choice', true, /Curry/, [0, 1]],
  ])('%s', async (_, isMultipleChoice, name, expectedIndexes) => {
    const app = await renderPoll(
      { isMultipleChoice, myVote: buildOwnVote([0], 1) },
      { handlers: { [VOTE]: buildPollEvent(2, [1, 1]) } },
    );

    await pressOption(name, isMultipleChoice ? 'checkbox' : 'radio');

    expect(app.server.getRequests(VOTE)[0].body.optionIndexes).toEqual(expectedIndexes);
  });

  test('of another member updates the counts, and keeps the selection', async () => {
    const app = await renderPoll({ myVote: buildOwnVote([0], 1) });

    const vote = { userId: ANA.id, optionIndexes: [1], version: 2 };
    await app.emitSocketEvent('poll', buildPollEvent(2, [2, 1], vote));

    expect(getOption('Pizza, 2 votes')).toBeChecked();
    expect(getOption('Curry, 1 vote')).not.toBeChecked();
  });

  test('from another device is selected even if its event arrives late', async () => {
    const app = await renderPoll();

    await app.emitSocketEvent('poll', buildPollEvent(3, [2, 2]));
    await app.emitSocketEvent('poll', buildPollEvent(2, [2, 1], buildOwnVote([1], 2)));

    expect(getOption('Curry, 2 votes')).toBeChecked();
  });
});

test.each([
  ['offline', {}, { isOnline: false }, 'Poll · vote when online'],
  ['in a read-only group', {}, { group: { isReadOnly: true } }, 'Poll · read-only'],
  ['once closed', { result: buildResult([2, 0], { isClosed: true }) }, {}, 'Poll · closed'],
])('a poll takes no vote %s', async (_, poll, options, expectedOverline) => {
  await renderPoll(poll, options);

  expect(screen.getByText(expectedOverline)).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
  expect(getOption('Pizza, 2 votes', 'button')).toBeOnTheScreen();
});

test('a poll closes at its deadline without a request', async () => {
  const deadline = { closesAt: '2027-01-11T12:00:00Z', localClosesAt: '2027-01-11T12:00:00' };
  await renderPoll({ result: buildResult([2, 0], deadline) }, { now: '2027-01-11T11:59:50Z' });

  await advanceTime(10_000);

  expect(screen.getByText('Poll · closed')).toBeOnTheScreen();
});

test('the status line opens the names', async () => {
  await renderPoll();

  await pressButton(/See who voted/);

  expect(screen.getByText(ANA.displayName)).toBeOnTheScreen();
});

test('the author closes a poll from its menu', async () => {
  const event = { ...buildPollEvent(2, [2, 0]), result: buildResult([2, 0], { isClosed: true }) };
  await renderChat({
    messages: [buildPollMessage({}, { sender: ME })],
    handlers: { 'POST /polls/{id}/close': event },
  });

  await pressButton('React, reply and more');
  await pressButton('Close poll');
  await pressButton('Close poll');

  expect(screen.getByText('Poll · closed')).toBeOnTheScreen();
});

describe('using a date', () => {
  const options = ['2027-01-02T19:30:00', '2027-01-22T19:30:00', '2027-01-23T20:00:00'].map(
    buildDateOption,
  );
  const renderDates = (voteCounts, role = 'admin') =>
    renderPoll(
      { options, result: buildResult(voteCounts) },
      { group: { role }, handlers: { 'GET /groups/{id}': buildGroupDetail({ role }) } },
    );

  test('fills a one-off with the leading date that has not passed', async () => {
    const app = await renderDates([9, 1, 2]);

    await pressButton(/^Use .*23/);

    expect(app.getPathname()).toBe(`/groups/${GROUP_ID}/one-off`);
    expect(screen.getByDisplayValue('Team dinner')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Date, .*23/ })).toBeOnTheScreen();
  });

  test('passes the poll to the editor', async () => {
    const app = await renderDates([0, 1, 2]);

    await pressButton(/^Use .*23/);

    expect(app.getSearchParams().pollId).toBe(buildPollMessage().id);
  });

  test('lets an admin break a tie', async () => {
    const app = await renderDates([0, 2, 2]);
    await pressButton('It’s a tie: choose a date');
    await pressOption(/23/, 'tab');

    await pressButton('Use this date');

    expect(app.getSearchParams().localStartsAt).toBe('2027-01-23T20:00:00');
  });

  test('is offered neither on the poll nor in the votes once the event exists', async () => {
    const result = buildResult([0, 1, 2], { isClosed: true, isDateChosen: true });
    await renderPoll({ options, result }, { group: { role: 'admin' } });
    expect(screen.queryByRole('button', { name: /^Use / })).toBeNull();

    await pressButton(/See who voted/);

    expect(screen.queryByRole('button', { name: 'Use this date' })).toBeNull();
  });

  test.each([
    ['to a member', [0, 1, 2], 'member'],
    ['before any vote', [0, 0, 0], 'admin'],
  ])('is not offered %s', async (_, voteCounts, role) => {
    await renderDates(voteCounts, role);

    expect(screen.queryByRole('button', { name: /^Use |tie/ })).toBeNull();
  });
});
