import { Image } from 'expo-image';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerErrorResult,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';

import type { EncodedImage, ImageService, JpegOptions, PhotoProps } from '@/services/images';

function listUris(result: ImagePickerResult | ImagePickerErrorResult | null): string[] {
  return result !== null && 'assets' in result
    ? (result.assets ?? []).map((asset) => asset.uri)
    : [];
}

async function encodeJpeg(
  sourceUri: string,
  { quality, getTargetSize }: JpegOptions,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  let decodedImage: ImageRef | undefined;
  let resizedImage: ImageRef | undefined;
  try {
    // The picker can report a size of 0, so the decoded image is measured.
    decodedImage = await context.renderAsync();
    const targetSize = getTargetSize({ width: decodedImage.width, height: decodedImage.height });
    if (targetSize) resizedImage = await context.resize(targetSize).renderAsync();
    const { uri, width, height } = await (resizedImage ?? decodedImage).saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    // A 48 MP bitmap takes about 190 MB, too much to leave to garbage collection.
    resizedImage?.release();
    decodedImage?.release();
    context.release();
  }
}

function Photo({ uri, variant, onError }: PhotoProps): ReactNode {
  const isThumbnail = variant === 'thumbnail';
  return (
    <Image
      source={{ uri }}
      // The default disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      contentFit={isThumbnail ? 'cover' : 'contain'}
      enforceEarlyResizing={isThumbnail}
      allowDownscaling={isThumbnail}
      style={StyleSheet.absoluteFill}
      onError={onError}
    />
  );
}

export const expoImages: ImageService = {
  pickFromLibrary: async (maxCount) =>
    listUris(
      await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      }),
    ),
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  openPermissionSettings: () => Linking.openSettings(),
  takePhoto: async () => listUris(await launchCameraAsync({ mediaTypes: ['images'] })),
  getPendingUris: async () => listUris(await getPendingResultAsync()),
  encodeJpeg,
  Photo,
};
