import { screen } from '@testing-library/react-native';

import { buildId, buildOccurrenceDetail, buildOccurrenceEvent, pressButton } from '../../support';
import { buildMemberEntry, renderOccurrenceScreen } from '../occurrences/render-occurrence';

const MORNING = new Date('2027-01-12T09:00:00Z');
const DECISION = { decidesAt: '2027-01-12T16:00:00Z', localDecidesAt: '2027-01-12T16:00:00' };
const SHORT_FIELDS = {
  role: 'admin',
  rosterCount: 8,
  roster: [buildMemberEntry(1), buildMemberEntry(2)],
  substituteRequest: { recipientIds: [buildId(1), buildId(2)], nextAllowedAt: null },
};

test.each([
  [DECISION, /^Decides at 16:00/],
  [
    { decidesAt: '2027-01-11T18:00:00Z', localDecidesAt: '2027-01-11T18:00:00' },
    /^Decides Mon, Jan 11 at 18:00/,
  ],
])('a member sees the decision time (%#)', async (fields, expectedText) => {
  await renderOccurrenceScreen(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['without a threshold', { threshold: 0 }, MORNING],
  ['when cancelled', { status: 'cancelled' }, MORNING],
  ['once it has passed', {}, new Date('2027-01-12T16:01:00Z')],
])('the decision time is hidden %s', async (_, fields, now) => {
  await renderOccurrenceScreen({ ...DECISION, ...fields }, { now });

  expect(screen.queryByText(/^Decides/)).toBeNull();
});

test('an admin asks for players from the menu', async () => {
  const handlers = {
    'POST /occurrences/{id}/substitute-requests': buildOccurrenceDetail(SHORT_FIELDS),
  };
  await renderOccurrenceScreen(SHORT_FIELDS, { handlers });

  await pressButton('More options');
  await pressButton(/Ask for players/);
  await pressButton('Ask');

  expect(screen.getByText('Asked 2 people')).toBeOnTheScreen();
});

test('a member who answers is no longer counted', async () => {
  const app = await renderOccurrenceScreen(SHORT_FIELDS, { now: MORNING });
  const entries = [buildMemberEntry(1, { answer: 'out' })];

  await app.emitSocketEvent('rsvp.changed', buildOccurrenceEvent({ rosterCount: 8, entries }));

  expect(screen.getByRole('button', { name: /Ask for players.*1 person/ })).toBeOnTheScreen();
});

test('a confirmed occurrence does not offer to ask for players', async () => {
  const fields = { ...SHORT_FIELDS, rosterCount: 10, status: 'confirmed' };

  await renderOccurrenceScreen(fields, { now: MORNING });

  expect(screen.queryByText('Ask for players')).toBeNull();
});
