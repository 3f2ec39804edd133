import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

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

export function Checkbox({ label, checked, onChange, className, ...touchableProps }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      className={joinClassNames('h-11 w-11 items-center justify-center', className)}
      {...touchableProps}
    >
      <CheckMark checked={checked} />
    </Touchable>
  );
}
