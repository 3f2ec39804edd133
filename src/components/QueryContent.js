import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { useLatestError } from '../api/useLatestError';
import { NotFoundState } from './NotFoundState';
import { EmptyState, ErrorState, SkeletonList } from './ui';

/** A refusal has no Retry, because the same request would be refused again. */
function QueryError({ query, error }) {
  const { t } = useTranslation('app');
  return error.isTransient === false ? (
    <EmptyState icon="slash" title={t('errors.refused')} message={error.message} />
  ) : (
    <ErrorState
      message={getErrorMessage(error)}
      isRetrying={query.isFetching}
      onRetry={() => query.refetch()}
    />
  );
}

/**
 * Renders `children(query.data)`, or a loading, error or 404 state. Cached data is rendered
 * after a failed refetch, except after a 404. `className` applies to the fallback states only.
 */
export function QueryContent({
  query,
  skeleton = <SkeletonList />,
  notFound = <NotFoundState />,
  className,
  children,
}) {
  const error = useLatestError(query);
  if (error?.status === 404) return <View className={className}>{notFound}</View>;
  if (query.data !== undefined) return children(query.data);

  return (
    <View className={className}>
      {error ? <QueryError query={query} error={error} /> : skeleton}
    </View>
  );
}
