import { clsx } from 'clsx';
import { View } from 'react-native';

import { formatCount, formatList, getInitials, hashText, joinDetails } from '@/lib/formatting';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES } from '../primitives/tones';

const AVATAR_TONES = [TONES.accent, TONES.success, TONES.info, TONES.danger];

const SIZES = {
  small: { sizeClass: 'h-9 w-9', variant: 'caption' },
  medium: { sizeClass: 'h-10 w-10', variant: 'secondaryStrong' },
  large: { sizeClass: 'h-20 w-20', variant: 'title' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

/** Initials on a disc whose colour is the same for `name` on every screen. */
export function Avatar({ name, size = 'medium' }: AvatarProps) {
  const tone = AVATAR_TONES[hashText(name) % AVATAR_TONES.length] ?? TONES.accent;
  const { sizeClass, variant } = SIZES[size];

  return (
    <View
      aria-hidden
      className={clsx('items-center justify-center rounded-full', sizeClass, tone.backgroundClass)}
    >
      <Text variant={variant} color={tone.color} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  names: readonly string[];
  emptySlotCount?: number;
}

/** Overlapping avatars on a card, followed by a dashed circle for each free seat or spot. */
export function AvatarStack({ names, emptySlotCount = 0 }: AvatarStackProps) {
  const label = joinDetails(
    formatList(names),
    emptySlotCount > 0 && formatCount(emptySlotCount, 'free place'),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="shrink flex-row flex-wrap items-center gap-y-1"
    >
      {names.map((name, index) => (
        <View
          key={index}
          className={clsx('rounded-full border-2 border-card', index > 0 && '-ml-1.5')}
        >
          <Avatar name={name} size="small" />
        </View>
      ))}
      {Array.from({ length: emptySlotCount }, (_, index) => (
        <View
          key={index}
          className="mx-0.5 h-9 w-9 items-center justify-center rounded-full border border-dashed border-borderStrong"
        >
          <Icon name="add" size={14} color="textMuted" />
        </View>
      ))}
    </View>
  );
}
