import { isAttending, MAX_GUESTS } from './roster';

/** Returns the key of the `splitRoster` list that an RSVP or roster row belongs to. */
export const getListName = ({ answer, waitlistPosition }) =>
  waitlistPosition === null ? (answer ?? 'noReply') : 'waitlist';

/** Returns the most guests that the server accepts from the member whose current RSVP is `rsvp`. */
export function computeMaxGuests({ capacity, remainingCapacity }, rsvp) {
  if (capacity === null) return MAX_GUESTS;
  // An RSVP that is not on the roster can be waitlisted, so only `capacity` limits its guests.
  const maxGuestCount = isAttending(rsvp) ? rsvp.guests + remainingCapacity : capacity - 1;
  return Math.min(MAX_GUESTS, Math.max(rsvp.guests, maxGuestCount));
}
