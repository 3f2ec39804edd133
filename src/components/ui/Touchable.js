import { Pressable } from 'react-native';

import { joinClassNames } from '../../lib/class-names';

/** The base of every control. While `loading` it ignores presses without being dimmed. */
export function Touchable({ disabled = false, loading = false, className, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading}
      className={joinClassNames('active:opacity-70', disabled && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
