import { io } from 'socket.io-client';

import { APP_VERSION_HEADERS } from './app-version';
import { SERVER_URL } from './server-url';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Returns an unconnected socket. The server joins it to every group of its user. */
export function createSocket(authenticationOptions) {
  return io(SERVER_URL, {
    ...authenticationOptions,
    extraHeaders: { ...authenticationOptions.extraHeaders, ...APP_VERSION_HEADERS },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
}

/**
 * Connects `socket` and keeps it connected until the returned function is called.
 * Socket.IO retries transport failures itself, but neither a refused handshake nor a disconnect
 * by the server. Those are retried here, with exponential backoff.
 */
export function maintainConnection(socket, { onConnect, onFailure }) {
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer;

  function handleConnect() {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    onConnect();
  }

  function handleFailure() {
    onFailure();
    if (socket.active) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  socket.on('connect', handleConnect);
  socket.on('disconnect', handleFailure);
  socket.on('connect_error', handleFailure);
  socket.connect();

  return () => {
    clearTimeout(reconnectTimer);
    socket.off('connect', handleConnect);
    socket.off('disconnect', handleFailure);
    socket.off('connect_error', handleFailure);
    socket.disconnect();
  };
}
