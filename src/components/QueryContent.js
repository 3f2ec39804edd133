import { View } from 'react-native';

import { getErrorMessage } from '../api/errors';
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
  if (query.error?.status === 404) return <View className={className}>{notFound}</View>;
  if (query.data !== undefined) return children(query.data);

  return (
    <View className={className}>
      {query.isError ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={() => query.refetch()} />
      ) : (
        skeleton
      )}
    </View>
  );
}
