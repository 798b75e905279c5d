import { FakeSocket } from '@dev/FakeSocket';

import { connectLiveUpdates } from './connectLiveUpdates';

const ABNORMAL_CLOSE_CODE = 1006;

function createConnection() {
  jest.useFakeTimers();
  // The largest jitter, so that each delay is its upper bound.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const onInvalidate = jest.fn();
  const createSocket = jest.fn((url: string) => new FakeSocket(url));
  const disconnect = connectLiveUpdates({
    apiUrl: 'https://karwan.test',
    token: 'test-token',
    createSocket,
    onInvalidate,
  });
  const getSocket = (): FakeSocket => createSocket.mock.results.at(-1)?.value;

  function measureReconnectDelay(): number {
    const startTime = Date.now();
    getSocket().emitClose(ABNORMAL_CLOSE_CODE);
    jest.runOnlyPendingTimers();
    return Date.now() - startTime;
  }

  return { onInvalidate, createSocket, disconnect, getSocket, measureReconnectDelay };
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

test('sends the token in the first message, not in the URL', () => {
  const socket = createConnection().getSocket();

  socket.emitOpen();

  expect(socket.url).toBe('wss://karwan.test/ws');
  expect(socket.sentMessages).toEqual([{ type: 'authenticate', token: 'test-token' }]);
});

test('invalidates after a reconnect', () => {
  const { getSocket, measureReconnectDelay, onInvalidate } = createConnection();
  measureReconnectDelay();

  getSocket().emitMessage('ready');

  expect(onInvalidate).toHaveBeenCalledTimes(1);
});

test('doubles the reconnect delay up to 30 seconds', () => {
  const { measureReconnectDelay } = createConnection();

  const delays = Array.from({ length: 7 }, measureReconnectDelay);

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('resets the delay after a successful connection', () => {
  const { getSocket, measureReconnectDelay } = createConnection();
  measureReconnectDelay();

  getSocket().emitMessage('ready');

  expect(measureReconnectDelay()).toBe(1_000);
});

test('does not reconnect with a revoked token', () => {
  const { createSocket, getSocket } = createConnection();

  getSocket().emitClose(4401);
  jest.runAllTimers();

  expect(createSocket).toHaveBeenCalledTimes(1);
});

test('disconnecting cancels a scheduled reconnect', () => {
  const { createSocket, disconnect, getSocket } = createConnection();
  getSocket().emitClose(ABNORMAL_CLOSE_CODE);

  disconnect();
  jest.runAllTimers();

  expect(createSocket).toHaveBeenCalledTimes(1);
});
