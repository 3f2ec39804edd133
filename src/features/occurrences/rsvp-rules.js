import { isAttending } from './roster';

/** Returns the key of the `splitRoster` list that an RSVP or roster row belongs to. */
export const getListName = ({ answer, waitlistPosition }) =>
  waitlistPosition === null ? (answer ?? 'noReply') : 'waitlist';

/** Returns the most guests that the server accepts from the member whose current RSVP is `rsvp`. */
export function computeMaxGuests({ capacity, remainingCapacity, guestLimit }, rsvp) {
  if (capacity === null) return Math.max(rsvp.guests, guestLimit);
  // An RSVP that is not on the roster can be waitlisted, so only `capacity` limits its guests.
  const maxGuestCount = isAttending(rsvp) ? rsvp.guests + remainingCapacity : capacity - 1;
  return Math.max(rsvp.guests, Math.min(guestLimit, maxGuestCount));
}

/** Guests from before `guestLimit` was lowered to 0 can still be removed. */
export const canChangeGuests = ({ guestLimit }, rsvp) => guestLimit > 0 || rsvp.guests > 0;
