const FILE = { uri: 'file:///cache/squad.csv', name: 'squad.csv', type: 'text/csv' };

export const createFakeDocumentPicker = () => ({
  pickTextFile: jest.fn(async () => ({ name: FILE.name, uri: FILE.uri, file: FILE })),
});
