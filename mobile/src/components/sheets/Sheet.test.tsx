import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, type HostInstance } from 'react-native';
import { KeyboardEvents, KeyboardController } from 'react-native-keyboard-controller';

import { renderComponent } from '@dev/testing/renderComponent';

import { Sheet } from './Sheet';

const VIEWPORT_HEIGHT = 200;
const FIELD_HEIGHT = 52;

/** Opens the keyboard for a field at `fieldTop` in a sheet, and returns its `scrollTo` mock. */
function openKeyboard({ fieldTop }: { fieldTop: number }) {
  const focusedField: Partial<HostInstance> = {
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, fieldTop, 300, FIELD_HEIGHT),
  };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(focusedField as HostInstance);
  renderComponent(<Sheet visible title="Stop 1" onClose={jest.fn()} />);

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  const onKeyboardDidShow = jest.mocked(KeyboardEvents.addListener).mock.lastCall?.[1];
  onKeyboardDidShow?.(KeyboardController.state());
  return scrollView.instance.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

test('scrolls to a focused field that the keyboard pushed out of view', () => {
  expect(openKeyboard({ fieldTop: 500 })).toHaveBeenCalledWith({ y: 400 });
});

test('does not scroll when the focused field is still in view', () => {
  expect(openKeyboard({ fieldTop: 40 })).not.toHaveBeenCalled();
});
