import { useEffect, type ReactNode } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const SLIDE_DURATION_MS = 220;

interface SlideInProps {
  /** The vertical distance at which `children` start; negative is above. */
  offset: number;
  children: ReactNode;
}

/** Slides `children` into position on mount. Reanimated skips the motion when it is reduced. */
export function SlideIn({ offset, children }: SlideInProps) {
  const translateY = useSharedValue(offset);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.value }] }));

  useEffect(() => {
    translateY.set(
      withTiming(0, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [translateY]);

  return <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>{children}</Animated.View>;
}
