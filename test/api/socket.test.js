import { socketAuthentication } from '../../src/adapters/socket-authentication';
import { createSocket, maintainConnection } from '../../src/api/socket';

function connectSocket() {
  const socket = createSocket(socketAuthentication.getOptions('secret'));
  const close = maintainConnection(socket, { onConnect: jest.fn(), onFailure: jest.fn() });
  return { socket, close };
}

beforeEach(() => jest.useFakeTimers());

test('carries the session token as a bearer header on a WebSocket handshake', () => {
  const { socket } = connectSocket();

  expect(socket.options).toMatchObject({
    transports: ['websocket'],
    extraHeaders: { Authorization: 'Bearer secret' },
  });
});

test('reconnects after a disconnect by the server', () => {
  const { socket } = connectSocket();

  socket.disconnect('io server disconnect');
  jest.advanceTimersByTime(1_000);

  expect(socket.connected).toBe(true);
});

test('doubles the delay after each refused handshake', () => {
  const { socket } = connectSocket();
  socket.connect = jest.fn(() => socket.receiveRefusal());

  socket.disconnect('io server disconnect');
  jest.advanceTimersByTime(1_000 + 2_000 + 4_000);

  expect(socket.connect).toHaveBeenCalledTimes(3);
});

test('does not reconnect once it is closed', () => {
  const { socket, close } = connectSocket();
  socket.disconnect('io server disconnect');

  close();
  jest.advanceTimersByTime(60_000);

  expect(socket.connected).toBe(false);
});
