import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { formatNumber } from '@/lib/formatting';

import { Text } from '../primitives/Text';

const FILL_DURATION_MS = 320;

/** A track whose fill animates to `fraction`, from 0 to 1. */
export function ProgressTrack({ fraction }: { fraction: number }) {
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const, { duration: FILL_DURATION_MS }),
  }));

  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-border">
      <Animated.View style={fillStyle}>
        <View className="h-1.5 rounded-full bg-primary" />
      </Animated.View>
    </View>
  );
}

interface StepProgressProps {
  /** Counted from 1. */
  currentStep: number;
  stepCount: number;
}

export function StepProgress({ currentStep, stepCount }: StepProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${currentStep} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} className="flex-1">
          <ProgressTrack fraction={index < currentStep ? 1 : 0} />
        </View>
      ))}
    </View>
  );
}

interface MeterBarProps {
  label: string;
  value: number;
  max: number;
}

export function MeterBar({ label, value, max }: MeterBarProps) {
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text className="w-2/5">{label}</Text>
      <View className="flex-1">
        <ProgressTrack fraction={max > 0 ? value / max : 0} />
      </View>
      <Text variant="strong" className="min-w-8 text-right">
        {formatNumber(value)}
      </Text>
    </View>
  );
}
