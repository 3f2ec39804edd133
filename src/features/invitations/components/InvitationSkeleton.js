import { Skeleton, SkeletonGroup } from '../../../components/ui';

export function InvitationSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-56 rounded-header" />
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}
