import { isAttending, MAX_GUESTS } from './roster';

/** Returns the key of the `splitRoster` list that an RSVP or roster row belongs to. */
export const getListName = ({ answer, waitlistPosition }) =>
  waitlistPosition === null ? (answer ?? 'noReply') : 'waitlist';

/** Returns the most guests that the server accepts from the member whose current RSVP is `rsvp`. */
export function computeMaxGuests({ capacity, remainingCapacity }, rsvp) {
  if (capacity === null) return MAX_GUESTS;
  // A party that is not on the roster may wait for room, so it only has to fit the capacity.
  const fittingGuests = isAttending(rsvp) ? rsvp.guests + remainingCapacity : capacity - 1;
  return Math.min(MAX_GUESTS, Math.max(rsvp.guests, fittingGuests));
}
