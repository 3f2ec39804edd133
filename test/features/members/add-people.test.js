import { screen } from '@testing-library/react-native';

import { PREVIEW_DELAY_MS } from '../../../src/features/members/add-people/api';
import {
  advanceTime,
  buildErrorResponse,
  buildGroupDetail,
  buildUser,
  fillField,
  GROUP_ID,
  NETWORK_ERROR,
  pressButton,
  renderApp,
  settleApp,
} from '../../support';

const PREVIEW_ROUTE = 'POST /groups/{id}/member-imports/preview';
const IMPORT_ROUTE = 'POST /groups/{id}/member-imports';
const PATH = `/groups/${GROUP_ID}/add-people`;

const buildItem = (displayName, email, action, message = null) => ({
  rowNumber: 1,
  displayName,
  email,
  action,
  message,
});
const INVITEE = buildItem('Uma Roy', 'uma@example.org', 'invite');
const NAME_ONLY = buildItem('Ola Reed', null, 'name_only');
const SKIPPED = buildItem('', 'leo@example.org', 'skip', 'Already in the group');
const INVALID = buildItem('Ian Poe', 'ian@', 'invalid', 'Row 4: Enter an email address');
const RESULT = { invitedCount: 1, nameOnlyCount: 1, skippedCount: 0, deferredCount: 0 };

function renderScreen({ items = [INVITEE, NAME_ONLY], limit = 500, group, handlers, user } = {}) {
  return renderApp({
    route: PATH,
    user: buildUser({ isEmailVerified: true, ...user }),
    handlers: {
      'GET /groups/{id}': buildGroupDetail({ role: 'admin', ...group }),
      [PREVIEW_ROUTE]: { items, remainingInvitationCount: limit },
      [IMPORT_ROUTE]: RESULT,
      ...handlers,
    },
  });
}

async function pasteList(text = 'a list') {
  await fillField('Names and emails', text);
  await advanceTime(PREVIEW_DELAY_MS);
  await settleApp();
}

test('shows what happens to each row before anything is sent', async () => {
  const { server } = await renderScreen({ items: [INVITEE, NAME_ONLY, SKIPPED, INVALID] });

  await pasteList();

  for (const text of ['Invite', 'Name only', 'Skip', 'Fix', SKIPPED.message, INVALID.message]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('sends only the rows that can be added', async () => {
  const { server } = await renderScreen({ items: [INVITEE, NAME_ONLY, SKIPPED, INVALID] });
  await pasteList();

  await pressButton('Add 2 people');

  expect(server.getRequests(IMPORT_ROUTE)[0].body.items).toEqual([
    { displayName: 'Ola Reed', email: null },
    { displayName: 'Uma Roy', email: 'uma@example.org' },
  ]);
});

test('reports the result and closes once everyone is added', async () => {
  await renderScreen();
  await pasteList();

  await pressButton('Add 2 people');

  expect(await screen.findByText('1 invited · 1 added by name')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Names and emails')).toBeNull();
});

test('keeps the list while a row needs fixing', async () => {
  await renderScreen({ items: [INVITEE, INVALID] });
  await pasteList();

  await pressButton('Add 1 person');

  expect(screen.getByLabelText('Names and emails')).toHaveDisplayValue('a list');
});

test('cannot send a preview that is older than the text', async () => {
  await renderScreen();
  await pasteList();

  await fillField('Names and emails', 'another list');

  expect(screen.getByRole('button', { name: 'Add 2 people' })).toBeDisabled();
});

test('previews a chosen file', async () => {
  const { server } = await renderScreen();

  await pressButton('Choose a CSV file');

  expect(await screen.findByText('Uma Roy')).toBeOnTheScreen();
  expect(server.getRequests(PREVIEW_ROUTE)[0].body).toBeInstanceOf(FormData);
});

test('shows why a list cannot be read', async () => {
  const refusal = buildErrorResponse(422, 'unreadable_list', 'The limit is 2,000.');
  await renderScreen({ handlers: { [PREVIEW_ROUTE]: refusal } });

  await pasteList();

  expect(await screen.findByText('The limit is 2,000.')).toBeOnTheScreen();
});

test('repeats a failed import with the same idempotency key', async () => {
  const { server } = await renderScreen({ handlers: { [IMPORT_ROUTE]: NETWORK_ERROR } });
  await pasteList();

  await pressButton('Add 2 people');
  await pressButton('Add 2 people');

  const keys = server.getRequests(IMPORT_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('offers no retry once the preview shows that a failed import was saved', async () => {
  const previews = [[INVITEE], [SKIPPED]];
  const getPreview = () => ({ items: previews[0], remainingInvitationCount: 500 });
  await renderScreen({ handlers: { [PREVIEW_ROUTE]: getPreview, [IMPORT_ROUTE]: NETWORK_ERROR } });
  await pasteList();
  await pressButton('Add 1 person');

  previews.shift();
  await pasteList('the same people');

  expect(await screen.findByText(SKIPPED.message)).toBeOnTheScreen();
  expect(screen.queryByText(/try again/)).not.toBeOnTheScreen();
});

test.each([
  ['an unverified admin', { user: { isEmailVerified: false } }, /Confirm your own email/],
  ['an admin at the daily limit', { limit: 0 }, /used today’s invitations/],
])('lets %s add names only', async (_, options, explanation) => {
  await renderScreen(options);

  await pasteList();

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add 1 person' })).toBeEnabled();
});

test('refuses a member who opens its address', async () => {
  await renderScreen({ group: { role: 'member' } });

  expect(await screen.findByText('Only admins can add people to this group.')).toBeOnTheScreen();
});
