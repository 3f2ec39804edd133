import sortBy from 'lodash/sortBy';
import inputLimits from '../../api/inputLimits.json';

export const MAX_GUESTS = inputLimits.RsvpInput.guests.maximum;

const isOut = (rsvp) => rsvp.answer === 'out';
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

const getAnswerTime = (rsvp) => Date.parse(rsvp.firstAnsweredAt ?? rsvp.updatedAt);

/** Splits the `roster` of an occurrence into its four lists, each in display order. */
export function splitRoster(roster) {
  return {
    in: sortBy(roster.filter(isAttending), getAnswerTime),
    waitlist: sortBy(roster.filter(isWaitlisted), 'waitlistPosition'),
    out: sortBy(roster.filter(isOut), getAnswerTime),
    noReply: roster.filter(({ answer }) => answer === null),
  };
}
