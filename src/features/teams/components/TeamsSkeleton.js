import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/ui';

export function TeamsSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-[38px] w-44 rounded-full" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-80 flex-1 rounded-card" />
        <Skeleton className="h-80 flex-1 rounded-card" />
      </View>
    </SkeletonGroup>
  );
}
