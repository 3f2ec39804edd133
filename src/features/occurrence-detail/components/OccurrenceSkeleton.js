import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../../components/ui';

export function OccurrenceSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-36 rounded-header" />
      <Card className="gap-3">
        <Skeleton className="h-8 w-2/5 rounded-full" />
        <Skeleton className="h-2 rounded-full" />
        <View className="flex-row gap-2.5">
          <Skeleton className="h-14 flex-1 rounded-full" />
          <Skeleton className="h-14 flex-1 rounded-full" />
        </View>
      </Card>
      <Skeleton className="h-[38px] w-3/5 rounded-full" />
      <Card className="gap-6">
        {[0, 1, 2].map((index) => (
          <View key={index} className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}
