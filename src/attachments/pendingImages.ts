import type { AttachmentOwner } from '@/lib/schemas/attachment';
import type { FileSystemService } from '@/services/fileSystem';
import type { Diary } from '@/storage/generations';
import { joinUri } from '@/utils/uris';

import { attachImage, type AttachmentServices } from './attachImage';

function getOwnerFileUri(diary: Diary): string {
  return joinUri(diary.directoryUri, 'picker-owner.json');
}

/** Call before opening a picker, because Android may destroy the app's activity meanwhile. */
export function savePickerOwner(
  fileSystem: FileSystemService,
  diary: Diary,
  owner: AttachmentOwner,
): Promise<void> {
  return fileSystem.writeFile(getOwnerFileUri(diary), JSON.stringify(owner));
}

/** Attaches the result of an interrupted picker. Returns whether there was one. */
export async function attachPendingImages(
  services: AttachmentServices,
  diary: Diary,
): Promise<boolean> {
  const sourceUris = await services.images.getPendingUris();
  if (sourceUris.length === 0) return false;

  const owner: AttachmentOwner = JSON.parse(
    await services.fileSystem.readText(getOwnerFileUri(diary)),
  );
  for (const sourceUri of sourceUris) await attachImage(services, diary, owner, sourceUri);
  return true;
}
