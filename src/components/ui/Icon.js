import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { FILLS, useToneColor } from './tones';

/** A decorative glyph: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'primary' }) {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Feather name={name} size={size} color={color} />
    </View>
  );
}

export function IconCircle({ name, size = 36, tone = 'soft', className }) {
  const fill = FILLS[tone];
  return (
    <View
      className={joinClassNames(
        'items-center justify-center rounded-full',
        fill.className,
        className,
      )}
      style={{ width: size, height: size }}
    >
      <Icon name={name} size={Math.round(size * 0.44)} tone={fill.tone} />
    </View>
  );
}
