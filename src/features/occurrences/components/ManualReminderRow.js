import { ListCard, ListRow } from '../../../components/ui';
import { useManualReminder } from '../useManualReminder';

export function ManualReminderRow({ occurrence }) {
  const { icon, label, hint, disabled, onPress } = useManualReminder(occurrence);
  // Without `onPress` rather than dimmed, because the hint then carries the information.
  return (
    <ListCard>
      <ListRow icon={icon} title={label} subtitle={hint} onPress={disabled ? undefined : onPress} />
    </ListCard>
  );
}
