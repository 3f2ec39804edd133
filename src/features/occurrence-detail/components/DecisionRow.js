import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ui';
import { formatDecisionTime } from '../../occurrences/shortfall';

export function DecisionRow({ occurrence }) {
  const { t } = useTranslation('shortfalls', { keyPrefix: 'decision' });
  return (
    <ListRow
      icon="clock"
      title={t('title', { time: formatDecisionTime(occurrence) })}
      subtitle={t('explanation', { count: occurrence.threshold })}
    />
  );
}
