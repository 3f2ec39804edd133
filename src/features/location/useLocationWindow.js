import { useHasPassed } from '../../lib/useHasPassed';
import { hasFinalStatus } from '../occurrences/timing';

/** Returns whether members can share their location for `occurrence` right now. */
export function useLocationWindow(occurrence) {
  const hasOpened = useHasPassed(occurrence.locationOpensAt);
  const hasEnded = useHasPassed(occurrence.endsAt);
  return hasOpened && !hasEnded && !hasFinalStatus(occurrence);
}
