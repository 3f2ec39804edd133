import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  ErrorState,
  Skeleton,
  SkeletonGroup,
  Text,
  Touchable,
} from '../../../components/ui';
import { joinClassNames } from '../../../lib/class-names';
import { computeYearlySavingPercent } from '../../premium/plans';

function PlanOption({ plan, savingPercent, isSelected, ...touchableProps }) {
  const { t } = useTranslation('premium');

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      className={joinClassNames(
        'flex-row flex-wrap items-center gap-x-3 rounded-card border-2 bg-surface px-4 py-3',
        isSelected ? 'border-textPrimary' : 'border-surface',
      )}
      {...touchableProps}
    >
      <View className="grow basis-1/2">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="subheading">{t(`plans.${plan.id}.name`)}</Text>
          {savingPercent > 0 && (
            <Badge tone="accent" label={t('paywall.saving', { percent: savingPercent })} />
          )}
        </View>
        <Text variant="caption" tone="secondary">
          {t(`plans.${plan.id}.renewal`)}
        </Text>
      </View>
      <Text variant="heading" tabular>
        {plan.localizedPrice}
      </Text>
    </Touchable>
  );
}

function PlanSkeleton() {
  return (
    <SkeletonGroup className="gap-2">
      <Skeleton className="h-[70px] rounded-card" />
      <Skeleton className="h-[68px] rounded-card" />
      <Skeleton className="h-[68px] rounded-card" />
    </SkeletonGroup>
  );
}

/** Renders `plans` and the terms of `selectedPlan`, or the loading or error state of `query`. */
export function PlanPicker({ query, plans, selectedPlan, disabled, onSelect }) {
  const { t } = useTranslation('premium');

  if (query.isPending) return <PlanSkeleton />;
  if (!query.data) {
    return (
      <ErrorState
        title={t('paywall.errorTitle')}
        message={t('paywall.errorMessage')}
        isRetrying={query.isFetching}
        onRetry={query.refetch}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.plansLabel')} className="gap-2">
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={plan.id === 'yearly' ? computeYearlySavingPercent(plans) : 0}
            isSelected={plan.id === selectedPlan.id}
            disabled={disabled}
            onPress={() => onSelect(plan.id)}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary" className="px-1 text-center">
        {t(`plans.${selectedPlan.id}.terms`, { price: selectedPlan.localizedPrice })}
      </Text>
    </>
  );
}
