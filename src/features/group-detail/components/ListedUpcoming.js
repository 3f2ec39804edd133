import { QueryContent } from '../../../components/QueryContent';
import { ScrollContent, SkeletonList } from '../../../components/ui';
import { EmailVerificationCard } from '../../auth/components/EmailVerificationCard';
import { NextUpCard } from './NextUpCard';

/** The Upcoming tab of a `GroupCardView`, while its detail `query` is loading or has failed. */
export function ListedUpcoming({ group, query }) {
  return (
    <ScrollContent onRefresh={query.refetch}>
      <EmailVerificationCard />
      {group.nextOccurrence && <NextUpCard occurrence={group.nextOccurrence} />}
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} leading="tile" />} />
    </ScrollContent>
  );
}
