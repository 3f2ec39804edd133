import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLatestError } from '../../../api/useLatestError';
import { NotFoundState } from '../../../components/NotFoundState';
import { QueryContent } from '../../../components/QueryContent';
import { Skeleton, SkeletonGroup, SkeletonList } from '../../../components/ui';

function BalanceSkeleton() {
  return (
    <View className="gap-3">
      <SkeletonGroup>
        <Skeleton className="h-28 rounded-header" />
      </SkeletonGroup>
      <SkeletonList rowCount={5} />
    </View>
  );
}

/** A `QueryContent` that hides cached balances from someone who is no longer an admin. */
export function CostQueryContent({ query, skeleton = <BalanceSkeleton />, children }) {
  const { t } = useTranslation('costs', { keyPrefix: 'list' });
  const error = useLatestError(query);
  if (error?.code === 'admin_required') {
    return (
      <View className="px-4">
        <NotFoundState title={t('adminOnlyTitle')} message={t('adminOnlyMessage')} />
      </View>
    );
  }
  return (
    <QueryContent query={query} skeleton={skeleton} className="px-4">
      {children}
    </QueryContent>
  );
}
