import { View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../../components/ui';

export function AgendaSkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-[38px] w-3/4 rounded-full" />
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="gap-3">
          <Skeleton className="ml-1 h-6 w-2/5 rounded-full" />
          <Card className="flex-row gap-4">
            <Skeleton className="h-10 w-11 rounded-field" />
            <View className="flex-1 justify-center gap-2">
              <Skeleton className="h-3.5 w-2/5 rounded-full" />
              <Skeleton className="h-2.5 w-3/5 rounded-full" />
            </View>
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}
