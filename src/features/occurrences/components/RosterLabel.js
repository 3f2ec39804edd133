import { View } from 'react-native';

import { Icon, Text } from '../../../components/ui';
import { formatRosterLabel } from '../roster';

/** Without a threshold the label is a bare number, so an icon says what it counts. */
export function RosterLabel({ occurrence, variant = 'heading' }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {occurrence.threshold === 0 && <Icon name="users" size={16} tone="secondary" />}
      <Text variant={variant} tabular>
        {formatRosterLabel(occurrence)}
      </Text>
    </View>
  );
}
