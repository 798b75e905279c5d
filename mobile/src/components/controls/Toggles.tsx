import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '../primitives/haptics';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

interface ToggleRowProps extends ToggleProps {
  role: 'checkbox' | 'switch';
  indicator: ReactNode;
}

function ToggleRow({
  role,
  indicator,
  label,
  description,
  value,
  onChange,
  disabled = false,
}: ToggleRowProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
      className={clsx(
        'min-h-touch items-center gap-3',
        role === 'checkbox' ? 'flex-row' : 'flex-row-reverse',
        disabled && 'opacity-50',
      )}
    >
      {indicator}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {!!description && <Text variant="secondary">{description}</Text>}
      </View>
    </Touchable>
  );
}

export function Checkbox(props: ToggleProps) {
  const indicator = (
    <View
      className={clsx(
        'h-7 w-7 items-center justify-center rounded-lg border-2',
        props.value ? 'border-primary bg-primary' : 'border-borderStrong',
      )}
    >
      {props.value && <Icon name="checkmark" color="onPrimary" />}
    </View>
  );
  return <ToggleRow role="checkbox" indicator={indicator} {...props} />;
}

export function SwitchRow(props: ToggleProps) {
  const indicator = (
    <View
      className={clsx(
        'h-8 w-control justify-center rounded-full border px-1',
        props.value
          ? 'items-end border-primary bg-primary'
          : 'items-start border-borderStrong bg-surfaceRaised',
      )}
    >
      <View className={clsx('h-6 w-6 rounded-full', props.value ? 'bg-card' : 'bg-borderStrong')} />
    </View>
  );
  return <ToggleRow role="switch" indicator={indicator} {...props} />;
}
