import { subHours } from 'date-fns/subHours';

import { ListCard, ListRow } from '../../../components/ui';
import { useHasPassed } from '../../../lib/useHasPassed';
import { useSubstituteAction } from '../useSubstituteAction';

const VISIBLE_LEAD_HOURS = 24;

/** Shows the menu's "Ask for players" on the screen in the last day before the decision or start. */
export function SubstituteRequestRow({ occurrence }) {
  const action = useSubstituteAction(occurrence);
  const deadline = occurrence.decidesAt ?? occurrence.startsAt;
  const isUrgent = useHasPassed(subHours(deadline, VISIBLE_LEAD_HOURS).toISOString());
  if (!action || !isUrgent) return null;

  return (
    <ListCard>
      <ListRow
        icon={action.icon}
        title={action.label}
        subtitle={action.hint}
        onPress={action.isAvailable ? action.onPress : undefined}
      />
    </ListCard>
  );
}
