import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components';

const ROW_CLASS = 'min-h-touch flex-row items-center gap-3 rounded-control border px-2 py-1';

interface SelectableRowProps {
  label: string;
  selected?: boolean;
  disabled?: boolean;
  /** Without it, the row is static. */
  onPress?: () => unknown;
  children: ReactNode;
}

export function SelectableRow({
  label,
  selected = false,
  disabled,
  onPress,
  children,
}: SelectableRowProps) {
  const className = clsx(ROW_CLASS, selected ? 'border-primary bg-highlight' : 'border-card');
  if (!onPress) return <View className={className}>{children}</View>;

  return (
    <Touchable
      aria-label={selected ? `${label}, selected` : label}
      disabled={disabled}
      onPress={onPress}
      className={className}
    >
      {children}
    </Touchable>
  );
}
