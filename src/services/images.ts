import type { ComponentType } from 'react';

import type { Size } from '@/utils/imageSize';

export type EncodedImage = Size & { uri: string };

export type JpegOptions = {
  quality: number;
  /** Receives the upright size of the decoded image. Returns null to keep that size. */
  getTargetSize(size: Size): Size | null;
};

export type PhotoProps = {
  uri: string;
  /** A thumbnail is cropped to fill its parent. A full photo fits inside it, at full resolution. */
  variant: 'thumbnail' | 'full';
  onError: () => void;
};

/** The pickers resolve with the URIs of temporary copies, and with none when cancelled. */
export type ImageService = {
  pickFromLibrary(maxCount: number): Promise<string[]>;
  requestCameraPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  takePhoto(): Promise<string[]>;
  /** Returns, once, the result of a picker during which Android destroyed the app's activity. */
  getPendingUris(): Promise<string[]>;
  /** Writes an upright JPEG without metadata to a temporary file. */
  encodeJpeg(sourceUri: string, options: JpegOptions): Promise<EncodedImage>;
  Photo: ComponentType<PhotoProps>;
};
