import { clsx } from 'clsx';
import { View } from 'react-native';

import { CountBadge } from '../display/Badge';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. Include `badgeCount` in it, since the badge itself is not read out. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  /** Omits the disc behind the icon. */
  plain?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  plain = false,
  disabled = false,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      containerClassName="w-touch"
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-full',
        !plain && 'border border-border bg-card',
      )}
    >
      <Icon name={icon} size={22} color={disabled ? 'borderStrong' : 'accent'} />
      <View className="absolute -right-1 -top-1">
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}
