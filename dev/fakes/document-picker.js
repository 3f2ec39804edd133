import { documentPicker } from '../../src/adapters/document-picker';

/** The device adapter runs in a browser too, but a browser's FormData takes only a File. */
export const fakeDocumentPicker = {
  async pickTextFile() {
    const picked = await documentPicker.pickTextFile();
    if (picked === null) return null;
    const content = await (await fetch(picked.uri)).blob();
    return { ...picked, file: new File([content], picked.name) };
  },
};
