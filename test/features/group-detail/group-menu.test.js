import { screen } from '@testing-library/react-native';

import { advanceTime, buildId, buildSeries, GROUP_ID, pressButton } from '../../support';
import { GROUP_PATH, renderGroup } from '../groups/fixtures';

const SHEET_DISMISSAL_MS = 500;
const ACTION_LABELS = [
  'Invite people',
  'Edit group',
  'Add a series',
  'Add a one-off event',
  'All events',
  'Group notifications',
  'Leave group',
  'Delete group',
];

async function openMenu(groupFields, handlers) {
  const app = await renderGroup(groupFields, { handlers, subpath: '?tab=members' });
  await pressButton('More options');
  return app;
}

async function chooseAction(name) {
  await pressButton(name);
  await advanceTime(SHEET_DISMISSAL_MS);
}

test.each([
  ['an admin', { role: 'admin' }, ACTION_LABELS],
  ['a member', { role: 'member' }, ['Leave group']],
  [
    'a read-only admin',
    { role: 'admin', isReadOnly: true },
    ['Invite people', 'All events', 'Leave group'],
  ],
  [
    'the only member of a read-only group',
    { role: 'admin', isReadOnly: true, memberCount: 1 },
    ['Invite people', 'All events', 'Delete group'],
  ],
])('lists the actions of %s', async (_, groupFields, expectedLabels) => {
  await openMenu(groupFields);

  const labels = ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }));

  expect(labels).toEqual(expectedLabels);
});

test.each([
  ['Edit group', '/edit'],
  ['Add a series', '/series/new'],
  ['Add a one-off event', '/one-off'],
  ['All events', '/events'],
  ['Group notifications', '/notifications'],
])('%s opens %s', async (label, subpath) => {
  const app = await openMenu({ role: 'admin' });

  await chooseAction(label);

  expect(app.getPathname()).toBe(`${GROUP_PATH}${subpath}`);
});

test('series with the same title are distinguished by their schedule', async () => {
  const thursdaySeries = buildSeries({ id: buildId(2), anchorDate: '2027-01-14' });
  const app = await openMenu({ role: 'admin', series: [buildSeries(), thursdaySeries] });
  await chooseAction('Series');

  await chooseAction(/Thursdays/);

  expect(app.getPathname()).toBe(`/series/${thursdaySeries.id}`);
});

test('leaving returns to Groups', async () => {
  const app = await openMenu({}, { 'POST /groups/{id}/leave': null });
  await chooseAction('Leave group');

  await chooseAction('Leave');

  expect(app.server.getRequests('POST /groups/{id}/leave')).toHaveLength(1);
  expect(app.getPathname()).toBe('/');
});

test('Leave opens Members for the last admin, who has to promote a member first', async () => {
  const app = await renderGroup({ role: 'admin', isLastAdmin: true });
  await pressButton('More options');

  await chooseAction(/Leave group.*make someone else an admin/);

  expect(app.getSearchParams().tab).toBe('members');
  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});

test.each([
  [/^Mute group/, false, 'Tuesday Football is muted'],
  [/^Unmute group/, true, 'Tuesday Football is no longer muted'],
])('%s saves the choice of a read-only member too', async (label, isMuted, expectedToast) => {
  const route = `PUT /groups/${GROUP_ID}/mute`;
  const app = await openMenu({ isMuted, isReadOnly: true }, { [route]: () => {} });

  await chooseAction(label);

  expect(app.server.getRequests(route)).toMatchObject([{ body: { isMuted: !isMuted } }]);
  expect(screen.getByText(expectedToast)).toBeOnTheScreen();
});

test.each([
  ['admin', 'Only hear about announcements, reports, and changes to events you’re in'],
  ['member', 'Only hear about announcements, and changes to events you’re in'],
])('the mute action says what the role %s still receives', async (role, expectedHint) => {
  await openMenu({ role });

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});
