import { overlayPendingRsvps } from '../../../src/features/occurrences/pending-rsvps';
import { formatRosterLabel, splitRoster } from '../../../src/features/occurrences/roster';
import {
  buildOccurrence,
  buildRosterEntry,
  buildRsvp,
  OCCURRENCE_ID,
  USER_ID,
} from '../../support/builders';

test.each([
  [3, 4, '3/4'],
  [3, 0, '3'],
])('labels a count of %i with threshold %i as %s', (rosterCount, threshold, expected) => {
  expect(formatRosterLabel({ rosterCount, threshold })).toBe(expected);
});

test('splits a roster into ordered lists', () => {
  const late = buildRosterEntry({ answer: 'in', updatedAt: '2027-01-10T12:00:00Z' });
  const early = buildRosterEntry({ answer: 'in', updatedAt: '2027-01-10T11:00:00Z' });
  const waiting = buildRosterEntry({ answer: 'in', waitlistPosition: 1 });
  const out = buildRosterEntry({ answer: 'out' });
  const unanswered = buildRosterEntry();

  expect(splitRoster([late, waiting, unanswered, out, early])).toEqual({
    in: [early, late],
    waitlist: [waiting],
    out: [out],
    noReply: [unanswered],
  });
});

test('orders an edited answer by when it was first given', () => {
  const edited = buildRosterEntry({
    answer: 'in',
    firstAnsweredAt: '2027-01-10T10:00:00Z',
    updatedAt: '2027-01-10T12:00:00Z',
  });
  const unedited = buildRosterEntry({ answer: 'in', updatedAt: '2027-01-10T11:00:00Z' });

  expect(splitRoster([unedited, edited]).in).toEqual([edited, unedited]);
});

test.each([
  ['In', {}, { answer: 'in' }, 6],
  ['In with two guests', {}, { answer: 'in', guests: 2 }, 8],
  ['Out after In with a guest', { myRsvp: buildRsvp({ guests: 1 }) }, { answer: 'out' }, 3],
  [
    'a note on In with a guest',
    { myRsvp: buildRsvp({ guests: 1 }) },
    { answer: 'in', note: 'Late' },
    5,
  ],
  ['In when full', { capacity: 5, remainingCapacity: 0 }, { answer: 'in' }, 5],
  ['Out from the waitlist', { myRsvp: buildRsvp({ waitlistPosition: 1 }) }, { answer: 'out' }, 5],
])('predicts the roster count for a pending %s', (_, overrides, rsvp, expectedCount) => {
  const occurrence = buildOccurrence({ rosterCount: 5, ...overrides });
  const entries = [{ userId: USER_ID, occurrenceId: OCCURRENCE_ID, rsvp, queuedAt: 0 }];

  expect(overlayPendingRsvps(occurrence, entries).rosterCount).toBe(expectedCount);
});
