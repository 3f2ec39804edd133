import { socketAuthentication } from '../../src/adapters/socket-authentication';

test('sends the session token as a bearer header of the handshake', () => {
  const options = socketAuthentication.getOptions('session-token');

  expect(options).toEqual({ extraHeaders: { Authorization: 'Bearer session-token' } });
});
