import { buildUser } from '@dev/api/fixtures/accounts';
import { pressButton } from '@dev/testing/pressButton';
import { renderApp } from '@dev/testing/renderApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';

import { editQueued } from '@/lib/sync/queueSlice';

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

test('shows a plus handicap with its sign', async () => {
  await renderApp({ path: '/profile', user: buildUser({ handicap: -2 }) });

  expect(screen.getByText('+2')).toBeOnTheScreen();
});

test('shows a change that was made on another phone', async () => {
  await renderApp({
    path: '/profile',
    handlers: { getMe: () => buildUser({ clubName: 'Karachi Golf Club' }) },
  });

  expect(screen.getByText('Karachi Golf Club')).toBeOnTheScreen();
});

test('the chosen theme outlasts a restart', async () => {
  const app = await renderApp({ path: '/profile' });
  await userEvent.press(screen.getByRole('radio', { name: 'Light' }));

  await app.restart('/profile');

  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('a restart while offline keeps the user signed in', async () => {
  const app = await renderApp({ path: '/profile' });
  await app.setOnline(false);

  await app.restart('/profile');

  expect(screen.getByText('Ayesha Khan')).toBeOnTheScreen();
});

test('signing out revokes the token', async () => {
  const app = await renderApp({ path: '/profile' });

  await signOut();

  expect(app.api.getRequests('signOut')).toHaveLength(1);
});

test('signing out works offline', async () => {
  await renderApp({ path: '/profile', isOnline: false });

  await signOut();

  expect(screen).toHavePathname('/sign-in');
});

test('signing out warns about unsynced edits', async () => {
  const app = await renderApp({ path: '/profile', isOnline: false });
  const edit = {
    userId: buildUser().id,
    tourId: 'tour',
    tourTitle: 'Margalla Spring Tour',
    description: 'Room',
    changes: { roomType: 'shared' as const },
  };
  act(() => void app.store.dispatch(editQueued(edit)));

  await pressButton('Sign out');

  expect(screen.getByText('Some changes have not been sent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign out and lose changes' })).toBeOnTheScreen();
});

test('signing out leaves nothing of the user in storage', async () => {
  await renderApp({ path: '/profile' });

  await signOut();

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedEntries)).not.toMatch(/Ayesha|test-token/);
});

test('deleting the account first explains what is kept, and sends nothing', async () => {
  const app = await renderApp({ path: '/profile' });

  await pressButton('Delete account');

  expect(screen.getByText(/keeps your name and number until the balance/)).toBeOnTheScreen();
  expect(app.api.getRequests('deleteMe')).toEqual([]);
});

test('a deleted account is signed out', async () => {
  const app = await renderApp({ path: '/profile' });
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(app.api.getRequests('deleteMe')).toHaveLength(1);
  expect(screen).toHavePathname('/sign-in');
});

test('a failed deletion is shown and keeps the session', async () => {
  await renderApp({ path: '/profile', isOnline: false });
  await pressButton('Delete account');

  await pressButton('Delete my account');

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot reach Karwan/);
  expect(screen).toHavePathname('/profile');
});
