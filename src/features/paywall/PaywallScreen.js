import { Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, IconButton, ScrollScreen, useGoBack } from '../../components/ui';
import { useSession } from '../../contexts/session';
import { usePlans } from '../premium/api';
import { describeEntitlement, findPlan, sortPlans } from '../premium/plans';
import { useHasUnconfirmedPurchase, useIsTransactionPending } from '../premium/purchases';
import { Alternatives } from './components/Alternatives';
import { GroupLimitBanner } from './components/GroupLimitBanner';
import { PaywallLinks } from './components/PaywallLinks';
import { PlanPicker } from './components/PlanPicker';
import { PremiumBenefits } from './components/PremiumBenefits';
import { PurchaseFooter } from './components/PurchaseFooter';

const SCREEN_OPTIONS = { animation: 'slide_from_bottom' };

export function PaywallScreen() {
  const { t } = useTranslation('premium');
  const { reason, inviteCode } = useLocalSearchParams();
  const { user, refreshUser } = useSession();
  const goBack = useGoBack();
  const { query: plansQuery, hasStore } = usePlans();
  const isTransactionPending = useIsTransactionPending();
  const hasUnconfirmedPurchase = useHasUnconfirmedPurchase();
  const [selectedPlanId, setSelectedPlanId] = useState(null);

  const plans = sortPlans(plansQuery.data ?? []);
  const selectedPlan = findPlan(plans, selectedPlanId) ?? plans[0];
  const isAddingGroup = reason === 'groupLimit';

  const refreshScreen = () => Promise.all([refreshUser(), plansQuery.refetch()]);

  const header = (
    <View className="items-end px-4 pt-2.5">
      <IconButton icon="x" label={t('common:actions.close')} onPress={goBack} />
    </View>
  );

  function renderOffer() {
    if (user.premium) {
      return (
        <EmptyState
          icon="check"
          iconTone="accent"
          title={t('paywall.activeTitle')}
          message={describeEntitlement(user)}
        />
      );
    }
    if (hasStore && hasUnconfirmedPurchase) {
      return (
        <EmptyState
          icon="clock"
          title={t('paywall.unconfirmedTitle')}
          message={t(isTransactionPending ? 'paywall.confirming' : 'outcomes.unconfirmed')}
        />
      );
    }
    return (
      <>
        {hasStore && (
          <PlanPicker
            query={plansQuery}
            plans={plans}
            selectedPlan={selectedPlan}
            disabled={isTransactionPending}
            onSelect={setSelectedPlanId}
          />
        )}
        <Alternatives isAddingGroup={isAddingGroup} hasStore={hasStore} />
      </>
    );
  }

  function renderFooter() {
    if (user.premium) return <Button label={t('common:actions.done')} onPress={goBack} />;
    return hasStore ? (
      <PurchaseFooter plan={selectedPlan} onActivated={goBack} />
    ) : (
      <PaywallLinks />
    );
  }

  return (
    <ScrollScreen header={header} footer={renderFooter()} onRefresh={refreshScreen}>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isAddingGroup && !user.premium && <GroupLimitBanner inviteCode={inviteCode} />}
      <PremiumBenefits />
      {renderOffer()}
    </ScrollScreen>
  );
}
