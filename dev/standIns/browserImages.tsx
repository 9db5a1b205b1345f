import { type ReactNode, useMemo } from 'react';

import type { ImageService, PhotoProps } from '@/services/images';

import { simulator, waitForSimulatedWork } from '../simulator';
import { chooseFiles, saveModuleCopy } from './browserFiles';
import type { BrowserFileSystem } from './browserFileSystem';

export function createBrowserImages(fileSystem: BrowserFileSystem): ImageService {
  async function pickImages(maxCount: number): Promise<string[]> {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return Promise.all(files.map((file) => saveModuleCopy(fileSystem, 'ImagePicker', file)));
  }

  function Photo({ uri, variant, onError }: PhotoProps): ReactNode {
    const source = useMemo(() => {
      const file = simulator.photos === 'present' ? fileSystem.files.get(uri) : undefined;
      return URL.createObjectURL(file ?? new Blob());
    }, [uri]);
    return (
      <img
        alt=""
        src={source}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          pointerEvents: 'none',
          objectFit: variant === 'thumbnail' ? 'cover' : 'contain',
        }}
        onError={onError}
      />
    );
  }

  return {
    pickFromLibrary: pickImages,
    takePhoto: () => pickImages(1),
    requestCameraPermission: async () => simulator.camera === 'granted',
    openPermissionSettings: async () => void (simulator.camera = 'granted'),
    getPendingUris: async () => [],
    encodeJpeg: async (sourceUri, { quality, getTargetSize }) => {
      await waitForSimulatedWork();
      const bitmap = await createImageBitmap(fileSystem.getFile(sourceUri));
      const { width, height } = getTargetSize(bitmap) ?? bitmap;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: await saveModuleCopy(fileSystem, 'ImageManipulator', jpeg), width, height };
    },
    Photo,
  };
}
