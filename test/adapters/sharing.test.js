import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../../src/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareCsv = (content) =>
  sharing.shareFile({ fileName: 'export.csv', content, mimeType: 'text/csv' });

async function readSharedBytes() {
  const [uri] = Sharing.shareAsync.mock.lastCall;
  return Array.from(await new File(uri).bytes());
}

test('shares a UTF-8 file that keeps its byte order mark', async () => {
  await shareCsv('\uFEFFé');

  expect(await readSharedBytes()).toEqual([0xef, 0xbb, 0xbf, 0xc3, 0xa9]);
});

test('replaces an earlier file of the same name', async () => {
  await shareCsv('earlier');

  await shareCsv('a');

  expect(await readSharedBytes()).toEqual([0x61]);
});

test.each([
  [Share.sharedAction, true],
  [Share.dismissedAction, false],
])('shareText maps the action %s to %s', async (action, expectedResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });

  await expect(sharing.shareText('Hello')).resolves.toBe(expectedResult);
});
