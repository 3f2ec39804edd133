import { View } from 'react-native';

import { Skeleton, SkeletonGroup, SkeletonList } from '../../../components/ui';

export function GroupSkeleton() {
  return (
    <View className="gap-6">
      <SkeletonGroup className="gap-3">
        <View className="flex-row gap-1.5">
          <Skeleton className="h-[38px] w-24 rounded-full" />
          <Skeleton className="h-[38px] w-16 rounded-full" />
          <Skeleton className="h-[38px] w-24 rounded-full" />
        </View>
        <Skeleton className="h-60 rounded-header" />
      </SkeletonGroup>
      <SkeletonList rowCount={3} leading="tile" />
    </View>
  );
}
