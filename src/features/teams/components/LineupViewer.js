import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, Text, useGoBack } from '../../../components/ui';
import { hasFinalStatus } from '../../occurrences/timing';
import { ReadOnlyBanner } from '../../premium/components/ReadOnlyBanner';
import { TeamGrid } from './TeamGrid';

/** The teams for a member, for a read-only admin, and after the event. */
export function LineupViewer({ lineup, onRefresh }) {
  const { t } = useTranslation('teams');
  const goBack = useGoBack();
  const { teams, isPublished, isReadOnly, status } = lineup;
  const emptyKey = `empty.${hasFinalStatus(lineup) ? status : 'unpublished'}`;

  const header = (
    <View className={isReadOnly ? 'pb-3' : undefined}>{isReadOnly && <ReadOnlyBanner />}</View>
  );
  const emptyState = (
    <EmptyState icon="shuffle" title={t(`${emptyKey}.title`)} message={t(`${emptyKey}.message`)}>
      <Button variant="secondary" label={t('common:actions.done')} onPress={goBack} />
    </EmptyState>
  );
  const draftHint = (
    <Text variant="caption" tone="secondary" className="pt-3 text-center">
      {t('hint.unpublished')}
    </Text>
  );

  return (
    <TeamGrid
      teams={teams}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ListFooterComponent={teams.length > 0 && !isPublished ? draftHint : null}
      onRefresh={onRefresh}
    />
  );
}
