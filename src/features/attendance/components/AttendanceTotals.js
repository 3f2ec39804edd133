import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, useIsLargeText } from '../../../components/ui';

function TotalCard({ label, count, className }) {
  return (
    <Card accessible role="status" aria-label={`${label}: ${count}`} className={className}>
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
  const isLargeText = useIsLargeText();
  const cardClassName = isLargeText ? undefined : 'flex-1';
  return (
    <View className={isLargeText ? 'gap-2.5' : 'flex-row gap-2.5'}>
      <TotalCard label={t('attended')} count={attendedCount} className={cardClassName} />
      <TotalCard label={t('noShow')} count={noShowCount} className={cardClassName} />
    </View>
  );
}
