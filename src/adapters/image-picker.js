import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

const MAX_SIDE_LENGTH = 2048;
const QUALITY = 0.85;
// JPEG would turn their transparent pixels black.
const TYPES_WITH_TRANSPARENCY = ['image/png', 'image/webp', 'image/gif', 'image/avif'];
const JPEG_OUTPUT = { format: SaveFormat.JPEG, name: 'photo.jpg', type: 'image/jpeg' };
const WEBP_OUTPUT = { format: SaveFormat.WEBP, name: 'photo.webp', type: 'image/webp' };

function cropToSquare(context, { width, height }, squareSize) {
  const side = Math.min(width, height);
  const originX = Math.floor((width - side) / 2);
  const originY = Math.floor((height - side) / 2);
  context.crop({ originX, originY, width: side, height: side });
  context.resize({ width: squareSize, height: squareSize });
}

function limitSize(context, { width, height }) {
  if (Math.max(width, height) <= MAX_SIDE_LENGTH) return;
  context.resize(width > height ? { width: MAX_SIDE_LENGTH } : { height: MAX_SIDE_LENGTH });
}

/** Encoding anew also converts HEIC and drops metadata such as the GPS position. */
async function convertImage(uri, format, squareSize) {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report 0 for a size, or the size before the EXIF rotation.
  const original = await context.renderAsync();
  if (squareSize) {
    cropToSquare(context, original, squareSize);
  } else {
    limitSize(context, original);
  }
  const converted = await context.renderAsync();
  return converted.saveAsync({ format, compress: QUALITY });
}

/** Resolves with null if the user denies a permission. */
async function launchCamera(options) {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return null;
  try {
    return await ImagePicker.launchCameraAsync(options);
  } catch (error) {
    // On Android 7 to 9 the launch also requests the storage permission.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return null;
    throw error;
  }
}

async function convertAsset(asset, squareSize) {
  const output = TYPES_WITH_TRANSPARENCY.includes(asset.mimeType) ? WEBP_OUTPUT : JPEG_OUTPUT;
  const { uri, width, height } = await convertImage(asset.uri, output.format, squareSize);
  return { uri, width, height, file: { uri, name: output.name, type: output.type } };
}

export const imagePicker = {
  /**
   * `image.file` is the value for `FormData.append`. Only the camera needs a permission: the
   * system's photo picker hands over just the chosen photo.
   * @param {{ source: 'camera' | 'library', squareSize?: number }} options
   * @returns {Promise<{ status: 'picked' | 'cancelled' | 'denied', image?: object }>}
   */
  async pickImage({ source, squareSize }) {
    const launchPicker = source === 'camera' ? launchCamera : ImagePicker.launchImageLibraryAsync;
    const result = await launchPicker({
      mediaTypes: ['images'],
      ...(squareSize && { allowsEditing: true, aspect: [1, 1] }),
    });
    if (result === null) return { status: 'denied' };
    if (result.canceled) return { status: 'cancelled' };
    return { status: 'picked', image: await convertAsset(result.assets[0], squareSize) };
  },

  /** Resolves with the image of a `pickImage` during which Android ended the app, or with null. */
  async recoverImage({ squareSize }) {
    const asset = (await ImagePicker.getPendingResultAsync())?.assets?.[0];
    return asset ? convertAsset(asset, squareSize) : null;
  },
};
