import { screen, userEvent } from '@testing-library/react-native';

import { advanceTime, buildId, fillField, NETWORK_ERROR, pressButton } from '../../support';
import { buildMember, buildMemberList } from '../members/builders';
import { buildSheet, renderSheet, SAVE_ROUTE } from './builders';

const DISMISSAL_MS = 1000;
const MEMBERS_ROUTE = 'GET /groups/{id}/members';
const LEO_ID = buildId(1);
const MEMBER_LIST = buildMemberList(
  ['Ana Ruiz', 'Leo Kim', 'Mia Lund'].map((displayName, index) =>
    buildMember({ userId: buildId(index), displayName }),
  ),
);

const renderWithMembers = (sheet, handlers) =>
  renderSheet(sheet, { [MEMBERS_ROUTE]: MEMBER_LIST, ...handlers });

const toggleLeo = () => userEvent.press(screen.getByRole('checkbox', { name: 'Leo Kim' }));
const getLastBody = (app) => app.server.getRequests(SAVE_ROUTE).at(-1).body;

async function addLeo() {
  await pressButton(/^Add someone/);
  await pressButton('Leo Kim');
  await advanceTime(DISMISSAL_MS);
}

function buildSheetWithUnlistedLeo() {
  const sheet = buildSheet([true, true]);
  const [ana, leo] = sheet.entries;
  return { ...sheet, entries: [ana, { ...leo, isUnlisted: true }] };
}

test('requests no members until Add someone is pressed', async () => {
  const app = await renderWithMembers(buildSheet([null]));

  expect(app.server.getRequests(MEMBERS_ROUTE)).toEqual([]);
});

test('offers only the members who are not on the sheet', async () => {
  await renderWithMembers(buildSheet([null]));

  await pressButton(/^Add someone/);

  expect(screen.getByRole('button', { name: 'Leo Kim' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Ana Ruiz' })).toBeNull();
});

test('searches the members', async () => {
  await renderWithMembers(buildSheet([null]));
  await pressButton(/^Add someone/);

  await fillField('Search members', 'mia');

  expect(screen.getByRole('button', { name: 'Mia Lund' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Leo Kim' })).toBeNull();
});

test.each([
  ['a roster', [null]],
  ['an empty roster', []],
])('saves an added member as attended with %s', async (_, attendedValues) => {
  const app = await renderWithMembers(buildSheet(attendedValues));
  await addLeo();

  await pressButton('Save attendance');

  expect(getLastBody(app).records).toContainEqual({ userId: LEO_ID, attended: true });
});

test('asks before discarding an added member', async () => {
  await renderWithMembers(buildSheet([true]));
  await addLeo();

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('does not count an unticked unlisted member as a no-show', async () => {
  await renderWithMembers(buildSheetWithUnlistedLeo());

  await toggleLeo();

  expect(screen.getByText('Not counted')).toBeOnTheScreen();
  expect(screen.getByLabelText('No-show: 0')).toBeOnTheScreen();
});

test('Untick all keeps an unlisted member', async () => {
  await renderWithMembers(buildSheetWithUnlistedLeo());

  await pressButton('Untick all');

  expect(screen.getByRole('checkbox', { name: 'Leo Kim' })).toBeChecked();
});

test('removes an added member without a precondition after a lost response', async () => {
  const app = await renderWithMembers(buildSheet([null]), { [SAVE_ROUTE]: NETWORK_ERROR });
  await addLeo();
  await pressButton('Save attendance');
  await toggleLeo();

  await pressButton('Save attendance');

  expect(getLastBody(app).records).toContainEqual({ userId: LEO_ID, attended: false });
  expect(getLastBody(app).baseValues).toEqual({ [buildId(0)]: null });
});
