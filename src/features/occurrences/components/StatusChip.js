import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Badge } from '../../../components/ui';
import { ANIMATION_DURATION_MS } from '../../../theme';

const BADGE_PROPS = {
  confirmed: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'danger' },
};
const INITIAL_SCALE = 0.8;

/** Scales in when `status` changes. Reanimated skips the animation under Reduce Motion. */
export function StatusChip({ status, isNotHeld = false, isOnFilledCard = false }) {
  const { t } = useTranslation('occurrences');
  const shownStatus = isNotHeld ? 'notHeld' : status;
  const scale = useSharedValue(1);
  const previousStatusRef = useRef(status);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (previousStatusRef.current === status) return;
    previousStatusRef.current = status;
    scale.set(INITIAL_SCALE);
    scale.set(withTiming(1, { duration: ANIMATION_DURATION_MS }));
  }, [scale, status]);

  return (
    <Animated.View style={scaleStyle}>
      <Badge
        label={t(`status.${shownStatus}`)}
        tone={isOnFilledCard ? 'surface' : 'neutral'}
        {...BADGE_PROPS[shownStatus]}
      />
    </Animated.View>
  );
}
