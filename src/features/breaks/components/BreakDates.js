import { Text } from '../../../components/ui';
import { useGroup } from '../../groups/api';
import { describeBreak } from '../break-text';

/** The days of an occurrence's break and the first date back, unless the break has ended. */
export function BreakDates({ occurrence: { groupId, breakId } }) {
  const { data: group } = useGroup(groupId);
  const breakView = group?.breaks?.find(({ id }) => id === breakId);
  if (!breakView) return null;
  return (
    <Text variant="caption" tone="secondary">
      {describeBreak(breakView)}
    </Text>
  );
}
