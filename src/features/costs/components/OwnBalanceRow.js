import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components/ui';
import { formatAmount } from '../../../lib/money';
import { getBalanceState } from '../cost-text';
import { openOwnBalance } from '../routes';

/** Takes no space while the user is settled, or the group has no ledger. */
export function OwnBalanceRow({ group: { id, owedMinor, currency } }) {
  const { t } = useTranslation('costs', { keyPrefix: 'balance' });
  if (!owedMinor) return null;

  const amount = formatAmount(Math.abs(owedMinor), currency);
  return (
    <ListCard>
      <ListRow
        icon="credit-card"
        title={t(`row.${getBalanceState(owedMinor)}`, { amount })}
        subtitle={t('rowHint')}
        onPress={() => openOwnBalance(id)}
      />
    </ListCard>
  );
}
