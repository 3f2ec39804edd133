import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { setDeviceConnected } from '../api/connectivity';
import { subscribeToGroupList } from '../api/group-cache';
import { createPersistOptions, createQueryClient } from '../api/query-client';
import { useAdapters } from './adapters';

/** Provides the persisted query cache, and updates its online and focus state. */
export function QueryProvider({ children }) {
  const { network } = useAdapters();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => network.subscribe(setDeviceConnected), [network]);
  useEffect(() => subscribeToGroupList(queryClient), [queryClient]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
