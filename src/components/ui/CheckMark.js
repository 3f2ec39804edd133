import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';

/** The drawing of a checkbox, for a row that is itself the control. */
export function CheckMark({ checked }) {
  return (
    <View
      className={joinClassNames(
        'h-7 w-7 items-center justify-center rounded-full',
        checked ? 'bg-accent' : 'border-2 border-border',
      )}
    >
      {checked ? <Icon name="check" size={16} tone="onAccent" /> : null}
    </View>
  );
}
