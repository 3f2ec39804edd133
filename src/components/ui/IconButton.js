import { View } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { FILLS } from './tones';
import { Touchable } from './Touchable';

/** `size` is the drawn diameter; the touch target is never under 44. */
export function IconButton({
  icon,
  label,
  variant = 'surface',
  size = 44,
  loading = false,
  className,
  ...touchableProps
}) {
  const fill = FILLS[variant];
  return (
    <Touchable
      aria-label={label}
      loading={loading}
      className={joinClassNames('min-h-11 min-w-11 items-center justify-center', className)}
      {...touchableProps}
    >
      <View
        className={joinClassNames('items-center justify-center rounded-full', fill.className)}
        style={{ width: size, height: size }}
      >
        {loading ? (
          <Spinner tone={fill.tone} />
        ) : (
          <Icon name={icon} size={Math.round(size * 0.45)} tone={fill.tone} />
        )}
      </View>
    </Touchable>
  );
}
