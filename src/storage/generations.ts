import type { DatabaseService } from '@/services/database';
import type { FileSystemService } from '@/services/fileSystem';
import type { Store } from '@/services/store';
import { joinUri } from '@/utils/uris';

import { getDatabaseVersion, migrateStore } from './migrations/migrate';

const FIRST_GENERATION = 1;
const GENERATION_NAME_PATTERN = /^diary-(\d+)$/;

export type StorageServices = { database: DatabaseService; fileSystem: FileSystemService };

/** One generation directory, `diary-<n>/`, with its open database. */
export type Diary = {
  generation: number;
  directoryUri: string;
  attachmentsUri: string;
  store: Store;
};

/** Returns the parent directory of all generations. */
export function getDiaryRootUri(fileSystem: FileSystemService): string {
  return joinUri(fileSystem.documentDirectoryUri, 'dayfolio');
}

function getGenerationUri(fileSystem: FileSystemService, generation: number): string {
  return joinUri(getDiaryRootUri(fileSystem), `diary-${generation}`);
}

function getMarkerUri(fileSystem: FileSystemService, generation: number): string {
  return joinUri(getGenerationUri(fileSystem, generation), 'committed');
}

/** Returns generation numbers in descending order. */
async function listGenerations(fileSystem: FileSystemService): Promise<number[]> {
  const names = await fileSystem.listDirectory(getDiaryRootUri(fileSystem));
  return names
    .flatMap((name) => GENERATION_NAME_PATTERN.exec(name)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

/** Returns the highest generation that has a commit marker, or null on a fresh install. */
export async function findActiveGeneration(fileSystem: FileSystemService): Promise<number | null> {
  for (const generation of await listGenerations(fileSystem)) {
    const markerSize = await fileSystem.getFileSize(getMarkerUri(fileSystem, generation));
    if (markerSize !== null) return generation;
  }
  return null;
}

async function openGeneration(
  { database, fileSystem }: StorageServices,
  generation: number,
): Promise<Diary> {
  const directoryUri = getGenerationUri(fileSystem, generation);
  const attachmentsUri = joinUri(directoryUri, 'attachments');
  await fileSystem.createDirectory(attachmentsUri);
  return {
    generation,
    directoryUri,
    attachmentsUri,
    store: await database.openStore(directoryUri),
  };
}

export async function deleteGeneration(
  { database, fileSystem }: StorageServices,
  generation: number,
): Promise<void> {
  const directoryUri = getGenerationUri(fileSystem, generation);
  // The marker goes first, so that a partly deleted generation is never opened.
  await fileSystem.deleteFile(getMarkerUri(fileSystem, generation));
  await database.deleteStore(directoryUri);
  await fileSystem.deleteDirectory(directoryUri);
}

/** Staging is deleted freely, so it is never the first generation. */
export async function getStagingGeneration(fileSystem: FileSystemService): Promise<number> {
  return ((await findActiveGeneration(fileSystem)) ?? FIRST_GENERATION) + 1;
}

/** Creates the next generation, empty. Launch ignores it until `commitDiary` succeeds. */
export async function createStagingDiary(services: StorageServices): Promise<Diary> {
  const generation = await getStagingGeneration(services.fileSystem);
  await deleteGeneration(services, generation);
  const diary = await openGeneration(services, generation);
  await migrateStore(diary.store);
  return diary;
}

/** Makes `diary` the generation that the next launch opens. */
export async function commitDiary({ fileSystem }: StorageServices, diary: Diary): Promise<void> {
  await fileSystem.writeFile(getMarkerUri(fileSystem, diary.generation), '');
}

/** Opens the active generation, creating the first one on a fresh install. */
export async function openDiary(services: StorageServices): Promise<Diary> {
  const generation = await findActiveGeneration(services.fileSystem);
  if (generation === null) {
    const firstDiary = await openGeneration(services, FIRST_GENERATION);
    await migrateStore(firstDiary.store);
    await commitDiary(services, firstDiary);
    return firstDiary;
  }

  const diary = await openGeneration(services, generation);
  try {
    // Migrating a lost database would show an empty diary and make orphans of all its images.
    if ((await getDatabaseVersion(diary.store)) === 0) {
      throw new Error(`generation ${generation} has a commit marker but an empty database`);
    }
    await migrateStore(diary.store);
    return diary;
  } catch (error) {
    await services.database.closeStore(diary.directoryUri);
    throw error;
  }
}

/** Call only after `activeDiary` has been opened and read. */
export async function deleteOlderGenerations(
  services: StorageServices,
  activeDiary: Diary,
): Promise<void> {
  for (const generation of await listGenerations(services.fileSystem)) {
    if (generation < activeDiary.generation) await deleteGeneration(services, generation);
  }
}
