const PHOTO_URI = 'file:///cache/photo.jpg';

export const createFakeImagePicker = () => ({
  recoverImage: jest.fn(async () => null),
  pickImage: jest.fn(async ({ squareSize }) => ({
    status: 'picked',
    image: {
      uri: PHOTO_URI,
      width: squareSize ?? 1600,
      height: squareSize ?? 1200,
      file: { uri: PHOTO_URI, name: 'photo.jpg', type: 'image/jpeg' },
    },
  })),
});
