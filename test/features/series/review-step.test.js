import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildAlreadySavedResponse,
  buildErrorResponse,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  respondInOrder,
  settleApp,
} from '../../support';
import {
  buildOccurrencePlan,
  buildPlan,
  buildSeriesDetail,
  buildStart,
  pickDateTime,
  pressControl,
  renderSeries,
} from './support';

const PREVIEW_ROUTE = 'POST /series/{id}/preview';
const SAVE_ROUTE = 'PUT /series/{id}';

const buildMove = (day, overrides) =>
  buildOccurrencePlan(day, {
    action: 'update',
    newStart: buildStart(`2027-01-${day + 2}`),
    changedFields: ['startsAt'],
    ...overrides,
  });

const ANSWERED = [12, 19].map((day) =>
  buildMove(day, { action: 'keep', offer: 'update', rsvpCount: 3 }),
);
const UNPAIRED = buildOccurrencePlan(26, { offer: 'cancel', rsvpCount: 1 });

async function renderReview(plan, handlers) {
  const app = await renderSeries({ [PREVIEW_ROUTE]: plan, ...handlers });
  await pickDateTime('First date', '2027-01-14');
  await pressButton('Review changes');
  return app;
}

async function saveChanges(app) {
  await pressButton('Save changes');
  return app.server.getRequests(SAVE_ROUTE).at(-1).body;
}

test('saves nothing before the review is confirmed', async () => {
  const app = await renderReview(buildPlan(ANSWERED));

  expect(app.server.getRequests(SAVE_ROUTE)).toEqual([]);
});

test('shows the new and the previous schedule', async () => {
  await renderReview(buildPlan(ANSWERED));

  expect(screen.getByText(/^Thursdays/)).toBeOnTheScreen();
  expect(screen.getByText(/^Was Tuesdays/)).toBeOnTheScreen();
});

test('saves the reviewed plan in one request and opens the group', async () => {
  const app = await renderReview(buildPlan(ANSWERED));

  const body = await saveChanges(app);

  expect(body).toMatchObject({ anchorDate: '2027-01-14', planDigest: 'digest' });
  expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
});

test('switches no answered date by default', async () => {
  const app = await renderReview(buildPlan(ANSWERED));

  expect(await saveChanges(app)).not.toHaveProperty('updatedOccurrenceIds');
});

test('switches one answered date', async () => {
  const app = await renderReview(buildPlan(ANSWERED));

  await pressControl('switch', /^Move .*19.* to .*21/);

  expect((await saveChanges(app)).updatedOccurrenceIds).toEqual([ANSWERED[1].id]);
});

test('switches all answered dates in one press, without cancelling any', async () => {
  const app = await renderReview(buildPlan([...ANSWERED, UNPAIRED]));

  await pressButton('Switch all');

  expect((await saveChanges(app)).updatedOccurrenceIds).toEqual(ANSWERED.map(({ id }) => id));
});

test('says why a switched date cannot move', async () => {
  const blocked = {
    ...ANSWERED[0],
    newStart: null,
    changedFields: [],
    stayReason: 'date_occupied',
  };
  await renderReview(({ body }) => buildPlan([body.updatedOccurrenceIds ? blocked : ANSWERED[0]]));

  await pressControl('switch', /^Move/);

  expect(screen.getByText(/Its new day already has an event/)).toBeOnTheScreen();
});

test('offers to cancel an unpaired occurrence that has RSVPs', async () => {
  const app = await renderReview(buildPlan([UNPAIRED]));

  await pressControl('switch', /^Cancel .*26/);

  expect((await saveChanges(app)).updatedOccurrenceIds).toEqual([UNPAIRED.id]);
});

test('updates the notified count after a switch', async () => {
  await renderReview(({ body }) =>
    buildPlan(ANSWERED, { notifiedCount: body.updatedOccurrenceIds ? 23 : 0 }),
  );

  await pressButton('Switch all');

  expect(screen.getByText('23 people are told')).toBeOnTheScreen();
});

test('starts from the chosen date, with the switches reset', async () => {
  const app = await renderReview(buildPlan(ANSWERED));
  await pressButton('Switch all');

  await pressButton('Change the date to start from');
  await pressControl('radio', /Jan 19|19 Jan/);

  const body = await saveChanges(app);
  expect([body.fromOccurrenceId, body.updatedOccurrenceIds]).toEqual([ANSWERED[1].id, undefined]);
});

test.each([
  ['1 date moves to Thursday', buildMove(12)],
  ['1 date is removed', buildOccurrencePlan(12, { action: 'remove' })],
  ['1 date stays as it is', buildOccurrencePlan(12, { stayReason: 'earlier' })],
  ['1 date takes the new details', buildMove(12, { newStart: null, changedFields: ['title'] })],
  ['The new start has already passed', buildOccurrencePlan(12, { stayReason: 'start_passed' })],
  ['Cup final stays', buildOccurrencePlan(30, { title: 'Cup final', stayReason: 'overridden' })],
  ['Stays cancelled', buildMove(12, { isCancelled: true })],
  [/Keeps what was set for this date/, buildMove(12, { hasOverrides: true })],
])('shows "%s"', async (expectedText, item) => {
  await renderReview(buildPlan([item]));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the added dates of a series without upcoming ones', async () => {
  await renderReview(buildPlan([], { newStarts: [buildStart('2027-01-14')] }));

  expect(screen.getByText('1 date is added')).toBeOnTheScreen();
});

test('returns to the filled-in form on the system back action', async () => {
  await renderReview(buildPlan(ANSWERED));

  await act(() => router.back());
  await settleApp();

  expect(screen.getByRole('button', { name: /^First date,.*14/ })).toBeOnTheScreen();
});

test('shows a value that the preview refuses on its field', async () => {
  const message = 'Choose another title';

  await renderReview(buildErrorResponse(422, 'invalid_input', message, { title: message }));

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Review changes' })).toBeOnTheScreen();
});

test('shows the current plan when the reviewed one is outdated', async () => {
  const plans = [buildPlan([buildMove(12)]), buildPlan(ANSWERED)];
  const refusal = buildErrorResponse(409, 'plan_outdated', 'These dates have just changed.');
  await renderReview(() => plans.shift(), { [SAVE_ROUTE]: refusal });

  await pressButton('Save changes');

  expect(screen.getByText('These dates have just changed.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Switch all' })).toBeOnTheScreen();
});

test('a retry succeeds if the attempt whose response was lost was saved', async () => {
  const respond = respondInOrder(NETWORK_ERROR, buildAlreadySavedResponse(buildSeriesDetail()));
  const app = await renderReview(buildPlan(ANSWERED), { [SAVE_ROUTE]: respond });
  await pressButton('Save changes');

  await pressButton('Save changes');

  expect(app.getPathname()).toBe(`/groups/${GROUP_ID}`);
});

test.each([
  ['2027-05-06', 1],
  ['2027-01-21', 0],
])('a first date on %s shows %i warnings of a gap', async (date, expectedCount) => {
  const earlier = buildOccurrencePlan(12, { stayReason: 'earlier' });

  await renderReview(buildPlan([earlier, buildMove(19, { newStart: buildStart(date) })]));

  expect(screen.queryAllByText(/^There are no dates between/)).toHaveLength(expectedCount);
});
