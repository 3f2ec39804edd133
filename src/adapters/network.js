import NetInfo from '@react-native-community/netinfo';

// The default reachability check polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` now and on each change. Returns the unsubscribe function. */
  subscribe: (listener) =>
    // `isConnected` is null while unknown, and requests must not be refused then.
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
