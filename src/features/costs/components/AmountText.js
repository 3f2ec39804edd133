import { Text } from '../../../components/ui';
import { formatAmount } from '../../../lib/money';

/** The amount at the end of a row. A negative one lowers what is owed. */
export function AmountText({ amountMinor, currency }) {
  return (
    <Text variant="subheading" tone={amountMinor < 0 ? 'success' : 'primary'} tabular>
      {formatAmount(amountMinor, currency)}
    </Text>
  );
}
