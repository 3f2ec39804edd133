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
  expect(computeMaxGuests({ capacity, remainingCapacity }, buildRsvp(rsvpFields))).toBe(expected);
});
