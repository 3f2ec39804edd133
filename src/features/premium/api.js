import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';

/** @typedef {import('../../api/schema').components['schemas']} Schemas */

const CALENDAR_FEED_KEY = ['calendarFeed'];

/** @type {(body: Schemas['ReceiptInput']) => Promise<Schemas['UserView']>} */
export const redeemReceipt = (body) => apiClient.post('/me/receipts', body);

/** @type {() => Promise<Schemas['CalendarFeedView']>} */
const fetchCalendarFeed = () => apiClient.get('/me/calendar-feed');

/** @type {() => Promise<Schemas['CalendarFeedView']>} */
const rotateCalendarFeed = () => apiClient.post('/me/calendar-feed/rotate');

export function usePlans() {
  const { billing } = useAdapters();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    meta: { persist: false },
  });
}

/** Returns a function that has the server decide on an entitlement, and names the outcome. */
function useActivateEntitlement() {
  const { setUser } = useSession();

  return async function activateEntitlement({ receipt }) {
    const user = await redeemReceipt({ receipt }).catch((error) => {
      if (error instanceof ApiError && error.isTransient) return null;
      throw error;
    });
    if (user === null) return 'unconfirmed';
    setUser(user);
    return user.premium ? 'active' : 'expired';
  };
}

/** `mutate(planId)` results in active, expired, unconfirmed, cancelled or pending. */
export function usePurchase() {
  const { billing } = useAdapters();
  const activateEntitlement = useActivateEntitlement();

  return useMutation({
    async mutationFn(planId) {
      const { status, entitlement } = await billing.purchase(planId);
      return status === 'purchased' ? activateEntitlement(entitlement) : status;
    },
  });
}

/** `mutate()` results in active, expired, unconfirmed or notFound. */
export function useRestore() {
  const { billing } = useAdapters();
  const activateEntitlement = useActivateEntitlement();

  return useMutation({
    async mutationFn() {
      const entitlement = await billing.restore();
      return entitlement ? activateEntitlement(entitlement) : 'notFound';
    },
  });
}

/** The URL is a credential, so it stays out of the persisted cache. */
export const useCalendarFeed = (options) =>
  useQuery({
    queryKey: CALENDAR_FEED_KEY,
    queryFn: fetchCalendarFeed,
    meta: { persist: false },
    ...options,
  });

export function useRotateCalendarFeed() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: rotateCalendarFeed,
    onSuccess: (feed) => queryClient.setQueryData(CALENDAR_FEED_KEY, feed),
  });
}
