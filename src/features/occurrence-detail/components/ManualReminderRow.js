import { ListCard, ListRow } from '../../../components/ui';
import { useManualReminder } from '../useManualReminder';

export function ManualReminderRow({ occurrence }) {
  const { icon, label, hint, isAvailable, onPress } = useManualReminder(occurrence);
  return (
    <ListCard>
      <ListRow
        icon={icon}
        title={label}
        subtitle={hint}
        onPress={isAvailable ? onPress : undefined}
      />
    </ListCard>
  );
}
