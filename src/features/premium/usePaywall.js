import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { queryKeys } from '../../api/query-keys';
import { useSession } from '../../contexts/session';

/**
 * `openPaywall(action)` runs `action` when the user comes back to this screen with Premium, and
 * drops it otherwise. `requirePremium(action)` skips the Paywall for a user who has Premium.
 */
export function usePaywall() {
  const queryClient = useQueryClient();
  const { user, refreshUser } = useSession();
  const pendingActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      // The cache has the purchase one render before `user` does.
      if (action && queryClient.getQueryData(queryKeys.currentUser)?.premium) action();
    }, [queryClient]),
  );

  function openPaywall(action) {
    pendingActionRef.current = action;
    // The server may have refused because Premium lapsed after the user was loaded.
    refreshUser();
    router.navigate('/paywall');
  }

  function requirePremium(action) {
    if (user.premium) {
      action();
    } else {
      openPaywall(action);
    }
  }

  return { openPaywall, requirePremium };
}
