import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { toWallClock } from '../../lib/dates';

const getLocalTime = () => toWallClock(Date.now());

/** Returns the device's wall-clock time, updated every minute. */
export function useLocalTime() {
  const [localTime, setLocalTime] = useState(getLocalTime);

  useEffect(() => {
    const timer = setInterval(() => setLocalTime(getLocalTime()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return localTime;
}
