import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text, type TextColor } from '../primitives/Text';
import { useIsLargeText } from '../primitives/useIsLargeText';

const VARIANTS = {
  regular: { labelVariant: 'body', valueVariant: 'strong' },
  strong: { labelVariant: 'strong', valueVariant: 'strong' },
  secondary: { labelVariant: 'secondary', valueVariant: 'secondary' },
} as const;

interface ValueRowProps {
  label: string;
  value: string;
  variant?: keyof typeof VARIANTS;
  valueColor?: TextColor;
}

/** A label with its value at the end of the row, read out as one element. */
export function ValueRow({ label, value, variant = 'regular', valueColor }: ValueRowProps) {
  const { labelVariant, valueVariant } = VARIANTS[variant];
  // With large text, a value that does not fit beside its label wraps under it.
  const isLargeText = useIsLargeText();

  return (
    <View accessible className={clsx('flex-row gap-x-3', isLargeText && 'flex-wrap')}>
      <Text variant={labelVariant} className={isLargeText ? 'shrink' : 'flex-1'}>
        {label}
      </Text>
      <Text
        variant={valueVariant}
        color={valueColor}
        className={clsx('text-right', isLargeText ? 'shrink grow' : 'max-w-[60%]')}
      >
        {value}
      </Text>
    </View>
  );
}

interface IconTextProps {
  icon: IconName;
  text: string;
  color?: TextColor;
}

/** A short fact with a small icon before it, such as a lunch note. */
export function IconText({ icon, text, color = 'textMuted' }: IconTextProps) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="secondary" color={color} className="shrink">
        {text}
      </Text>
    </View>
  );
}
