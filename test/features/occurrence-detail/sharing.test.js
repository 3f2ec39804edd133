import { screen } from '@testing-library/react-native';

import { SERVER_URL } from '../../../src/api/server-url';
import {
  buildErrorResponse,
  buildOccurrence,
  buildOccurrenceDetail,
  buildAgendaPage,
  NETWORK_ERROR,
  OCCURRENCE_ID,
  pressButton,
  renderApp,
} from '../../support';
import {
  buildMemberEntry,
  DETAIL_ROUTE,
  renderOccurrenceScreen,
} from '../occurrences/render-occurrence';

const SHARE_URL = `https://regulars.test/events/${OCCURRENCE_ID}`;
const MAX_MESSAGE_LENGTH = 4_096;

const buildInEntry = (number, fields) => buildMemberEntry(number, { answer: 'in', ...fields });

async function pressShare(app) {
  await pressButton('Share event');
  return app.adapters.sharing.shareText.mock.lastCall?.[0];
}

const getShareMessage = async (fields) => pressShare(await renderOccurrenceScreen(fields));

test('sends a numbered list of who is in, with the answer link', async () => {
  const message = await getShareMessage({
    rosterCount: 2,
    roster: [
      buildInEntry(1, { note: 'Late' }),
      buildInEntry(2),
      buildMemberEntry(3, { answer: 'out' }),
      buildMemberEntry(4),
    ],
  });

  expect(message.split('\n')).toEqual([
    'Five-a-side · Tuesday Football',
    expect.stringMatching(/Jan/),
    buildOccurrence().venueName,
    '',
    'Who’s in (2/10) · 8 more to confirm',
    '1. Member 1',
    '2. Member 2',
    '',
    'In or out? Answer here:',
    SHARE_URL,
  ]);
});

test('numbers each guest', async () => {
  const roster = [buildInEntry(1, { guests: 2 }), buildInEntry(2)];

  const message = await getShareMessage({ rosterCount: 4, roster });

  expect(message).toContain('1. Member 1\n2. Guest of Member 1\n3. Guest of Member 1\n4. Member 2');
});

test('lists the waitlist separately, by position', async () => {
  const roster = [
    buildInEntry(1),
    buildInEntry(2, { waitlistPosition: 2 }),
    buildInEntry(3, { waitlistPosition: 1, guests: 1 }),
  ];

  const message = await getShareMessage({ rosterCount: 1, roster });

  expect(message).toContain('1. Member 1\n\nWaitlist\n1. Member 3 +1 guest\n2. Member 2\n');
});

test.each([
  [{ threshold: 0 }, 'Who’s in (1)'],
  [{ threshold: 1, status: 'confirmed' }, 'Who’s in (1/1) · It’s on'],
  [
    { threshold: 0, capacity: 1, remainingCapacity: 0, waitlistCount: 2 },
    'Who’s in (1) · Full · 2 waiting',
  ],
  [{ threshold: 0, status: 'completed' }, 'Who’s in (1) · Final count'],
])('states the count and status of %j', async (fields, expectedLine) => {
  const message = await getShareMessage({ rosterCount: 1, roster: [buildInEntry(1)], ...fields });

  expect(message.split('\n')).toContain(expectedLine);
});

test('says that no one is in yet', async () => {
  const message = await getShareMessage({ rosterCount: 0, threshold: 0 });

  expect(message).toContain('Who’s in (0)\nNo one yet\n');
});

test('replaces the list of a cancelled occurrence with the reason', async () => {
  const message = await getShareMessage({
    status: 'cancelled',
    cancelReason: 'Flooded pitch',
    rosterCount: 1,
    roster: [buildInEntry(1)],
  });

  expect(message.split('\n\n').slice(1)).toEqual([
    'Cancelled · Flooded pitch',
    `Details:\n${SHARE_URL}`,
  ]);
});

test.each([
  [{ status: 'scheduled', startsAt: '2027-02-02T19:00:00Z' }, /^RSVP opens .*Jan.*:$/],
  [{ startsAt: '2020-01-07T19:00:00Z', canRsvp: false }, /^Details:$/],
  [{ isReadOnly: true, canRsvp: false }, /^In or out\?/],
])('labels the link of %j with what readers can do', async (fields, expectedLabel) => {
  const message = await getShareMessage(fields);

  expect(message.split('\n').at(-2)).toMatch(expectedLabel);
});

test('keeps the number of a right-to-left name at the start of its line', async () => {
  const roster = [buildInEntry(1, { displayName: 'نور حداد', guests: 1 })];

  const message = await getShareMessage({ rosterCount: 2, roster });

  const isolatedName = '\u200E\u2068نور حداد\u2069';
  expect(message).toContain(`1. ${isolatedName}\n2. Guest of ${isolatedName}\n`);
});

describe('a very long roster', () => {
  const displayName = 'N'.repeat(60);
  const roster = Array.from({ length: 400 }, (_, index) =>
    buildInEntry(index + 1, { displayName, waitlistPosition: index < 300 ? null : index - 299 }),
  );

  test('fits into one message', async () => {
    const message = await getShareMessage({ rosterCount: 300, roster });

    expect(message.length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
  });

  test('counts the omitted names', async () => {
    const message = await getShareMessage({ rosterCount: 300, roster });

    expect(message).toContain(`38. ${displayName}\n…and 262 more\n`);
  });
});

describe('an occurrence that was opened from a list, without its roster', () => {
  async function openListedOccurrence() {
    const app = await renderApp({
      route: '/agenda',
      handlers: {
        'GET /agenda': buildAgendaPage([buildOccurrence({ rosterCount: 1, version: 5 })]),
        [DETAIL_ROUTE]: NETWORK_ERROR,
      },
    });
    await app.navigate(`/events/${OCCURRENCE_ID}`);
    return app;
  }

  test('loads the names first', async () => {
    const app = await openListedOccurrence();
    const detail = buildOccurrenceDetail({ rosterCount: 1, version: 5, roster: [buildInEntry(1)] });
    app.server.on(DETAIL_ROUTE, detail);

    expect(await pressShare(app)).toContain('1. Member 1');
  });

  test('shares the count and the link while the server is unreachable', async () => {
    const message = await pressShare(await openListedOccurrence());

    expect(message.split('\n\n').slice(1)).toEqual([
      'Who’s in (1/10) · 9 more to confirm',
      `In or out? Answer here:\n${SERVER_URL}/events/${OCCURRENCE_ID}`,
    ]);
  });

  test('shares nothing if it has been deleted', async () => {
    const app = await openListedOccurrence();
    app.server.on(DETAIL_ROUTE, buildErrorResponse(404, 'not_found', 'Not found'));

    expect(await pressShare(app)).toBeUndefined();
    expect(screen.getByText('This event isn’t available')).toBeOnTheScreen();
  });
});

test('omits names that do not add up to the count', async () => {
  const message = await getShareMessage({ rosterCount: 3, roster: [buildInEntry(1)] });

  expect(message).toContain('Who’s in (3/10) · 7 more to confirm\n\nIn or out?');
});
