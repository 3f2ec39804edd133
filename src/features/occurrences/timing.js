import { useIsOffline } from '../../api/connectivity';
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
  return useClockPhase(occurrence) === 'live' && !hasFinalStatus(occurrence);
}

/**
 * The server decides whenever it is reachable, so that a wrong device clock blocks no answer.
 * Offline, the cached `canRsvp` may be days old, and the device's clock is the better estimate.
 */
export function useCanRsvp(occurrence) {
  const isOffline = useIsOffline();
  const phase = useClockPhase(occurrence);
  if (!isOffline) return occurrence.canRsvp;
  return phase === 'rsvp' && !hasFinalStatus(occurrence) && !occurrence.isReadOnly;
}
