import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { joinClassNames } from '../../lib/class-names';
import { useAnimatedTarget } from './useAnimatedTarget';

const MAX_SEGMENT_COUNT = 16;

function Segment({ fraction }) {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedTarget(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View className="flex-1 overflow-hidden rounded-full bg-surfaceMuted">
      <Animated.View
        style={[{ flex: 1, borderRadius: 4, backgroundColor: colors.accentText }, widthStyle]}
      />
    </View>
  );
}

export function ProgressBar({ value, max, label, continuous = false, className }) {
  if (max <= 0) {
    return null;
  }
  const clampedValue = Math.min(value, max);
  const fractions =
    continuous || max > MAX_SEGMENT_COUNT
      ? [clampedValue / max]
      : Array.from({ length: max }, (_, index) => (index < clampedValue ? 1 : 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.round(clampedValue)}
      className={joinClassNames('flex-row gap-[3px]', continuous ? 'h-1.5' : 'h-2', className)}
    >
      {fractions.map((fraction, index) => (
        <Segment key={index} fraction={fraction} />
      ))}
    </View>
  );
}
