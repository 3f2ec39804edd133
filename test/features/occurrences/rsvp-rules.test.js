import { computeMaxGuests } from '../../../src/features/occurrences/rsvp-rules';
import { buildRsvp } from '../../support';

test.each([
  ['no capacity', null, null, {}, 5],
  ['ample capacity', 20, 9, {}, 5],
  ['two remaining spots', 10, 2, { guests: 1 }, 3],
  ['a full roster', 10, 0, { guests: 2 }, 2],
  ['a waitlist entry', 4, 0, { waitlistPosition: 1 }, 3],
  ['a waitlist entry over a lowered capacity', 2, 0, { waitlistPosition: 1, guests: 3 }, 3],
])('limits the guests for %s', (_, capacity, remainingCapacity, rsvpFields, expected) => {
  const occurrence = { capacity, remainingCapacity, guestLimit: 5 };

  expect(computeMaxGuests(occurrence, buildRsvp(rsvpFields))).toBe(expected);
});

test.each([
  ['without a capacity', null, 0, 2],
  ['with ample capacity', 20, 0, 2],
  ['but keeps the guests from before it was lowered', 20, 4, 4],
])('applies the guest limit %s', (_, capacity, guests, expected) => {
  const occurrence = { capacity, remainingCapacity: capacity, guestLimit: 2 };

  expect(computeMaxGuests(occurrence, buildRsvp({ guests }))).toBe(expected);
});
