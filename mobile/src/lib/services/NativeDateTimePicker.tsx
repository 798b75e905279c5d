import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button, Sheet } from '@/components';
import { useThemeColors, useThemeName } from '@/lib/theme';

import type { DateTimePickerProps } from './types';

// The picker works in the phone's time zone, and so do both conversions, so the zone cancels out.
const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? value : `2000-01-01T${value}`);
}

function parseMinimumDate({ minimumDate }: DateTimePickerProps): Date | undefined {
  return minimumDate ? parseISO(minimumDate) : undefined;
}

/** Android's picker is a dialog with its own buttons. */
function AndroidPicker(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: parseValue(props),
      minimumDate: parseMinimumDate(props),
      onValueChange: (_event, date) => props.onConfirm(format(date, VALUE_PATTERNS[props.mode])),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** iOS's picker is a plain view, so it is shown in a sheet. */
function IosPicker(props: DateTimePickerProps) {
  const { mode, title, onConfirm, onDismiss } = props;
  const themeName = useThemeName();
  const colors = useThemeColors();
  const [date, setDate] = useState(() => parseValue(props));
  const doneButton = (
    <Button label="Done" onPress={() => onConfirm(format(date, VALUE_PATTERNS[mode]))} />
  );

  return (
    <Sheet visible title={title} footer={doneButton} onClose={onDismiss}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        minimumDate={parseMinimumDate(props)}
        themeVariant={themeName}
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
