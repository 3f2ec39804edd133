import { toWallClock } from '../../lib/dates';
import { useCurrentMinute } from '../../lib/useCurrentMinute';

/** Returns the device's wall-clock time, updated every minute. */
export const useLocalTime = () => toWallClock(useCurrentMinute());
