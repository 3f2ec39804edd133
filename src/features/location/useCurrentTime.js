import { useSyncExternalStore } from 'react';

const RESOLUTION_MS = 10_000;

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, RESOLUTION_MS);
  return () => clearInterval(timer);
}

const getRoundedTime = () => Math.floor(Date.now() / RESOLUTION_MS) * RESOLUTION_MS;

/** Returns the time in milliseconds, and re-renders every `RESOLUTION_MS`. */
export const useCurrentTime = () => useSyncExternalStore(subscribeToClock, getRoundedTime);
