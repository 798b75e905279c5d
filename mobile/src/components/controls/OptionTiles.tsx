import { clsx } from 'clsx';
import { View } from 'react-native';

import { joinDetails } from '@/lib/formatting';

import { FieldError } from '../forms/FieldError';
import { playSelectionHaptic } from '../primitives/haptics';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useIsLargeText } from '../primitives/useIsLargeText';
import type { OptionValue, SelectionProps } from './option';

export interface OptionTilesProps<Value extends OptionValue> extends SelectionProps<
  Value,
  { detail?: string }
> {
  label: string;
  error?: string;
  disabled?: boolean;
}

/** A labelled radio group of tiles, in rows of three, or two for four options or large text. */
export function OptionTiles<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  error,
  disabled = false,
}: OptionTilesProps<Value>) {
  const isLargeText = useIsLargeText();
  const hasTwoColumns = options.length === 4 || isLargeText;

  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              fillsRowHeight
              role="radio"
              aria-label={joinDetails(option.label, option.detail)}
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => {
                playSelectionHaptic();
                onChange(option.value);
              }}
              containerClassName={clsx('grow', hasTwoColumns ? 'basis-2/5' : 'basis-1/4')}
              className={clsx(
                'min-h-control items-center justify-center rounded-control border px-1 py-2',
                isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
                disabled && !isSelected && 'opacity-50',
              )}
            >
              <Text
                variant="strong"
                color={isSelected ? 'onPrimary' : 'text'}
                className="max-w-full text-center"
              >
                {option.label}
              </Text>
              {!!option.detail && (
                <Text
                  variant="secondary"
                  color={isSelected ? 'onPrimary' : 'textMuted'}
                  className="text-center"
                >
                  {option.detail}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}
