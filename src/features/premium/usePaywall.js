import { useQueryClient } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { queryKeys } from '../../api/query-keys';
import { useSession } from '../../contexts/session';

let isGroupLimitLifted = false;

/** Called by the Paywall when the user has left their last group, before it closes. */
export function markGroupLimitLifted() {
  isGroupLimitLifted = true;
}

/**
 * `openPaywall(action)` runs `action` if the user has Premium when this screen regains focus, and
 * discards it otherwise. `requirePremium(action)` skips the Paywall for a user who has Premium.
 * `openGroupLimitPaywall(action, inviteCode)` also runs `action` if the user has left their groups.
 */
export function usePaywall() {
  const queryClient = useQueryClient();
  const { user, refreshUser } = useSession();
  const pendingActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      // The cached `premium` is updated one render before `user.premium`.
      const hasPremium = queryClient.getQueryData(queryKeys.currentUser)?.premium;
      if (hasPremium || isGroupLimitLifted) action?.();
    }, [queryClient]),
  );

  function openPaywall(action, params) {
    pendingActionRef.current = action;
    isGroupLimitLifted = false;
    // The server may have refused because Premium lapsed after the user was loaded.
    refreshUser();
    router.navigate({ pathname: '/paywall', params });
  }

  const openGroupLimitPaywall = (action, inviteCode) =>
    openPaywall(action, { reason: 'groupLimit', inviteCode });

  function requirePremium(action) {
    if (user.premium) {
      action();
    } else {
      openPaywall(action);
    }
  }

  return { openPaywall, openGroupLimitPaywall, requirePremium };
}
