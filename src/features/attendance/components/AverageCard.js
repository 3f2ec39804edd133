import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../../components/ui';
import { AttendanceChart } from './AttendanceChart';

const formatAverage = (average) =>
  average.toLocaleString(getLocales()[0].languageTag, { maximumFractionDigits: 1 });

export function AverageCard({ averageAttendance, occurrences }) {
  const { t } = useTranslation('attendance', { keyPrefix: 'analytics' });
  const isUnknown = occurrences.every(({ isAttendanceMissing }) => isAttendanceMissing);
  return (
    <Card className="gap-3">
      <Text role="heading" variant="overline" tone="accent">
        {t('average')}
      </Text>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="display" tabular>
          {isUnknown ? '–' : formatAverage(averageAttendance)}
        </Text>
        <Text variant="caption" tone="secondary" className="shrink">
          {isUnknown ? t('averageUnknown') : t('averageCaption', { count: occurrences.length })}
        </Text>
      </View>
      {occurrences.length > 1 && <AttendanceChart occurrences={occurrences} />}
    </Card>
  );
}
