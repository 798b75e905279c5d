import { renderApp } from '@dev/testing/renderApp';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';
import type { DateTimePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

async function openPicker(props: Pick<DateTimePickerProps, 'mode' | 'value'>) {
  const onConfirm = jest.fn();
  const Picker = () => (
    <NativeDateTimePicker title="Start" onConfirm={onConfirm} onDismiss={jest.fn()} {...props} />
  );
  await renderApp({ routes: { index: Picker } });
  const nativeProps = isAndroid
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
    : jest.mocked(DateTimePicker).mock.lastCall?.[0];
  return { nativeProps, onConfirm };
}

test('opens on the given day in the time zone of the phone', async () => {
  const { nativeProps } = await openPicker({ mode: 'date', value: '2027-03-12' });

  expect(nativeProps?.value).toEqual(new Date(2027, 2, 12));
});

test.each([
  ['date', '2027-03-12', '2027-03-14'],
  ['time', '18:00', '07:40'],
] as const)('confirms a %s as the picker showed it', async (mode, value, expectedValue) => {
  const { nativeProps, onConfirm } = await openPicker({ mode, value });

  const event = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
  act(() => nativeProps?.onValueChange?.(event, new Date(2027, 2, 14, 7, 40)));
  if (!isAndroid) await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});
