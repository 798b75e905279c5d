import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { renderComponent } from '@dev/testing/renderComponent';

import { ContactButtons } from './ContactButtons';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

beforeEach(() => {
  jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  renderComponent(<ContactButtons name="Sana" phone="+923001234567" />);
});

test.each([
  ['Call Sana', 'tel:+923001234567'],
  ['Message Sana on WhatsApp', 'https://wa.me/923001234567'],
])('"%s" opens %s', async (name, expectedUrl) => {
  await userEvent.press(screen.getByRole('button', { name }));

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('shows a toast when no app accepts the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No activity found'));

  await userEvent.press(screen.getByRole('button', { name: 'Call Sana' }));

  expect(await screen.findByText('This phone has no app that can open that.')).toBeOnTheScreen();
});
