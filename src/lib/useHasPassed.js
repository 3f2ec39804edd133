import { useCallback, useSyncExternalStore } from 'react';

// Timers pause while the device sleeps and overflow after 24 days, so a long wait is split up.
const MAX_TIMEOUT_MS = 60_000;

/** Returns whether the device's clock has reached `instant`, and re-renders when it does. */
export function useHasPassed(instant) {
  const instantMs = Date.parse(instant);

  const subscribe = useCallback(
    (notify) => {
      let timer;
      function checkClock() {
        const remainingMs = instantMs - Date.now();
        if (remainingMs > 0) timer = setTimeout(checkClock, Math.min(remainingMs, MAX_TIMEOUT_MS));
        else notify();
      }
      checkClock();
      return () => clearTimeout(timer);
    },
    [instantMs],
  );

  return useSyncExternalStore(subscribe, () => Date.now() >= instantMs);
}
