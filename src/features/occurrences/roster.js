import inputLimits from '../../api/inputLimits.json';

export const MAX_GUESTS = inputLimits.RsvpInput.guests.maximum;

const isWaitlisted = (rsvp) => rsvp.waitlistPosition !== null;

/** Whether an RSVP or roster row counts toward the roster. */
export const isAttending = (rsvp) => rsvp?.answer === 'in' && !isWaitlisted(rsvp);

/** Returns what an RSVP or roster row adds to `rosterCount`. */
export const computeRosterSize = (rsvp) => (isAttending(rsvp) ? 1 + rsvp.guests : 0);

/** Returns "count/threshold", or "count" without a threshold. */
export const formatRosterLabel = ({ rosterCount, threshold }) =>
  threshold > 0 ? `${rosterCount}/${threshold}` : String(rosterCount);

/** Returns the amount by which `rosterCount` is below `threshold`. */
export const computeShortfall = ({ rosterCount, threshold }) =>
  Math.max(0, threshold - rosterCount);

export const needsAnswer = ({ canRsvp, myRsvp }) => canRsvp && !myRsvp;

const compareByUpdateTime = (left, right) =>
  Date.parse(left.updatedAt) - Date.parse(right.updatedAt);

/** Splits the `roster` of an occurrence into its four lists, each in display order. */
export function splitRoster(roster) {
  return {
    in: roster.filter(isAttending).sort(compareByUpdateTime),
    waitlist: roster
      .filter(isWaitlisted)
      .sort((left, right) => left.waitlistPosition - right.waitlistPosition),
    out: roster.filter(({ answer }) => answer === 'out').sort(compareByUpdateTime),
    noReply: roster.filter(({ answer }) => answer === null),
  };
}
