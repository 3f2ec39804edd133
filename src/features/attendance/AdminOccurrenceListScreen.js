import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefetchWhileVisible } from '../../api/useRefetchWhileVisible';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryContent } from '../../components/QueryContent';
import { ChipGroup, Screen, ScreenHeader, SkeletonList } from '../../components/ui';
import { useGroup, useGroupOccurrences } from '../groups/api';
import { ReadOnlyBanner } from '../premium/components/ReadOnlyBanner';
import { AdminOccurrenceList } from './components/AdminOccurrenceList';

const PERIODS = ['upcoming', 'past'];

export function AdminOccurrenceListScreen() {
  const { t } = useTranslation('attendance', { keyPrefix: 'list' });
  const { groupId, period: periodParam } = useLocalSearchParams();
  const period = PERIODS.includes(periodParam) ? periodParam : 'upcoming';
  const { data: group } = useGroup(groupId);
  const query = useGroupOccurrences(groupId, { period });
  useRefetchWhileVisible(query);

  return (
    <Screen header={<ScreenHeader overline={group?.name} title={t('title')} />}>
      <View className="gap-3 px-4 pb-3">
        <ChipGroup
          label={t('period')}
          options={PERIODS.map((value) => ({ value, label: t(`${value}.tab`) }))}
          value={period}
          onChange={(value) => router.setParams({ period: value })}
        />
        <OfflineBanner query={query} />
        {group?.isReadOnly && <ReadOnlyBanner />}
      </View>
      <QueryContent
        query={query}
        skeleton={<SkeletonList rowCount={6} leading="tile" />}
        className="px-4"
      >
        {() => <AdminOccurrenceList key={period} group={group} period={period} query={query} />}
      </QueryContent>
    </Screen>
  );
}
