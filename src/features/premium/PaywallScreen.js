import { Stack } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../api/connectivity';
import { OfflineBanner } from '../../components/OfflineBanner';
import {
  Banner,
  Button,
  EmptyState,
  IconButton,
  ScrollScreen,
  showToast,
  useGoBack,
} from '../../components/ui';
import { useAdapters } from '../../contexts/adapters';
import { useSession } from '../../contexts/session';
import { usePlans, usePurchase, useRestore } from './api';
import { PaywallLinks } from './components/PaywallLinks';
import { PlanPicker } from './components/PlanPicker';
import { PremiumBenefits } from './components/PremiumBenefits';
import { describeFailure, describeOutcome } from './outcomes';
import { describeEntitlement, findPlan, sortPlans } from './plans';

const SCREEN_OPTIONS = { animation: 'slide_from_bottom' };

export function PaywallScreen() {
  const { t } = useTranslation('premium');
  const { haptics } = useAdapters();
  const { user } = useSession();
  const goBack = useGoBack();
  const isOffline = useIsOffline();
  const plansQuery = usePlans();
  const purchase = usePurchase();
  const restore = useRestore();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const [notice, setNotice] = useState(null);

  const plans = sortPlans(plansQuery.data ?? []);
  const selectedPlan = findPlan(plans, selectedPlanId) ?? plans[0];
  const isBusy = purchase.isPending || restore.isPending;

  function handleOutcome(outcome) {
    if (outcome !== 'active') {
      setNotice(describeOutcome(outcome));
      return;
    }
    haptics.playSuccess();
    showToast(t('outcomes.active'), { tone: 'success' });
    goBack();
  }

  // Callbacks passed to `mutate` do not run if the user has closed the Paywall in the meantime.
  function startMutation(mutation, planId) {
    setNotice(null);
    mutation.mutate(planId, {
      onSuccess: handleOutcome,
      onError: (error) => setNotice(describeFailure(error)),
    });
  }

  const header = (
    <View className="items-end px-4 pt-2.5">
      <IconButton icon="x" label={t('common:actions.close')} onPress={goBack} />
    </View>
  );

  const purchaseFooter = (
    <>
      <OfflineBanner />
      {notice && <Banner {...notice} />}
      {selectedPlan && (
        <Button
          label={t(`plans.${selectedPlan.id}.action`, { price: selectedPlan.localizedPrice })}
          loading={purchase.isPending}
          disabled={isOffline || restore.isPending}
          onPress={() => startMutation(purchase, selectedPlan.id)}
        />
      )}
      <PaywallLinks
        isRestoring={restore.isPending}
        isRestoreDisabled={isOffline || isBusy}
        onRestore={() => startMutation(restore)}
      />
    </>
  );

  return (
    <ScrollScreen
      header={header}
      footer={
        user.premium ? <Button label={t('common:actions.done')} onPress={goBack} /> : purchaseFooter
      }
      onRefresh={plansQuery.refetch}
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      <PremiumBenefits />
      {user.premium ? (
        <EmptyState
          icon="check"
          iconTone="accent"
          title={t('paywall.activeTitle')}
          message={describeEntitlement(user)}
        />
      ) : (
        <PlanPicker
          query={plansQuery}
          plans={plans}
          selectedPlan={selectedPlan}
          disabled={isBusy}
          onSelect={setSelectedPlanId}
        />
      )}
    </ScrollScreen>
  );
}
