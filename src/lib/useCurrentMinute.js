import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

const getCurrentMinute = () => Date.now() - (Date.now() % millisecondsInMinute);

function subscribeToMinutes(notify) {
  let timer;
  function scheduleTick() {
    timer = setTimeout(scheduleTick, getCurrentMinute() + millisecondsInMinute - Date.now());
    notify();
  }
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Returns the start of the current minute in epoch milliseconds, or null unless `isEnabled`. */
export const useCurrentMinute = (isEnabled = true) =>
  useSyncExternalStore(subscribeToMinutes, () => (isEnabled ? getCurrentMinute() : null));
