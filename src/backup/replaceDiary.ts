import { deleteAllExports } from '@/attachments/temporaryFiles';
import type { LockSettings, Settings } from '@/lib/schemas/settings';
import {
  commitDiary,
  createStagingDiary,
  deleteGeneration,
  type Diary,
  findActiveGeneration,
  getStagingGeneration,
  type StorageServices,
} from '@/storage/generations';
import { getSettings, updateSettings } from '@/storage/settings';
import { logWarning } from '@/utils/log';
import { createTaskQueue } from '@/utils/taskQueue';

export type OpenDiary = { diary: Diary; settings: Settings };

/** There is one staging directory, so building, swapping and deleting it must not overlap. */
const enqueueStaging = createTaskQueue();

/** Never rejects: launch and the next build also delete the staging generation. */
async function deleteStaging(services: StorageServices): Promise<void> {
  try {
    await deleteGeneration(services, await getStagingGeneration(services.fileSystem));
  } catch (error) {
    logWarning('deleting the staging generation failed', error);
  }
}

export function discardStagingDiary(services: StorageServices): Promise<void> {
  return enqueueStaging(() => deleteStaging(services));
}

/** Runs `build` on a new staging diary, which is deleted if it fails. */
export function buildStagingDiary<Result>(
  services: StorageServices,
  build: (diary: Diary) => Promise<Result>,
): Promise<Result> {
  return enqueueStaging(async () => {
    try {
      return await build(await createStagingDiary(services));
    } catch (error) {
      await deleteStaging(services);
      throw error;
    }
  });
}

/** Makes the staging `diary` the active one. If this rejects, the previous one is still active. */
export function swapDiary(
  services: StorageServices,
  diary: Diary,
  deviceSettings: LockSettings & Partial<Settings>,
): Promise<OpenDiary> {
  return enqueueStaging(async () => {
    await updateSettings(diary.store, deviceSettings);
    const settings = await getSettings(diary.store);
    try {
      await commitDiary(services, diary);
    } catch (error) {
      // A write can fail after creating the marker. The next launch would then open this diary.
      if ((await findActiveGeneration(services.fileSystem)) !== diary.generation) throw error;
    }
    return { diary, settings };
  });
}

/** Replaces the diary with an empty one that keeps the lock and calendar settings. */
export async function deleteAllData(
  services: StorageServices,
  currentDiary: Diary,
): Promise<OpenDiary> {
  const { lockEnabled, lockDelaySec, weekStart } = await getSettings(currentDiary.store);
  await deleteAllExports(services.fileSystem);
  const emptyDiary = await buildStagingDiary(services, async (diary) => diary);
  return swapDiary(services, emptyDiary, { lockEnabled, lockDelaySec, weekStart });
}
