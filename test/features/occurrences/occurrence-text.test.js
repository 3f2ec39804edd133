import {
  formatRosterCaption,
  formatRosterSummary,
} from '../../../src/features/occurrences/occurrence-text';
import { buildOccurrence } from '../../support';

const CONFIRMED = { status: 'confirmed', rosterCount: 10 };

test.each([
  [{ rosterCount: 8 }, '2 more to confirm'],
  [{ status: 'scheduled' }, 'Needs 10 to confirm'],
  [{ rosterCount: 10 }, 'That’s enough'],
  [CONFIRMED, 'It’s on'],
  [{ ...CONFIRMED, capacity: 14, remainingCapacity: 4 }, 'It’s on · 4 of 14 spots left'],
  [
    { ...CONFIRMED, capacity: 11, remainingCapacity: 1, waitlistCount: 1 },
    'It’s on · 1 of 11 spots left · 1 waiting',
  ],
  [{ threshold: 0, capacity: 1, remainingCapacity: 1 }, '1 spot left'],
  [{ ...CONFIRMED, remainingCapacity: 0, waitlistCount: 3 }, 'Full · 3 waiting'],
  [{ threshold: 0 }, 'No one’s in yet'],
  [{ threshold: 0, rosterCount: 3 }, 'In so far'],
  [{ rosterCount: 8, canRsvp: false }, 'Final count'],
  [{ status: 'completed', rosterCount: 8 }, 'Final count'],
])('summarizes %j as "%s"', (fields, expected) => {
  expect(formatRosterSummary(buildOccurrence(fields))).toBe(expected);
});

test.each([
  [{ threshold: 0, rosterCount: 4, capacity: 4, remainingCapacity: 0 }, 'in · Full'],
  [{ threshold: 0, rosterCount: 3 }, 'In so far'],
  [{ ...CONFIRMED, capacity: 10, remainingCapacity: 0 }, 'Full'],
])('captions the roster label of %j with "%s"', (fields, expected) => {
  expect(formatRosterCaption(buildOccurrence(fields))).toBe(expected);
});
