import { clsx } from 'clsx';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countCodePoints, formatNumber } from '@/lib/formatting';
import { useThemeColors, useThemeName } from '@/lib/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { MAX_FONT_SCALE, Text } from '../primitives/Text';
import { FieldFrame, getFieldBoxClassName, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'className' | 'style'> {
  value: string;
  /** Fixed text before the input, such as `+92` or `PKR`. */
  prefix?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Shows a code point counter. Longer text is kept and marked as an error, never truncated. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

function describeLength(value: string, characterLimit: number) {
  const characterCount = countCodePoints(value);
  const limitText = formatNumber(characterLimit);
  return {
    counter: `${formatNumber(characterCount)}/${limitText}`,
    error: characterCount > characterLimit ? `The limit is ${limitText} characters` : undefined,
  };
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  prefix,
  icon,
  trailing,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const themeName = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const length = characterLimit ? describeLength(inputProps.value, characterLimit) : undefined;
  const shownError = error ?? length?.error;

  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={shownError}
      counter={length?.counter}
    >
      <View className={getFieldBoxClassName({ error: shownError, isFocused })}>
        {icon && <Icon name={icon} color="textMuted" />}
        {!!prefix && (
          <Text variant="strong" color="textMuted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={shownError ?? hint}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={themeName}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 px-0 py-3.5 font-regular text-body',
            inputProps.editable === false ? 'text-textMuted' : 'text-text',
            inputProps.multiline && 'min-h-24',
          )}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}
