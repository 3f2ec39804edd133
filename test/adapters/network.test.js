import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { network } from '../../src/adapters/network';

test('turns off the third-party reachability check', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementationOnce((notify) => notify({ isConnected }));

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reads the connection again when the app returns to the foreground', () => {
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  notifyAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
