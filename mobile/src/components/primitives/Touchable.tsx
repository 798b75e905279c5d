import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESSED_OPACITY = 0.8;
const PRESS_DURATION_MS = 110;
const RELEASE_SPRING = { duration: 260, dampingRatio: 0.7 };

interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  /** Classes for the visible surface, which scales. */
  className?: string;
  /** Classes that position the control in its parent, such as `flex-1` or `self-start`. */
  containerClassName?: string;
  /**
   * Stretches the surface to the height of its row. Only for a container of definite width: in any
   * other, native layout gives a growing child all the free height of the screen.
   */
  fillsRowHeight?: boolean;
  children: ReactNode;
}

/** The base of every control: it scales and dims while pressed, and only dims with reduced motion. */
export function Touchable({
  className,
  containerClassName,
  fillsRowHeight = false,
  children,
  ...pressableProps
}: TouchableProps) {
  const growStyle = fillsRowHeight ? { flexGrow: 1 } : undefined;
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.max(pressProgress.value, 0) * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.value * (1 - pressedScale) }],
  }));

  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: PRESS_DURATION_MS }))}
      onPressOut={() => pressProgress.set(withSpring(0, RELEASE_SPRING))}
      {...pressableProps}
    >
      <Animated.View style={[growStyle, animatedStyle]}>
        <View className={className} style={growStyle}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
