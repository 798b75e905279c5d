import { act, screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@dev/testing/renderComponent';

import { Button } from './Button';

const getButton = () => screen.getByRole('button', { name: 'Submit' });

test('ignores a second press while the first is pending', async () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  renderComponent(<Button label="Submit" onPress={onPress} />);

  await userEvent.press(getButton());
  await userEvent.press(getButton());

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is busy until the promise from onPress settles', async () => {
  let resolvePress = () => {};
  const pendingPress = new Promise<void>((resolve) => (resolvePress = resolve));
  renderComponent(<Button label="Submit" onPress={() => pendingPress} />);

  await userEvent.press(getButton());
  expect(getButton()).toBeBusy();

  await act(async () => resolvePress());
  expect(getButton()).not.toBeBusy();
});

test.each(['disabled', 'loading'])('ignores a press while %s', async (propName) => {
  const onPress = jest.fn();
  renderComponent(<Button label="Submit" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(getButton());

  expect(onPress).not.toHaveBeenCalled();
});
