import { screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderComponent } from '@dev/testing/renderComponent';

import { CityField } from './CityField';

async function searchCities(text: string, { submitEditing = false } = {}) {
  const onChange = jest.fn();
  renderComponent(<CityField label="Departure city" value="" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Departure city: Choose a city' }));
  await userEvent.type(screen.getByLabelText('Search or type a city'), text, { submitEditing });
  return onChange;
}

test('opening the list dismisses the keyboard of the previous field', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderComponent(<CityField label="Departure city" value="" onChange={jest.fn()} />);

  await userEvent.press(screen.getByRole('button', { name: 'Departure city: Choose a city' }));

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('lists only the cities that match the search', async () => {
  await searchCities('lah');

  expect(screen.getByRole('button', { name: 'Lahore' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Karachi' })).toBeNull();
});

test('accepts a typed city that is not in the list', async () => {
  const onChange = await searchCities(' Chakwal ');

  await userEvent.press(screen.getByRole('button', { name: 'Use “Chakwal”' }));

  expect(onChange).toHaveBeenCalledWith('Chakwal');
});

test('uses the listed spelling for a city typed in another case', async () => {
  const onChange = await searchCities('LAHORE ', { submitEditing: true });

  expect(onChange).toHaveBeenCalledWith('Lahore');
});
