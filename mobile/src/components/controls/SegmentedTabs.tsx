import { clsx } from 'clsx';
import { View } from 'react-native';

import { CountBadge } from '../display/Badge';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { OptionValue, SelectionProps } from './option';

export function SegmentedTabs<Value extends OptionValue>({
  options,
  value,
  onChange,
}: SelectionProps<Value, { badgeCount?: number }>) {
  return (
    <View role="tablist" className="flex-row gap-2">
      {options.map(({ value: optionValue, label, badgeCount = 0 }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={String(optionValue)}
            role="tab"
            aria-label={badgeCount > 0 ? `${label}, ${badgeCount} waiting` : label}
            aria-selected={isSelected}
            onPress={() => onChange(optionValue)}
            containerClassName="flex-1"
            className={clsx(
              'min-h-touch items-center justify-center rounded-control border px-1 py-2',
              isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
            )}
          >
            <Text
              variant="strong"
              color={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
            <View className="absolute -right-1 -top-2">
              <CountBadge count={badgeCount} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
