import { act, screen } from '@testing-library/react-native';

import { signedOut } from '@/lib/session/actions';
import { createApiError } from '@dev/api/errors';
import { buildNotification, buildNotificationPage } from '@dev/api/fixtures/notifications';
import { FakeSocket } from '@dev/FakeSocket';
import { advanceTime, renderApp } from '@dev/testing/renderApp';

async function renderWithSockets() {
  const sockets: FakeSocket[] = [];
  function createSocket(url: string): FakeSocket {
    const socket = new FakeSocket(url);
    sockets.push(socket);
    return socket;
  }
  const app = await renderApp({ path: '/notifications', services: { createSocket } });
  return { app, sockets };
}

test('an invalidation refetches the open screen', async () => {
  const { app, sockets } = await renderWithSockets();
  app.api.setHandlers({ listNotifications: () => buildNotificationPage([buildNotification()]) });

  act(() => sockets[0]?.emitMessage('invalidate'));

  expect(await screen.findByText(/Sana Malik joined/)).toBeOnTheScreen();
});

test('a revoked token ends the session', async () => {
  const { app, sockets } = await renderWithSockets();
  app.api.setHandlers({
    listNotifications: () => {
      throw createApiError(401, { message: 'Your session has ended.' });
    },
  });

  act(() => sockets[0]?.emitClose(4401));
  await advanceTime();

  expect(screen).toHavePathname('/sign-in');
});

test('replaces the socket when the network returns', async () => {
  const { app, sockets } = await renderWithSockets();

  await app.setOnline(false);
  await app.setOnline(true);

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('closes the socket at sign-out', async () => {
  const { app, sockets } = await renderWithSockets();

  act(() => void app.store.dispatch(signedOut()));
  await advanceTime();

  expect(sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
});
