import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';
import { redeemReceipt } from './api';

/**
 * Keeps the server's entitlement in step with the store's, and the cache in step with both.
 * The query runs at start, on foreground and on reconnect, which picks up renewals and any
 * purchase whose receipt did not reach the server. A failure waits for the next run.
 */
export function useEntitlementSync() {
  const { billing } = useAdapters();
  const { user, refreshUser } = useSession();
  const queryClient = useQueryClient();
  const previousPremiumRef = useRef(user.premium);

  useQuery({
    queryKey: ['entitlement'],
    meta: { persist: false },
    async queryFn() {
      const entitlement = await billing.getEntitlement();
      if (entitlement === null) return null;
      await redeemReceipt({ receipt: entitlement.receipt });
      await refreshUser();
      return entitlement.planId;
    },
  });

  // Premium decides which groups are read-only and which notifications are available.
  useEffect(() => {
    if (previousPremiumRef.current === user.premium) return;
    previousPremiumRef.current = user.premium;
    queryClient.invalidateQueries();
  }, [user.premium, queryClient]);
}
