import { Pressable } from 'react-native';

import { joinClassNames } from '../../lib/class-names';
import { useIsReadOnly } from './read-only';

/**
 * The base of every control. While `loading` it ignores presses without being dimmed, and so does
 * one that `showsValue` in a read-only form. With `isDimmable` false, the caller draws the disabled
 * state.
 */
export function Touchable({
  disabled = false,
  loading = false,
  showsValue = false,
  isDimmable = true,
  className,
  ...pressableProps
}) {
  const isReadOnly = useIsReadOnly();
  const isDimmed = isDimmable && (disabled || (isReadOnly && !showsValue));
  return (
    <Pressable
      role="button"
      aria-busy={loading}
      disabled={disabled || loading || isReadOnly}
      className={joinClassNames('active:opacity-70', isDimmed && 'opacity-40', className)}
      {...pressableProps}
    />
  );
}
