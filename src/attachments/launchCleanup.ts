import { deleteGenerations, type Diary, type StorageServices } from '@/storage/generations';
import { logWarning } from '@/utils/log';

import { type AttachmentServices, deleteOrphanFiles } from './attachImage';
import { attachPendingImages } from './pendingImages';
import { deleteExpiredExports, discardFile, listModuleCopies } from './temporaryFiles';

/** Runs once `diary` is on screen. Never rejects: the next launch repeats a step that fails. */
export async function runLaunchCleanup(
  services: AttachmentServices & StorageServices,
  diary: Diary,
  onImagesAttached: () => void,
): Promise<void> {
  const { fileSystem } = services;

  async function processPickerCopies(): Promise<void> {
    // Listed first, so that a copy which the user picks in the meantime is not deleted.
    const copyUris = await listModuleCopies(fileSystem);
    if (await attachPendingImages(services, diary)) onImagesAttached();
    for (const uri of copyUris) await discardFile(fileSystem, uri);
  }

  const steps = [
    () => deleteGenerations(services, (generation) => generation < diary.generation),
    processPickerCopies,
    () => deleteOrphanFiles(services, diary),
    () => deleteExpiredExports(fileSystem),
  ];
  for (const [index, runStep] of steps.entries()) {
    await runStep().catch((cause: unknown) =>
      logWarning(`launch cleanup step ${index} failed`, cause),
    );
  }
}
