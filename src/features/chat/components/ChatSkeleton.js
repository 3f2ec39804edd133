import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components/ui';

function IncomingSkeleton({ className }) {
  return (
    <View className="flex-row items-end gap-2.5">
      <Skeleton className="h-8 w-8 rounded-full" />
      <Skeleton className={`rounded-message ${className}`} />
    </View>
  );
}

export function ChatSkeleton() {
  return (
    <View className="flex-1 justify-end overflow-hidden">
      <SkeletonGroup className="gap-3">
        <IncomingSkeleton className="h-20 w-2/3" />
        <IncomingSkeleton className="h-36 w-3/5" />
        <Skeleton className="h-14 w-3/5 self-end rounded-message" />
        <IncomingSkeleton className="h-16 w-2/5" />
        <Skeleton className="h-11 rounded-full" />
      </SkeletonGroup>
    </View>
  );
}
