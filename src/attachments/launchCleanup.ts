import { deleteOlderGenerations, type Diary, type StorageServices } from '@/storage/generations';
import { logWarning } from '@/utils/log';

import { type AttachmentServices, deleteOrphanFiles } from './attachImage';
import { attachPendingImages } from './pendingImages';
import { deleteExpiredExports, discardFile, listModuleCopies } from './temporaryFiles';

/** Attaches the result of an interrupted picker, then deletes the copies that earlier runs left. */
export async function processPickerCopies(
  services: AttachmentServices,
  diary: Diary,
  onImagesAttached: () => void,
): Promise<void> {
  // Listed first, so that a file which the user picks in the meantime is not deleted.
  const copyUris = await listModuleCopies(services.fileSystem);
  if (await attachPendingImages(services, diary)) onImagesAttached();
  for (const uri of copyUris) await discardFile(services.fileSystem, uri);
}

/** Never rejects: the next launch repeats a step that fails. */
export async function deleteUnusedFiles(
  services: AttachmentServices & StorageServices,
  diary: Diary,
): Promise<void> {
  const results = await Promise.allSettled([
    deleteOlderGenerations(services, diary),
    deleteOrphanFiles(services, diary),
    deleteExpiredExports(services.fileSystem),
  ]);
  for (const result of results) {
    if (result.status === 'rejected') logWarning('deleteUnusedFiles failed', result.reason);
  }
}
