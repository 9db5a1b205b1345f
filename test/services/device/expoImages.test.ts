import { render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createElement } from 'react';

import { expoImages } from '@/services/device/expoImages';
import { limitLongEdge } from '@/utils/imageSize';

jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { quality: 0.8, getTargetSize: (size) => limitLongEdge(size, 2_048) };

/** The manipulator reports the size after applying the EXIF orientation. */
function mockDecodedImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///out.jpg', width, height }),
  };
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { image, context };
}

test('encodeJpeg resizes a rotated 12 MP photo by its upright size', async () => {
  const { context } = mockDecodedImage(3_024, 4_032);

  await expoImages.encodeJpeg('file:///in.heic', OPTIONS);

  expect(context.resize).toHaveBeenCalledWith({ width: 1_536, height: 2_048 });
});

test('encodeJpeg re-encodes a small image without resizing it', async () => {
  const { image, context } = mockDecodedImage(800, 600);

  await expoImages.encodeJpeg('file:///in.jpg', OPTIONS);

  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('encodeJpeg releases its bitmap and context after a failure', async () => {
  const { image, context } = mockDecodedImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('write failed'));

  await expect(expoImages.encodeJpeg('file:///in.jpg', OPTIONS)).rejects.toThrow();

  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});

test('pickFromLibrary passes the limit and requests no permission', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.jpg' }] });

  expect(await expoImages.pickFromLibrary(3)).toEqual(['file:///a.jpg']);

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: 3,
  });
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test.each([null, { canceled: true, assets: null }, { code: 'ERR', message: 'failed' }])(
  'the pending result %j has no URIs',
  async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await expoImages.getPendingUris()).toEqual([]);
  },
);

test.each([
  ['thumbnail', { enforceEarlyResizing: true, contentFit: 'cover' }],
  ['full', { allowDownscaling: false, contentFit: 'contain' }],
] as const)('a %s photo is cached in memory only and has %j', (variant, expectedProps) => {
  render(createElement(expoImages.Photo, { uri: 'file:///a.jpg', variant, onError: jest.fn() }));

  expect(screen.root.props).toMatchObject({ cachePolicy: 'memory', ...expectedProps });
});
