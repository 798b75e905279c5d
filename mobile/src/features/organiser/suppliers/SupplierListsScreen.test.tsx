import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { buildSupplierLists } from '@dev/api/fixtures/operations';
import { pressControl, renderAsOrganiser } from '@dev/testing/organiserActions';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const PATH = '/organiser/tours/tour-1/suppliers';

test.each([
  ['Courses', 'Left-handed'],
  ['Rooms', 'Ayesha Khan and Sana Malik'],
  ['Transport', 'Omar Raza’s car'],
])('the %s tab shows its rows', async (tabName, expectedText) => {
  await renderAsOrganiser(PATH);

  await pressControl(tabName, 'tab');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a link opens the list of its stop', async () => {
  await renderAsOrganiser(`${PATH}?stopIndex=1`);

  expect(screen.getByRole('heading', { name: 'Rawalpindi Golf Club' })).toBeOnTheScreen();
});

test('WhatsApp gets the whole text of the chosen course', async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  await renderAsOrganiser(PATH);

  await pressControl('2 · Rawalpindi', 'radio');
  await pressControl('Share on WhatsApp');

  const url = new URL(jest.mocked(openURL).mock.lastCall?.[0] ?? '');
  expect(url.searchParams.get('text')).toBe('*Rawalpindi Golf Club*\nPines & Peaks #2');
});

test('the open list can be copied', async () => {
  await renderAsOrganiser(PATH);

  await pressControl('Rooms', 'tab');
  await pressControl('Copy this list');

  expect(setStringAsync).toHaveBeenCalledWith('*Rooming list*\nPines & Peaks #2');
});

test('a tour without golfers has nothing to share', async () => {
  await renderAsOrganiser(PATH, {
    getOrganiserSupplierLists: () => buildSupplierLists({ golferCount: 0 }),
  });

  expect(screen.getByText('Nothing to order yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share on WhatsApp' })).toBeNull();
});
