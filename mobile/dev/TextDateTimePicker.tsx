import { useState } from 'react';

import { Button, Sheet, TextField } from '@/components';
import type { DateTimePickerProps } from '@/lib/services/types';

const FIELD_LABELS = { date: 'Date', time: 'Time' };

/** Stands in for the native picker in tests: the value is typed as `2027-03-12` or `18:00`. */
export function TextDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [text, setText] = useState(value);
  const doneButton = <Button label="Done" onPress={() => onConfirm(text)} />;

  return (
    <Sheet visible title={title} footer={doneButton} onClose={onDismiss}>
      <TextField label={FIELD_LABELS[mode]} value={text} onChangeText={setText} />
    </Sheet>
  );
}
