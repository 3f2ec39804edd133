import { useSyncExternalStore } from 'react';

import { version as appVersion } from '../../package.json';

/** Sent with every request and socket handshake. */
export const APP_VERSION_HEADERS = { 'Regulars-App-Version': appVersion };

const listeners = new Set();

/** @type {import('./schema').components['schemas']['UpdateRequiredResponse'] | null} */
let updateRequirement = null;

/** Stores the body of the server's refusal of this version, or null once it serves a request. */
export function setUpdateRequirement(nextRequirement) {
  updateRequirement = nextRequirement;
  listeners.forEach((listener) => listener());
}

export const getUpdateRequirement = () => updateRequirement;

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useUpdateRequirement = () => useSyncExternalStore(subscribe, getUpdateRequirement);
