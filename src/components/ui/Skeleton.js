import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { joinClassNames } from '../../lib/class-names';
import { Card } from './Card';
import { ListCard } from './List';

const PULSE_DURATION_MS = 800;
const PULSE_OPACITY = 0.55;
const LEADING_CLASSES = { avatar: 'h-10 w-10 rounded-full', tile: 'h-14 w-[52px] rounded-2xl' };

/** One block; `className` gives its size and radius. */
export function Skeleton({ className }) {
  return <View className={joinClassNames('bg-surfaceMuted', className)} />;
}

/** Pulses its blocks together, and presents them to screen readers as one loading indicator. */
export function SkeletonGroup({ className, children }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

function SkeletonRow({ leading, className }) {
  return (
    <View className={joinClassNames('flex-row items-center gap-3', className)}>
      {leading !== 'none' && <Skeleton className={LEADING_CLASSES[leading]} />}
      <View className="flex-1 gap-2 py-1">
        <Skeleton className="h-3.5 w-3/5 rounded-full" />
        <Skeleton className="h-2.5 w-2/5 rounded-full" />
      </View>
    </View>
  );
}

export function SkeletonList({ rowCount = 4, leading = 'avatar', className }) {
  return (
    <SkeletonGroup className={className}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} leading={leading} className="py-3" />
        ))}
      </ListCard>
    </SkeletonGroup>
  );
}

export function SkeletonCard() {
  return (
    <SkeletonGroup>
      <Card className="gap-3">
        <SkeletonRow leading="tile" />
        <Skeleton className="h-2 rounded-full" />
        <View className="flex-row gap-2.5">
          <Skeleton className="h-[52px] flex-1 rounded-full" />
          <Skeleton className="h-[52px] flex-1 rounded-full" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

export function SkeletonForm() {
  return (
    <View className="gap-3">
      <SkeletonGroup className="gap-3 rounded-card bg-surface p-4">
        <Skeleton className="h-3 w-14 rounded-full" />
        <Skeleton className="h-12 rounded-field" />
        <Skeleton className="h-3 w-14 rounded-full" />
        <Skeleton className="h-12 rounded-field" />
      </SkeletonGroup>
      <SkeletonList rowCount={3} leading="none" />
    </View>
  );
}
