import { screen, userEvent } from '@testing-library/react-native';

import {
  buildEditConflictResponse,
  buildErrorResponse,
  buildId,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  respondInOrder,
} from '../../support';
import { buildSheet, NAMES, PATH, renderSheet, SAVE_ROUTE, SHEET_ROUTE } from './builders';

const findCheckbox = (name) => screen.findByRole('checkbox', { name });
const toggleMember = async (name) => userEvent.press(await findCheckbox(name));
const getSavedValues = (app) =>
  app.server.getRequests(SAVE_ROUTE)[0].body.records.map(({ attended }) => attended);

test('saves an unticked member as a no-show and the rest as attended', async () => {
  const app = await renderSheet(buildSheet([null, null]));
  await toggleMember('Leo Kim');

  await pressButton('Save attendance');

  expect(getSavedValues(app)).toEqual([true, false]);
});

test('closes after saving without asking to discard', async () => {
  const app = await renderSheet(buildSheet([null]));
  await toggleMember('Ana Ruiz');

  await pressButton('Save attendance');

  expect(app.getPathname()).toBe('/');
});

test('says that saving changes balances if the event has a cost', async () => {
  await renderSheet({ ...buildSheet([true]), hasCost: true });

  expect(await screen.findByText(/saving updates what people owe/)).toBeOnTheScreen();
});

test('shows the saved marks for correction', async () => {
  await renderSheet(buildSheet([true, false]));

  expect(await findCheckbox('Ana Ruiz')).toBeChecked();
  expect(await findCheckbox('Leo Kim')).not.toBeChecked();
});

test.each([
  ['Everyone came', [false, true], 'Attended: 2'],
  ['Untick all', [true, true], 'No-show: 2'],
])('%s marks the whole list', async (buttonName, attendedValues, expectedTotal) => {
  await renderSheet(buildSheet(attendedValues));

  await pressButton(buttonName);

  expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen();
});

test('saves the members that a search hides', async () => {
  const app = await renderSheet(buildSheet(NAMES.map(() => null)));
  await fillField('Search names', 'zoe');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await toggleMember('Zoë');

  await pressButton('Save attendance');

  expect(getSavedValues(app)).toEqual([true, true, true, true, true, true, false]);
});

test('asks before discarding unsaved marks', async () => {
  const app = await renderSheet(buildSheet([null]));
  await toggleMember('Ana Ruiz');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(app.getPathname()).toBe(PATH);
});

test('keeps the marks when saving fails', async () => {
  await renderSheet(buildSheet([null]), { [SAVE_ROUTE]: NETWORK_ERROR });
  await toggleMember('Ana Ruiz');

  await pressButton('Save attendance');

  expect(await findCheckbox('Ana Ruiz')).not.toBeChecked();
});

test('keeps the marks when the list is refetched', async () => {
  const app = await renderSheet(buildSheet([null]));
  await toggleMember('Ana Ruiz');
  app.server.on(SHEET_ROUTE, buildSheet([null, null]));

  await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

  expect(await findCheckbox('Leo Kim')).toBeChecked();
  expect(await findCheckbox('Ana Ruiz')).not.toBeChecked();
});

test('offers no editing in a read-only group', async () => {
  await renderSheet(buildSheet([true], { isReadOnly: true }));

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Save attendance' })).toBeNull();
});

test('shows the empty state for an empty roster', async () => {
  await renderSheet(buildSheet([]));

  expect(await screen.findByText('Nobody said they were in')).toBeOnTheScreen();
});

test('shows the refusal for an occurrence that has not started', async () => {
  await renderSheet(buildErrorResponse(409, 'event_not_ended', 'The event has not started'));

  expect(await screen.findByText('The event has not started')).toBeOnTheScreen();
});

describe('guests', () => {
  function renderSheetWithGuests() {
    const sheet = buildSheet([null, null]);
    const [ana, leo] = sheet.entries;
    return renderSheet({ ...sheet, entries: [{ ...ana, guests: 2, rsvpGuests: 2 }, leo] });
  }

  test('are saved only for the member whose number was changed', async () => {
    const app = await renderSheetWithGuests();
    await pressButton('Decrease guests of Ana Ruiz');

    await pressButton('Save attendance');

    expect(app.server.getRequests(SAVE_ROUTE)[0].body.records).toEqual([
      { userId: buildId(0), attended: true, guests: 1 },
      { userId: buildId(1), attended: true },
    ]);
  });

  test('are not discarded without a question', async () => {
    await renderSheetWithGuests();
    await pressButton('Decrease guests of Ana Ruiz');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('have no stepper for a no-show', async () => {
    await renderSheetWithGuests();

    await toggleMember('Ana Ruiz');

    expect(screen.queryByText('Guests who came')).toBeNull();
  });
});

test('says that no-shows pay if that rule applies to the event', async () => {
  await renderSheet(buildSheet([true], { hasCost: true, chargesNoShows: true }));

  expect(await screen.findByText(/guests who didn’t come pay too/)).toBeOnTheScreen();
});

describe('another admin’s newer records', () => {
  const getLastBody = (app) => app.server.getRequests(SAVE_ROUTE).at(-1).body;

  /** The admin unticks Ana, while another has saved Ana as attended and Leo as a no-show. */
  async function saveConflictingRecords() {
    const newerSheet = buildSheet([true, false]);
    const userIds = [buildId(0), buildId(1)];
    const conflict = buildEditConflictResponse(
      { [userIds[0]]: true, [userIds[1]]: false },
      userIds,
    );
    const app = await renderSheet(buildSheet([null, null]), {
      [SAVE_ROUTE]: respondInOrder(conflict, newerSheet),
    });
    await toggleMember('Ana Ruiz');
    app.server.on(SHEET_ROUTE, newerSheet);
    await pressButton('Save attendance');
    return app;
  }

  test('are listed', async () => {
    await saveConflictingRecords();

    expect(screen.getByText('Ana Ruiz: attended')).toBeOnTheScreen();
    expect(screen.getByText('Leo Kim: no-show')).toBeOnTheScreen();
  });

  test('are replaced only for the members that the admin marked', async () => {
    const app = await saveConflictingRecords();

    await pressButton('Save attendance');

    expect(getLastBody(app)).toMatchObject({
      records: [{ attended: false }, { attended: false }],
      baseValues: { [buildId(0)]: true, [buildId(1)]: false },
    });
  });

  test('can be accepted', async () => {
    await saveConflictingRecords();

    await pressButton('Use the newer version');

    expect(await findCheckbox('Ana Ruiz')).toBeChecked();
  });
});

test('shows the refusal for a cancelled occurrence without Retry', async () => {
  await renderSheet(buildErrorResponse(409, 'event_cancelled', 'This event was cancelled'));

  expect(screen.getByText('This event was cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('does not report a save without a response as failed', async () => {
  await renderSheet(buildSheet([null]), { [SAVE_ROUTE]: NETWORK_ERROR });

  await pressButton('Save attendance');

  expect(screen.getByText(/It may have gone through/)).toBeOnTheScreen();
});
