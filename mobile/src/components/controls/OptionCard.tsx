import { clsx } from 'clsx';
import { View } from 'react-native';

import { joinDetails } from '@/lib/formatting';

import { IconDisc } from '../display/IconDisc';
import { playSelectionHaptic } from '../primitives/haptics';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../primitives/useIsLargeText';

interface OptionCardProps {
  title: string;
  description?: string;
  /** A price or similar fact, shown in gold under the description. */
  detail?: string;
  icon?: IconName;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A large radio button. */
export function OptionCard({
  title,
  description,
  detail,
  icon,
  selected,
  disabled = false,
  onPress,
}: OptionCardProps) {
  const isLargeText = useIsLargeText();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-label={joinDetails(title, description, detail)}
      aria-checked={selected}
      disabled={disabled}
      onPress={handlePress}
      className={clsx(
        'flex-row items-center gap-3 rounded-card border p-4',
        selected ? 'border-primary bg-highlight' : 'border-border bg-card',
        disabled && !selected && 'opacity-50',
      )}
    >
      {icon && !isLargeText && <IconDisc icon={icon} />}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
        {!!detail && (
          <Text variant="secondaryStrong" color="accent">
            {detail}
          </Text>
        )}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        color={selected ? 'accent' : 'borderStrong'}
        size={24}
      />
    </Touchable>
  );
}
