import { type AttachmentServices, encodeIfReadable } from '@/attachments/attachImage';
import { findAttachmentFile } from '@/attachments/attachmentFiles';
import { discardFile } from '@/attachments/temporaryFiles';
import type { JpegOptions } from '@/services/images';
import type { Diary } from '@/storage/generations';
import { limitLongEdge } from '@/utils/imageSize';

import type { InlineImage } from './meetingHtml';

/** About 200 dpi at the width of the page. */
const JPEG_OPTIONS: JpegOptions = {
  quality: 0.7,
  getTargetSize: (size) => limitLongEdge(size, 1_400),
};

/** The print renderers cannot load local files, so a downscaled copy is inlined. */
export async function readInlineImage(
  services: AttachmentServices,
  diary: Diary,
  fileName: string,
): Promise<InlineImage> {
  const { fileSystem } = services;
  const file = await findAttachmentFile(fileSystem, diary, fileName);
  const image = file && (await encodeIfReadable(services, file.uri, JPEG_OPTIONS));
  if (image === null) return null;
  try {
    return await fileSystem.readBase64(image.uri);
  } finally {
    await discardFile(fileSystem, image.uri);
  }
}
