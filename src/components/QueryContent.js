import { View } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { useLatestError } from '../api/useLatestError';
import { NotFoundState } from './NotFoundState';
import { ErrorState, SkeletonList } from './ui';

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
      {error ? (
        <ErrorState
          message={getErrorMessage(error)}
          isRetrying={query.isFetching}
          onRetry={() => query.refetch()}
        />
      ) : (
        skeleton
      )}
    </View>
  );
}
