import type { Attachment } from '@/lib/schemas/attachment';
import { openDiary, type StorageServices } from '@/storage/generations';
import { joinUri } from '@/utils/uris';

import { encodeFakeImage } from '../fakes/fakeImages';

export const SMALL_IMAGE = encodeFakeImage(800, 600);

export async function writeAttachmentFile(
  services: StorageServices,
  { fileName }: Attachment,
  content: string | Uint8Array = SMALL_IMAGE,
) {
  await services.fileSystem.writeFile(
    joinUri((await openDiary(services)).attachmentsUri, fileName),
    content,
  );
}

export async function listAttachmentFiles(services: StorageServices) {
  return services.fileSystem.listDirectory((await openDiary(services)).attachmentsUri);
}
