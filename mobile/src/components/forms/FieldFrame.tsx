import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { FieldError } from './FieldError';

/** The space that stays visible under a focused field, for its error message. */
export const FOCUSED_FIELD_MARGIN = 48;

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** Returns the classes of the bordered box that text and picker fields share. */
export function getFieldBoxClassName(state: { error?: string; isFocused?: boolean }): string {
  const validBorderClass = state.isFocused ? 'border-primary' : 'border-border';
  return clsx(
    'min-h-control flex-row items-center gap-2 rounded-control border bg-card px-4',
    state.error ? 'border-danger' : validBorderClass,
  );
}

interface FieldFrameProps extends FieldProps {
  /** Shown at the end of the label's row. */
  counter?: string;
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({ label, hideLabel, hint, error, counter, children }: FieldFrameProps) {
  return (
    <View className="gap-2">
      {(!hideLabel || !!counter) && (
        <View className="flex-row items-end justify-end gap-2">
          {!hideLabel && (
            <Text variant="label" className="flex-1">
              {label}
            </Text>
          )}
          {!!counter && <Text variant="caption">{counter}</Text>}
        </View>
      )}
      {children}
      <FieldError message={error} />
      {!error && !!hint && <Text variant="secondary">{hint}</Text>}
    </View>
  );
}
