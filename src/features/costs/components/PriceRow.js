import { ListRow } from '../../../components/ui';
import { describePrice } from '../cost-text';
import { openOwnBalance } from '../routes';

export function PriceRow({ occurrence }) {
  const { title, hint } = describePrice(occurrence);
  return (
    <ListRow
      icon="credit-card"
      title={title}
      subtitle={hint}
      onPress={() => openOwnBalance(occurrence.groupId)}
    />
  );
}
