import { screen, userEvent } from '@testing-library/react-native';

import { renderComponent } from '@dev/testing/renderComponent';

import { NumberStepper } from './NumberStepper';

test('increases the value by one', async () => {
  const onChange = jest.fn();
  renderComponent(<NumberStepper label="Seats" value={3} min={1} max={6} onChange={onChange} />);

  await userEvent.press(screen.getByRole('button', { name: 'Increase seats' }));

  expect(onChange).toHaveBeenCalledWith(4);
});

test.each([
  [1, 'Decrease seats'],
  [6, 'Increase seats'],
])('at the limit %d, "%s" is disabled', (value, name) => {
  renderComponent(
    <NumberStepper label="Seats" value={value} min={1} max={6} onChange={jest.fn()} />,
  );

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
