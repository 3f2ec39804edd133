import { screen } from '@testing-library/react-native';

import {
  buildErrorResponse,
  buildOccurrenceDetail,
  buildOccurrenceEvent,
  buildRosterEntry,
  buildRsvp,
  GROUP_ID,
  pressButton,
} from '../../support';
import {
  buildMemberEntry,
  DETAIL_ROUTE,
  pressTab,
  renderOccurrenceScreen,
} from '../occurrences/render-occurrence';

const getShownNames = () =>
  screen.queryAllByText(/^Member \d+$|\(you\)$/).map((text) => text.props.children);

describe('header', () => {
  test('names the zone when the offset of the device differs', async () => {
    await renderOccurrenceScreen({ timeZone: 'Asia/Kathmandu', utcOffsetMin: 345 });

    expect(screen.getByText(/Kathmandu time$/)).toBeOnTheScreen();
  });

  test('shows the note of the occurrence', async () => {
    await renderOccurrenceScreen({ note: 'Use the side gate' });

    expect(screen.getByText('Use the side gate')).toBeOnTheScreen();
  });

  test('shows the reason of a cancellation', async () => {
    await renderOccurrenceScreen({ status: 'cancelled', cancelReason: 'Flooded pitch' });

    expect(screen.getByText('Flooded pitch')).toBeOnTheScreen();
  });
});

describe('roster', () => {
  const roster = [
    buildMemberEntry(1, { answer: 'in', guests: 2, note: 'Bibs', isAnsweredByAdmin: true }),
    buildMemberEntry(2, { answer: 'in', waitlistPosition: 1 }),
    buildMemberEntry(3, { answer: 'out' }),
    buildMemberEntry(4),
    buildRosterEntry({ answer: 'in' }),
  ];

  test.each([
    ['In 2 + 2', ['Sam Okafor (you)', 'Member 1']],
    ['Waitlist 1', ['Member 2']],
    ['Out 1', ['Member 3']],
    ['No reply 1', ['Member 4']],
  ])('lists the members of the tab %s', async (tabName, expected) => {
    await renderOccurrenceScreen({ roster });

    await pressTab(tabName);

    expect(getShownNames().sort()).toEqual(expected.sort());
  });

  test('shows the guests, note and author of an answer', async () => {
    await renderOccurrenceScreen({ roster });

    expect(screen.getByText('+2 guests')).toBeOnTheScreen();
    expect(screen.getByText('Bibs · Answered by an admin')).toBeOnTheScreen();
  });

  test('returns to the In list when the waitlist empties', async () => {
    const app = await renderOccurrenceScreen({ roster });
    await pressTab('Waitlist 1');
    const entries = [buildMemberEntry(2, { answer: 'in' })];

    await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ entries }));

    expect(screen.getByRole('tab', { name: 'In 3 + 2' })).toBeSelected();
  });

  test('collapses a long list until it is expanded', async () => {
    const longRoster = Array.from({ length: 20 }, (_, index) =>
      buildMemberEntry(index, { answer: 'in' }),
    );
    await renderOccurrenceScreen({ roster: longRoster });
    expect(getShownNames()).toHaveLength(12);

    await pressButton('Show all 20');

    expect(getShownNames()).toHaveLength(20);
  });
});

test('updates the venue card after an edit', async () => {
  const app = await renderOccurrenceScreen();
  app.server.on(DETAIL_ROUTE, buildOccurrenceDetail({ version: 2, venueName: 'Town Hall' }));

  await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

  expect(screen.getByRole('button', { name: /^Town Hall.*directions/i })).toBeOnTheScreen();
});

describe('states', () => {
  test('loads again on Retry', async () => {
    const failure = buildErrorResponse(429, 'rate_limited', 'That failed');
    const app = await renderOccurrenceScreen({}, { handlers: { [DETAIL_ROUTE]: failure } });
    app.server.on(DETAIL_ROUTE, buildOccurrenceDetail());

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Five-a-side' })).toBeOnTheScreen();
  });

  test('replaces the content and the actions when the occurrence is deleted', async () => {
    const app = await renderOccurrenceScreen();
    app.server.on(DETAIL_ROUTE, buildErrorResponse(404, 'not_found', 'Not found'));

    await app.emitSocketEvent('group.changed', { groupId: GROUP_ID });

    expect(screen.getByText('This event isn’t available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share event' })).not.toBeOnTheScreen();
  });
});

test.each([
  ['Ana Ruiz', 'Ana Ruiz answered for you', 'Answered by Ana Ruiz'],
  [null, 'An admin answered for you', 'Answered by an admin'],
])('an answer by the admin named %s is attributed', async (adminName, caption, rosterText) => {
  await renderOccurrenceScreen({ myRsvp: buildRsvp({ isAnsweredByAdmin: true, adminName }) });

  expect(screen.getByText(caption)).toBeOnTheScreen();
  expect(screen.getByText(rosterText)).toBeOnTheScreen();
});
