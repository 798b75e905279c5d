import { Keyboard } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FieldFrame, getFieldBoxClassName, type FieldProps } from './FieldFrame';

export interface PickerFieldProps extends FieldProps {
  /** The chosen value as display text; empty when nothing is chosen. */
  value: string;
  placeholder: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a sheet or a native picker. */
export function PickerField({
  value,
  placeholder,
  icon,
  disabled = false,
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  // A text field that kept its focus would reopen the keyboard when the picker closes.
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value || placeholder}`}
        disabled={disabled}
        onPress={openPicker}
        className={getFieldBoxClassName({ error: fieldProps.error })}
      >
        {icon && <Icon name={icon} />}
        <Text color={value && !disabled ? 'text' : 'textMuted'} className="flex-1 py-3">
          {value || placeholder}
        </Text>
        {!disabled && <Icon name="chevron-down" size={18} color="textMuted" />}
      </Touchable>
    </FieldFrame>
  );
}
