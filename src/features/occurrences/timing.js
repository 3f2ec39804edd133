import { useHasPassed } from '../../lib/useHasPassed';

export const hasFinalStatus = ({ status }) => status === 'cancelled' || status === 'completed';

/** @returns {'beforeRsvp' | 'rsvp' | 'live' | 'ended'} The phase on the device's clock. */
export function useClockPhase({ rsvpOpensAt, startsAt, endsAt }) {
  const hasOpened = useHasPassed(rsvpOpensAt);
  const hasStarted = useHasPassed(startsAt);
  const hasEnded = useHasPassed(endsAt);
  if (hasEnded) return 'ended';
  if (hasStarted) return 'live';
  return hasOpened ? 'rsvp' : 'beforeRsvp';
}

export function useIsLive(occurrence) {
  return (
    useClockPhase(occurrence) === 'live' && !hasFinalStatus(occurrence) && !occurrence.isNotHeld
  );
}

/** A completed occurrence has started whatever the device's clock says. */
export const useHasStarted = ({ startsAt, status }) =>
  useHasPassed(startsAt) || status === 'completed';

/** Returns `occurrence` with the `status` and `canRsvp` that it has reached by `now`. */
export function advanceStatus(occurrence, now) {
  const { rsvpOpensAt, startsAt, endsAt, isReadOnly } = occurrence;
  const hasPassed = (instant) => now >= Date.parse(instant);
  const isScheduled = occurrence.status === 'scheduled';
  if (hasFinalStatus(occurrence) || (isScheduled && !hasPassed(rsvpOpensAt))) return occurrence;
  if (hasPassed(endsAt)) return { ...occurrence, status: 'completed', canRsvp: false };
  return {
    ...occurrence,
    status: isScheduled ? 'open' : occurrence.status,
    canRsvp: !isReadOnly && !hasPassed(startsAt),
  };
}
