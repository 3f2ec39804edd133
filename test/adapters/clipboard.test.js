import * as Clipboard from 'expo-clipboard';

import { clipboard } from '../../src/adapters/clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('writes the text to the system clipboard', async () => {
  await clipboard.copyText('K7MQ4TXD');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7MQ4TXD');
});
