import * as Haptics from 'expo-haptics';

import { haptics } from '../../src/adapters/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

test('plays a light impact', async () => {
  await haptics.playImpact();

  expect(Haptics.impactAsync).toHaveBeenCalledWith('light');
});

test('resolves on a device without haptics', async () => {
  Haptics.impactAsync.mockRejectedValueOnce(new Error('No vibrator'));

  await expect(haptics.playImpact()).resolves.toBeUndefined();
});
