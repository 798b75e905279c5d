import { clsx } from 'clsx';
import { TextInput, View } from 'react-native';

import { Text } from '@/components';
import { useThemeName } from '@/lib/theme';

import { CODE_LENGTH, parseSignInCode } from './signInCode';

interface CodeInputProps {
  code: string;
  hasError: boolean;
  disabled: boolean;
  onChange: (code: string) => void;
}

/** One box per digit under a single transparent input, which receives typing, paste and autofill. */
export function CodeInput({ code, hasError, disabled, onChange }: CodeInputProps) {
  const themeName = useThemeName();

  function getBorderClass(index: number): string {
    if (hasError) return 'border-danger';
    return index === code.length && !disabled ? 'border-primary' : 'border-border';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-16 flex-1 items-center justify-center rounded-control border',
              disabled ? 'bg-surfaceRaised' : 'bg-card',
              getBorderClass(index),
            )}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label="6-digit code"
        value={code}
        editable={!disabled}
        keyboardType="number-pad"
        keyboardAppearance={themeName}
        autoComplete="one-time-code"
        selectionColor="transparent"
        // Not zero: iOS passes no touches to a view whose opacity is under 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02]"
        onChangeText={(text) => onChange(parseSignInCode(text))}
      />
    </View>
  );
}
