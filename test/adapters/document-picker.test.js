import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from '../../src/adapters/document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('gives a file without a reported type one, because Android cannot upload it otherwise', async () => {
  const asset = { uri: 'file:///cache/squad.csv', name: 'squad.csv' };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

  const { file } = await documentPicker.pickTextFile();

  expect(file).toEqual({ ...asset, type: 'text/csv' });
});

test('resolves with null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickTextFile()).toBeNull();
});
