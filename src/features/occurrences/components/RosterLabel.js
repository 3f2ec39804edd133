import { Text } from '../../../components/ui';
import { formatRosterLabel } from '../roster';

export function RosterLabel({ occurrence, variant = 'heading', className }) {
  return (
    <Text variant={variant} tabular className={className}>
      {formatRosterLabel(occurrence)}
    </Text>
  );
}
