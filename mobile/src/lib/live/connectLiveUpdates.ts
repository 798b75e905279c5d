import type { LiveSocket } from './types';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveUpdateOptions {
  apiUrl: string;
  token: string;
  createSocket: (url: string) => LiveSocket;
  /** Called whenever cached responses may be out of date. */
  onInvalidate: () => void;
}

/** Exponential, with jitter so that the phones that a server restart dropped do not return at once. */
function getReconnectDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

/** Keeps a socket to the server open until the returned function is called. */
export function connectLiveUpdates({
  apiUrl,
  token,
  createSocket,
  onInvalidate,
}: LiveUpdateOptions): () => void {
  let socket: LiveSocket;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket(): void {
    socket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token }));
    // Both messages mean refetch: `invalidate`, and `ready`, before which a change may be missed.
    socket.onmessage = () => {
      failureCount = 0;
      onInvalidate();
    };
    socket.onclose = ({ code }) => {
      // The token was revoked. The refetch gets a 401, which ends the session.
      if (code === UNAUTHENTICATED_CLOSE_CODE) return onInvalidate();
      reconnectTimer = setTimeout(openSocket, getReconnectDelay(failureCount));
      failureCount += 1;
    };
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
