import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api/connectivity';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Banner, Button, showToast } from '../../../components/ui';
import { useAdapters } from '../../../contexts/adapters';
import { describeFailure, describeOutcome } from '../../premium/outcomes';
import {
  useHasUnconfirmedPurchase,
  useIsAwaitingApproval,
  useIsTransactionPending,
  usePurchase,
  useRestore,
} from '../../premium/purchases';
import { PaywallLinks } from './PaywallLinks';

/** Buys `plan` or restores a purchase, and calls `onActivated()` once the user has Premium. */
export function PurchaseFooter({ plan, onActivated }) {
  const { t } = useTranslation('premium');
  const { haptics } = useAdapters();
  const isOffline = useIsOffline();
  const purchase = usePurchase();
  const restore = useRestore();
  const isBusy = useIsTransactionPending();
  const isUnconfirmed = useHasUnconfirmedPurchase() && !purchase.isPending;
  const isAwaitingApproval = useIsAwaitingApproval();
  const [latestNotice, setNotice] = useState(null);
  const notice = latestNotice ?? (isAwaitingApproval ? describeOutcome('pending') : null);

  function handleOutcome(outcome) {
    // PaywallScreen renders this outcome in place of the plans.
    if (outcome === 'unconfirmed') return;
    if (outcome !== 'active') {
      setNotice(describeOutcome(outcome));
      return;
    }
    haptics.playSuccess();
    showToast(t('outcomes.active'), { tone: 'success' });
    onActivated();
  }

  // Callbacks passed to `mutate` do not run if the user has closed the Paywall in the meantime.
  function startTransaction(transaction, planId) {
    setNotice(null);
    transaction.mutate(planId, {
      onSuccess: handleOutcome,
      onError: (error) => setNotice(describeFailure(error)),
    });
  }

  return (
    <>
      <OfflineBanner />
      {notice && <Banner {...notice} />}
      {isUnconfirmed && (
        <Button
          label={t('paywall.activate')}
          loading={isBusy}
          onPress={() => startTransaction(restore)}
        />
      )}
      {!isUnconfirmed && plan && (
        <Button
          label={t(`plans.${plan.id}.action`, { price: plan.localizedPrice })}
          loading={isBusy && !restore.isPending}
          disabled={isOffline || restore.isPending || isAwaitingApproval}
          onPress={() => startTransaction(purchase, plan.id)}
        />
      )}
      <PaywallLinks
        isRestoring={restore.isPending}
        isRestoreDisabled={isOffline || isBusy}
        onRestore={() => startTransaction(restore)}
      />
    </>
  );
}
