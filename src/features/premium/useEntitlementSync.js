import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { invalidateAllGroups } from '../../api/group-cache';
import { queryKeys } from '../../api/query-keys';
import { useSyncEffect } from '../../api/useSyncEffect';
import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';
import { useRedeemEntitlement } from './purchases';

/**
 * Sends the store's receipt to the server, which applies renewals and any purchase whose receipt
 * was not delivered. A failure is retried on the next run of `useSyncEffect`.
 */
export function useEntitlementSync() {
  const { billing } = useAdapters();
  const { user } = useSession();
  const redeemEntitlement = useRedeemEntitlement();
  const queryClient = useQueryClient();
  const previousPremiumRef = useRef(user.premium);

  const { mutate: syncEntitlement } = useMutation({
    scope: { id: 'entitlement' },
    async mutationFn() {
      const entitlement = await billing.getEntitlement();
      if (entitlement !== null) await redeemEntitlement(entitlement);
    },
  });
  useSyncEffect(syncEntitlement);

  // Each group's `isReadOnly` and the notification preferences depend on `user.premium`.
  useEffect(() => {
    if (previousPremiumRef.current === user.premium) return;
    previousPremiumRef.current = user.premium;
    invalidateAllGroups(queryClient);
    queryClient.invalidateQueries({ queryKey: queryKeys.notificationPreferences });
  }, [user.premium, queryClient]);
}
