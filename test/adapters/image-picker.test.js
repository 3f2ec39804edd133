import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { imagePicker } from '../../src/adapters/image-picker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
}));

/** Makes the library return a picture of `size`, and returns its manipulation context. */
function arrangePhoto(size, mimeType = 'image/heic') {
  const saveAsync = async ({ format }) => ({ uri: `file:///saved.${format}`, ...size });
  const context = {
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: async () => ({ ...size, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original', mimeType, width: 0, height: 0 }],
  });
  return context;
}

beforeEach(() => jest.resetAllMocks());

test('returns a JPEG in the form that FormData uploads', async () => {
  arrangePhoto({ width: 400, height: 300 });

  const { image } = await imagePicker.pickImage({ source: 'library' });

  expect(image.file).toEqual({ uri: 'file:///saved.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
});

test.each([undefined, 512])(
  'keeps the transparency of a PNG with squareSize %s',
  async (squareSize) => {
    arrangePhoto({ width: 400, height: 300 }, 'image/png');

    const { image } = await imagePicker.pickImage({ source: 'library', squareSize });

    expect(image.file).toEqual({
      uri: 'file:///saved.webp',
      name: 'photo.webp',
      type: 'image/webp',
    });
  },
);

test('crops the centre to a square of squareSize', async () => {
  const context = arrangePhoto({ width: 4000, height: 3000 });

  await imagePicker.pickImage({ source: 'library', squareSize: 512 });

  expect(context.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 400, height: 300 }, []],
])('limits the longest side of %j', async (size, expectedCalls) => {
  const context = arrangePhoto(size);

  await imagePicker.pickImage({ source: 'library' });

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('reports a dismissed picker', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImage({ source: 'library' })).toEqual({ status: 'cancelled' });
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImage({ source: 'camera' })).toEqual({ status: 'denied' });
});

test('reports a denied storage permission, which the camera needs on Android 7 to 9', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await imagePicker.pickImage({ source: 'camera' })).toEqual({ status: 'denied' });
});

test.each([
  [{ canceled: false, assets: [{ uri: 'file:///original.heic' }] }, 'file:///saved.jpeg'],
  [{ canceled: true, assets: null }, undefined],
  [{ code: 'ERR_FAILED', message: 'Failed' }, undefined],
  [null, undefined],
])('recovers the pending result %j as %s', async (pendingResult, expectedUri) => {
  arrangePhoto({ width: 400, height: 300 });
  ImagePicker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect((await imagePicker.recoverImage({}))?.uri).toBe(expectedUri);
});
