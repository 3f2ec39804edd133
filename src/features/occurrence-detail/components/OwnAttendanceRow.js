import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';
import { formatAmount } from '../../../lib/money';
import { hasPrice } from '../../costs/cost-text';

export function OwnAttendanceRow({ occurrence }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'own' });
  const { attended, shareMinor } = occurrence.myAttendance;
  const amount = formatAmount(shareMinor, occurrence.currency);
  return (
    <ListRow
      icon={attended ? 'user-check' : 'user-x'}
      title={t(attended ? 'attended' : 'noShow')}
      subtitle={hasPrice(occurrence) && t(shareMinor > 0 ? 'share' : 'notCharged', { amount })}
    />
  );
}
