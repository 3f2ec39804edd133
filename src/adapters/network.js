import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The default reachability check polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

// iOS reports no change to a suspended app, so the state is read again on foreground.
AppState.addEventListener('change', (appState) => {
  if (appState === 'active') NetInfo.refresh();
});

export const network = {
  /** Calls `listener(isConnected)` now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) =>
    // `isConnected` is null while unknown, and requests must not be refused then.
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),

  /** Resolves once the listeners have the current state. */
  refresh: () => NetInfo.refresh(),
};
