import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  buildErrorResponse,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  respondInOrder,
  settleApp,
} from '../../support';
import { buildPeriod, buildSetting, buildSettingList, IN_OCCURRENCE, PERIOD_ID } from './builders';

const LIST_ROUTE = 'GET /groups/{id}/standing-answers';
const PUT_ROUTE = 'PUT /series/{id}/standing-answer';
const CREATE_ROUTE = 'POST /me/away-periods';
const OUT_ROUTE = 'POST /me/away-periods/{id}/out-answers';

const renderScreen = (handlers, listFields) =>
  renderApp({
    route: `/groups/${GROUP_ID}/usual-answer`,
    handlers: { [LIST_ROUTE]: buildSettingList(listFields), ...handlers },
  });

const getChoice = (name) => screen.getByRole('radio', { name });

async function pressChoice(name) {
  await userEvent.press(getChoice(name));
  await settleApp();
}

async function addPeriodFrom(startDate) {
  await pressButton('Add away dates');
  await pressButton(/^First day away/);
  await fireEvent.changeText(screen.getByLabelText('First day away picker'), startDate);
  await pressButton('Done');
  await pressButton('Save');
}

describe('a standing answer', () => {
  test('is selected while it is being saved', async () => {
    const app = await renderScreen({ [PUT_ROUTE]: () => new Promise(() => {}) });

    await pressChoice(/Always in/);

    expect(getChoice(/Always in/)).toBeChecked();
    expect(app.server.getRequests(PUT_ROUTE)[0].body).toEqual({ answer: 'in' });
  });

  test('is restored if saving fails', async () => {
    await renderScreen({ [PUT_ROUTE]: NETWORK_ERROR });

    await pressChoice(/Always in/);

    expect(getChoice(/^Ask me/)).toBeChecked();
  });

  test('lists the automatic In that remains after leaving Always in', async () => {
    await renderScreen({}, { items: [buildSetting({ inOccurrences: [IN_OCCURRENCE] })] });

    expect(screen.getByText('Your answer is still In: Tue, Jan 12')).toBeOnTheScreen();
  });

  test('can only return to Ask me in a read-only group', async () => {
    await renderScreen({}, { isReadOnly: true, items: [buildSetting({ answer: 'in' })] });

    expect(getChoice(/Only if needed/)).toBeDisabled();
    expect(getChoice(/^Ask me/)).toBeEnabled();
  });

  test('says that Always in has no effect in a read-only group', async () => {
    await renderScreen({}, { isReadOnly: true, items: [buildSetting({ answer: 'in' })] });

    expect(screen.getByText(/don’t answer In for you/)).toBeOnTheScreen();
  });
});

describe('an away period', () => {
  test.each([
    [{ outCount: 1 }, 'Out for 1 event'],
    [{ outCount: 0 }, 'Applied when those dates open'],
    [{ occurrenceTitle: 'Five-a-side' }, 'Can’t make Five-a-side'],
    [{ inOccurrences: [IN_OCCURRENCE] }, 'Still in for 1 event'],
  ])('with %j is described as "%s"', async (fields, expected) => {
    await renderScreen({}, { awayPeriods: [buildPeriod(fields)] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('never ends before its first day', async () => {
    const app = await renderScreen({ [CREATE_ROUTE]: buildPeriod() });

    await addPeriodFrom('2027-01-23');

    const [{ body }] = app.server.getRequests(CREATE_ROUTE);
    expect(body).toEqual({ startDate: '2027-01-23', endDate: '2027-01-23' });
  });

  test('shows a refusal in the form', async () => {
    const message = 'These dates are already over';
    await renderScreen({
      [CREATE_ROUTE]: buildErrorResponse(422, 'invalid_input', message, { endDate: message }),
    });

    await addPeriodFrom('2027-01-23');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each([
    ['Change to Out', 1],
    ['Stay in', 0],
  ])('that covers an In offers "%s"', async (label, expectedCount) => {
    const app = await renderScreen({
      [CREATE_ROUTE]: buildPeriod({ inOccurrences: [IN_OCCURRENCE] }),
      [OUT_ROUTE]: buildPeriod(),
    });
    await addPeriodFrom('2027-01-12');

    await pressButton(label);

    expect(app.server.getRequests(OUT_ROUTE)).toHaveLength(expectedCount);
  });

  test('leaves the list when it is removed', async () => {
    const lists = [buildSettingList({ awayPeriods: [buildPeriod()] }), buildSettingList()];
    await renderScreen({
      [LIST_ROUTE]: respondInOrder(...lists),
      [`DELETE /me/away-periods/${PERIOD_ID}`]: null,
    });

    await pressButton(/^Remove/);

    expect(screen.getByText(/Going on holiday/)).toBeOnTheScreen();
  });
});
