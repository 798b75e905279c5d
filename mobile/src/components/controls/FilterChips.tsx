import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { OptionValue, SelectionProps } from './option';

interface FilterChipsProps<Value extends OptionValue> extends SelectionProps<
  Value,
  { count?: number }
> {
  /** The accessible name of the group. */
  label: string;
}

/** One row of chips that scrolls through the gutters of its screen or sheet. */
export function FilterChips<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="radiogroup" aria-label={label} className="flex-row gap-2 px-gutter">
          {options.map((option) => {
            const isSelected = option.value === value;
            return (
              <Touchable
                key={String(option.value)}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onChange(option.value)}
                containerClassName="py-1"
                className={clsx(
                  'min-h-9 flex-row items-center gap-1.5 rounded-full border px-4 py-1',
                  isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
                )}
              >
                <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'}>
                  {option.label}
                </Text>
                {option.count !== undefined && (
                  <Text variant="secondary" color={isSelected ? 'onPrimary' : 'textMuted'}>
                    {option.count}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
