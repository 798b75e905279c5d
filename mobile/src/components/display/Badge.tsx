import { clsx } from 'clsx';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../primitives/tones';

const MAX_SHOWN_COUNT = 99;

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { color, backgroundClass } = TONES[tone];

  // The outer row keeps the badge at its own width inside a column.
  return (
    <View className="max-w-full shrink flex-row">
      <View
        className={clsx(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          backgroundClass,
        )}
      >
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="caption" color={color} maxFontSizeMultiplier={1.5} className="shrink">
          {label}
        </Text>
      </View>
    </View>
  );
}

/** A number for the corner of a control, which must include it in its accessible name. */
export function CountBadge({ count }: { count: number }) {
  if (count <= 0) return null;

  return (
    <View
      aria-hidden
      className="h-6 min-w-6 items-center justify-center rounded-full border-2 border-background bg-primary px-1"
    >
      <Text variant="caption" color="onPrimary" allowFontScaling={false}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
