import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { useEffect } from 'react';

import type { FileSystemService } from '@/services/fileSystem';
import type { JpegOptions, PhotoProps } from '@/services/images';

import { writeModuleCopy } from './nodeFileSystem';

/** A fake image is its size as JSON, padded in proportion to its pixel count. */
export function encodeFakeImage(width: number, height: number) {
  return JSON.stringify({ width, height }).padEnd((width * height) / 1_000);
}

function Photo({ uri, onError }: PhotoProps) {
  useEffect(() => {
    if (!fs.existsSync(fileURLToPath(uri))) onError();
  });
  return null;
}

export function createFakeImages(fileSystem: FileSystemService) {
  return {
    pickFromLibrary: jest.fn().mockResolvedValue([]),
    requestCameraPermission: jest.fn().mockResolvedValue(true),
    openPermissionSettings: jest.fn(),
    takePhoto: jest.fn().mockResolvedValue([]),
    getPendingUris: jest.fn().mockResolvedValue([]),
    async encodeJpeg(sourceUri: string, { getTargetSize }: JpegOptions) {
      const size = JSON.parse(await fileSystem.readText(sourceUri));
      const { width, height } = getTargetSize(size) ?? size;
      return {
        uri: await writeModuleCopy(fileSystem, 'ImageManipulator', encodeFakeImage(width, height)),
        width,
        height,
      };
    },
    Photo,
  };
}
