import * as Location from 'expo-location';

import { location } from '../../src/adapters/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('reads the permission without prompting', async () => {
  expect(await location.getPermission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the answer to the foreground prompt', async () => {
  expect(await location.requestPermission()).toBe('denied');
});

test('returns only the coordinates of a position', async () => {
  const coords = { latitude: 51.5, longitude: -0.12, speed: 3 };
  Location.getCurrentPositionAsync.mockResolvedValue({ coords });

  expect(await location.getPosition()).toEqual({ lat: 51.5, lng: -0.12 });
});

test('times out without a signal', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getPosition();
  jest.runAllTimers();

  await expect(position).rejects.toThrow('No position within');
});
