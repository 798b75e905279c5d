import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, ListCard } from '../display/Card';

const PULSE_OPACITY = 0.5;
const PULSE_DURATION_MS = 900;

/** Pulses the skeleton shapes inside it, and is read out once as "Loading". */
export function Skeleton({ children }: { children: ReactNode }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label="Loading" aria-busy className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}

/** A rounded bar; `className` gives its size. */
export function SkeletonBlock({ className }: { className: string }) {
  return <View className={clsx('rounded-control bg-surfaceRaised', className)} />;
}

export function SkeletonHeading() {
  return (
    <View className="gap-3 py-1">
      <SkeletonBlock className="h-7 w-3/4" />
      <SkeletonBlock className="h-4 w-1/2" />
    </View>
  );
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <ListCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <View className="h-10 w-10 rounded-full bg-surfaceRaised" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/5" />
            <SkeletonBlock className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </ListCard>
  );
}

export function SkeletonCard({ withCover = false }: { withCover?: boolean }) {
  return (
    <Card flush>
      {withCover && <View className="h-36 bg-surfaceRaised" />}
      <View className="gap-3 p-4">
        <SkeletonBlock className="h-5 w-2/3" />
        <SkeletonBlock className="h-3 w-5/6" />
        <SkeletonBlock className="h-3 w-1/3" />
      </View>
    </Card>
  );
}
