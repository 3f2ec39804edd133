import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../../components/ui';

function TotalCard({ label, count }) {
  return (
    <Card accessible role="status" aria-label={`${label}: ${count}`} className="flex-1">
      <Text variant="title" tabular>
        {count}
      </Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Card>
  );
}

export function AttendanceTotals({ attendedCount, noShowCount }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'sheet' });
  return (
    <View className="flex-row gap-2.5">
      <TotalCard label={t('attended')} count={attendedCount} />
      <TotalCard label={t('noShow')} count={noShowCount} />
    </View>
  );
}
