import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SkeletonList } from '../../../components/ui';

/** Replaces the roster while the detail `query` is loading, or after it has failed. */
export function RosterFallback({ query }) {
  const { t } = useTranslation('occurrences');
  if (!query.isError) return <SkeletonList rowCount={3} />;
  return (
    <ListCard>
      <ListRow
        icon="refresh-cw"
        title={t('roster.notLoaded')}
        subtitle={t('roster.retry')}
        showChevron={false}
        onPress={() => query.refetch()}
      />
    </ListCard>
  );
}
