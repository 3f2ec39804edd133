import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme';

/** Return a shared value that animates to `target`, or jumps to it when Reduce Motion is on. */
export function useAnimatedTarget(target, initialValue = target) {
  const sharedValue = useSharedValue(initialValue);
  useEffect(() => {
    sharedValue.set(withTiming(target, { duration: ANIMATION_DURATION_MS }));
  }, [sharedValue, target]);
  return sharedValue;
}
