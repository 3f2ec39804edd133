import { imagePicker } from '../../src/adapters/image-picker';

/** The device adapter runs in a browser too, but a browser's FormData takes only a File. */
export const fakeImagePicker = {
  ...imagePicker,
  async pickImage(options) {
    const result = await imagePicker.pickImage(options);
    if (result.status !== 'picked') return result;
    const { uri, name, type } = result.image.file;
    const content = await (await fetch(uri)).blob();
    return { ...result, image: { ...result.image, file: new File([content], name, { type }) } };
  },
};
