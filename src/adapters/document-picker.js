import { getDocumentAsync } from 'expo-document-picker';

// Android reports a CSV file under any of these, depending on the app that saved it.
const TEXT_FILE_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel'];

export const documentPicker = {
  /**
   * Resolves with null if the user cancels. `file` is the value for `FormData.append`.
   * @returns {Promise<{ name: string, uri: string, file: object } | null>}
   */
  async pickTextFile() {
    const result = await getDocumentAsync({ type: TEXT_FILE_TYPES });
    if (result.canceled) return null;
    const [{ name, uri, mimeType }] = result.assets;
    return { name, uri, file: { uri, name, type: mimeType ?? 'text/csv' } };
  },
};
