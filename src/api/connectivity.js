import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const state = { isDeviceConnected: true, isServerReachable: true };

// `state` is the only source. The default listener could report online before `state` does.
onlineManager.setEventListener(() => undefined);

function updateState(changes) {
  Object.assign(state, changes);
  onlineManager.setOnline(state.isDeviceConnected && state.isServerReachable);
}

/** A network change also resets `isServerReachable`. */
export function setDeviceConnected(isDeviceConnected) {
  updateState({ isDeviceConnected, isServerReachable: true });
}

export function setServerReachable(isServerReachable) {
  updateState({ isServerReachable });
}

export const isDeviceConnected = () => state.isDeviceConnected;

const subscribe = (listener) => onlineManager.subscribe(listener);
const isOffline = () => !onlineManager.isOnline();

/** True without a network, and after a request without a response, until the next response. */
export const useIsOffline = () => useSyncExternalStore(subscribe, isOffline);
