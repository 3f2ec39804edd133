import { focusManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { subscribeToGroupList } from '../api/group-cache';
import { createPersistOptions, createQueryClient } from '../api/query-client';

/** Provides the persisted query cache, and updates its focus state. */
export function QueryProvider({ children }) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  useEffect(() => subscribeToGroupList(queryClient), [queryClient]);

  useEffect(() => {
    // Android remounts the app in a process that was last in the background.
    focusManager.setFocused(AppState.currentState !== 'background');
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
