import { Text } from '../../../components/ui';
import { formatRosterLabel } from '../roster';

export function RosterLabel({ occurrence, variant = 'heading' }) {
  return (
    <Text variant={variant} tabular>
      {formatRosterLabel(occurrence)}
    </Text>
  );
}
