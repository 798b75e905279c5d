import { useState } from 'react';

import { PickerField } from '@/components';
import { formatIsoDate, formatTimeOfDay, formatWithPattern } from '@/lib/formatting';
import { useServices } from '@/lib/services/ServicesContext';

const MODES = {
  date: {
    icon: 'calendar-outline',
    placeholder: 'Choose a day',
    formatValue: (value: string) => formatWithPattern(value, 'EEE d MMM yyyy'),
  },
  time: { icon: 'time-outline', placeholder: 'Choose a time', formatValue: formatTimeOfDay },
} as const;

interface DateTimeFieldProps {
  mode: keyof typeof MODES;
  label: string;
  /** `2027-03-12` or `18:00`, by `mode`. Only a date can be empty. */
  value: string;
  minimumDate?: string;
  error?: string;
  hint?: string;
  disabled?: boolean;
  onChange: (value: string) => void;
}

/** A field that opens the phone's date or time picker. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { icon, placeholder, formatValue } = MODES[mode];

  return (
    <>
      <PickerField
        icon={icon}
        placeholder={placeholder}
        value={value && formatValue(value)}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value || minimumDate || formatIsoDate(new Date())}
          minimumDate={minimumDate || undefined}
          onConfirm={(newValue) => {
            setIsPickerOpen(false);
            onChange(newValue);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
