import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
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

/** `hasStore` is false if the server verifies no receipts or `getPlans()` returns no plan. */
export function usePlans() {
  const { billing } = useAdapters();
  const { user } = useSession();
  const query = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    enabled: Boolean(user.isPurchaseAvailable),
    meta: { persist: false },
  });
  return { query, hasStore: Boolean(user.isPurchaseAvailable) && query.data?.length !== 0 };
}

/** The URL is a credential, so it is excluded from the persisted cache. */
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
