import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { useIsLargeText } from '../primitives/useIsLargeText';
import { IconButton } from './IconButton';

export interface NumberStepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function NumberStepper({
  label,
  description,
  value,
  min,
  max,
  onChange,
}: NumberStepperProps) {
  const isLargeText = useIsLargeText();

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className={isLargeText ? 'w-full' : 'flex-1'}>
        <Text variant="strong">{label}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="heading" aria-live="polite" className="min-w-8 text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
