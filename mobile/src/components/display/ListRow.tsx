import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text, type TextColor } from '../primitives/Text';
import type { Tone } from '../primitives/tones';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../primitives/useIsLargeText';
import { Avatar } from './Avatar';
import { IconDisc } from './IconDisc';

const ROW_CLASS = 'min-h-control flex-row items-center gap-3 py-3';

interface ListRowProps {
  title: string;
  titleColor?: TextColor;
  subtitle?: string;
  subtitleColor?: TextColor;
  icon?: IconName;
  iconTone?: Tone;
  avatarName?: string;
  /** Static content at the end of the row, such as a badge. It replaces the chevron. */
  trailing?: ReactNode;
  /** A control at the end of the row. It is pressed separately from the row. */
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor,
  icon,
  iconTone,
  avatarName,
  trailing,
  action,
  onPress,
  disabled = false,
}: ListRowProps) {
  // Large text gets the full width: `icon` is omitted, and `trailing` and `action` move under it.
  const isLargeText = useIsLargeText();
  const hasChevron = onPress && !disabled && trailing === undefined && !action;
  const content = (
    <>
      {icon && !isLargeText && <IconDisc icon={icon} tone={disabled ? 'neutral' : iconTone} />}
      {avatarName !== undefined && <Avatar name={avatarName} />}
      <View className="flex-1">
        <Text variant="strong" color={disabled ? 'textMuted' : titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
        {!!trailing && isLargeText && <View className="items-start pt-1">{trailing}</View>}
      </View>
      {!!trailing && !isLargeText && <View className="max-w-[45%] items-end">{trailing}</View>}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );

  return (
    <View className={clsx(!isLargeText && 'flex-row items-center gap-2')}>
      <View className={clsx(!isLargeText && 'flex-1')}>
        {onPress ? (
          <Touchable onPress={onPress} disabled={disabled} className={ROW_CLASS}>
            {content}
          </Touchable>
        ) : (
          <View className={ROW_CLASS}>{content}</View>
        )}
      </View>
      {!!action && (
        <View className={isLargeText ? 'items-end pb-3' : 'max-w-[50%] py-1'}>{action}</View>
      )}
    </View>
  );
}
