import {
  skipToken,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';
import { redeemReceipt } from './api';

const TRANSACTION_KEY = ['storeTransaction'];
const UNCONFIRMED_KEY = ['hasUnconfirmedPurchase'];
const APPROVAL_KEY = ['isAwaitingApproval'];

/** True from a payment until the server accepts or refuses its receipt, across restarts too. */
export const useHasUnconfirmedPurchase = () =>
  useQuery({ queryKey: UNCONFIRMED_KEY, queryFn: skipToken }).data === true;

/**
 * True from a `pending` purchase until a receipt grants Premium. It is not persisted, because a
 * store does not report a declined approval, which would otherwise block purchases for good.
 */
export const useIsAwaitingApproval = () =>
  useQuery({ queryKey: APPROVAL_KEY, queryFn: skipToken, meta: { persist: false } }).data === true;

/** True while a purchase or restore is running, whichever screen started it. */
export const useIsTransactionPending = () => useIsMutating({ mutationKey: TRANSACTION_KEY }) > 0;

/** Returns a function that sends an entitlement's receipt and resolves with the updated user. */
export function useRedeemEntitlement() {
  const queryClient = useQueryClient();
  const { setUser } = useSession();

  return async function redeemEntitlement({ receipt }) {
    try {
      const user = await redeemReceipt({ receipt });
      setUser(user);
      if (user.premium) queryClient.setQueryData(APPROVAL_KEY, false);
      queryClient.setQueryData(UNCONFIRMED_KEY, false);
      return user;
    } catch (error) {
      if (!error.isTransient) queryClient.setQueryData(UNCONFIRMED_KEY, false);
      throw error;
    }
  };
}

/** Returns a function that redeems an entitlement and resolves with the outcome. */
function useActivateEntitlement() {
  const queryClient = useQueryClient();
  const redeemEntitlement = useRedeemEntitlement();

  return async function activateEntitlement(entitlement) {
    queryClient.setQueryData(UNCONFIRMED_KEY, true);
    try {
      return (await redeemEntitlement(entitlement)).premium ? 'active' : 'expired';
    } catch (error) {
      if (error.isTransient) return 'unconfirmed';
      throw error;
    }
  };
}

/** A mutation whose `mutate` does nothing while another purchase or restore is running. */
function useTransaction(mutationFn) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({ mutationKey: TRANSACTION_KEY, mutationFn });

  return {
    isPending,
    mutate(...parameters) {
      // `isPending` is stale during the second press of a double tap.
      if (queryClient.isMutating({ mutationKey: TRANSACTION_KEY }) === 0) mutate(...parameters);
    },
  };
}

/** `mutate(planId)` results in active, expired, unconfirmed, cancelled or pending. */
export function usePurchase() {
  const { billing } = useAdapters();
  const { user } = useSession();
  const queryClient = useQueryClient();
  const redeemEntitlement = useRedeemEntitlement();
  const activateEntitlement = useActivateEntitlement();

  /** Rejects if the server is unreachable, since the device's entitlement may then be valid. */
  async function redeemExistingEntitlement() {
    const entitlement = await billing.getEntitlement();
    if (entitlement === null) return false;
    try {
      return (await redeemEntitlement(entitlement)).premium;
    } catch (error) {
      if (error.isTransient) throw error;
      return false;
    }
  }

  return useTransaction(async (planId) => {
    if (await redeemExistingEntitlement()) return 'active';
    const { status, entitlement } = await billing.purchase(planId, { userId: user.id });
    if (status === 'pending') queryClient.setQueryData(APPROVAL_KEY, true);
    return status === 'purchased' ? activateEntitlement(entitlement) : status;
  });
}

/** `mutate()` results in active, expired, unconfirmed or notFound. */
export function useRestore() {
  const { billing } = useAdapters();
  const queryClient = useQueryClient();
  const activateEntitlement = useActivateEntitlement();

  return useTransaction(async () => {
    const entitlement = await billing.restore();
    if (entitlement !== null) return activateEntitlement(entitlement);
    queryClient.setQueryData(UNCONFIRMED_KEY, false);
    return 'notFound';
  });
}
