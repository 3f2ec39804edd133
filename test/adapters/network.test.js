import NetInfo from '@react-native-community/netinfo';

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
