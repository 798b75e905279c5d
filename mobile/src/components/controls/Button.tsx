import { clsx } from 'clsx';
import { ActivityIndicator, View } from 'react-native';

import { useThemeColors } from '@/lib/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { Text, type TextColor } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useExclusivePress } from './useExclusivePress';

const VARIANTS = {
  primary: { color: 'onPrimary', surfaceClass: 'border border-primary bg-primary' },
  outline: { color: 'accent', surfaceClass: 'border border-accentBorder' },
  danger: { color: 'danger', surfaceClass: 'border border-danger bg-dangerSoft' },
  text: { color: 'accent', surfaceClass: null },
  dangerText: { color: 'danger', surfaceClass: null },
} satisfies Record<string, { color: TextColor; surfaceClass: string | null }>;

const DISABLED_SURFACE_CLASS = 'border border-surfaceRaised bg-surfaceRaised';

export interface ButtonProps {
  label: string;
  /** When it returns a promise, the button shows a spinner and ignores presses until it settles. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  /** Positions the button in its parent, such as `flex-1` or `self-start`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  className,
}: ButtonProps) {
  const colors = useThemeColors();
  const { isPending, handlePress } = useExclusivePress(onPress);
  const isBusy = loading || isPending;
  const { surfaceClass, color: enabledColor } = VARIANTS[variant];
  const color = disabled ? 'textMuted' : enabledColor;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={handlePress}
      containerClassName={className}
      className={clsx(
        'min-w-touch items-center justify-center rounded-control py-2',
        compact ? 'min-h-touch' : 'min-h-control',
        surfaceClass && ['px-4', disabled ? DISABLED_SURFACE_CLASS : surfaceClass],
      )}
    >
      {/* The label stays in the layout so that the button keeps its width while busy. */}
      <View className={clsx('max-w-full flex-row items-center gap-2', isBusy && 'opacity-0')}>
        {icon && <Icon name={icon} color={color} />}
        <Text variant="strong" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isBusy && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[color]} />
        </View>
      )}
    </Touchable>
  );
}
