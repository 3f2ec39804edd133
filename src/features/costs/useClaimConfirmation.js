import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/show-error-toast';
import { showToast } from '../../components/ui';
import { formatAmount } from '../../lib/money';
import { postToBalance, useCostMutation } from './api';

/** A mutation that confirms the claim of its variable, a `BalanceListItem` or a `BalanceView`. */
export function useClaimConfirmation({ groupId, currency }) {
  const { t } = useTranslation('costs');
  return useCostMutation(
    groupId,
    ({ userId, claim: { id, amountMinor } }) =>
      postToBalance({ groupId, userId }, `claims/${id}/confirm`, { amountMinor }),
    {
      onSuccess(_, { displayName: name, claim }) {
        const amount = formatAmount(claim.amountMinor, currency);
        showToast(t('claim.confirmed', { name, amount }), { tone: 'success' });
      },
      onError: showErrorToast,
    },
  );
}
