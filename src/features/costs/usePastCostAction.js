import pick from 'lodash/pick';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ui';
import { putPastCost, useCostMutation } from './api';
import { CostSheet } from './components/CostSheet';
import { useSheet } from './useSheet';

/** Returns the menu `action` that sets the cost of a completed occurrence, and its `sheet`. */
export function usePastCostAction(occurrence) {
  const { t } = useTranslation('costs');
  const { sheet, openSheet } = useSheet();
  const mutation = useCostMutation(occurrence.groupId, (body) => putPastCost(occurrence.id, body), {
    onSuccess: () => showToast(t('cost.saved'), { tone: 'success' }),
  });
  const cost = pick(occurrence, ['costMinor', 'costMode']);

  return {
    action: occurrence.status === 'completed' &&
      !occurrence.isNotHeld && {
        icon: 'credit-card',
        label: t(cost.costMinor ? 'cost.change' : 'cost.add'),
        onPress: () => openSheet(),
      },
    sheet: sheet && (
      <CostSheet
        key={sheet.key}
        {...sheet.props}
        cost={cost}
        currency={occurrence.currency}
        notice={occurrence.chargedCount === null ? null : t('cost.recalculation')}
        submitLabel={t('common:actions.save')}
        onSave={(newCost, baseValues) => mutation.mutateAsync({ ...newCost, baseValues })}
      />
    ),
  };
}
