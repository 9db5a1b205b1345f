import type { Attachment } from '@/lib/schemas/attachment';
import {
  commitDiary,
  createStagingDiary,
  findActiveGeneration,
  type StorageServices,
} from '@/storage/generations';
import { getWallClock } from '@/utils/clock';
import { joinUri } from '@/utils/uris';

import { insertDiaryRecords } from './diaryRecords';
import { drawWhiteboard } from './drawWhiteboard';
import { generateDiary } from './generateDiary';
import { buildSampleDiary } from './sampleDiary';

/** Fills the `sample` or `large` diary on its first launch. */
export async function seedDiary(
  services: StorageServices,
  diaryName: string,
  parameters: URLSearchParams,
): Promise<void> {
  if (diaryName === 'empty' || (await findActiveGeneration(services.fileSystem)) !== null) return;

  const today = getWallClock().date;
  const records =
    diaryName === 'large'
      ? generateDiary({
          today,
          yearCount: Number(parameters.get('years') ?? 10),
          seed: Number(parameters.get('seed') ?? 1),
          photosPerYear: 0,
        })
      : buildSampleDiary(today);

  const diary = await createStagingDiary(services);
  await insertDiaryRecords(diary.store, records);
  for (const [index, attachment] of (records.attachments as Attachment[]).entries()) {
    await services.fileSystem.writeFile(
      joinUri(diary.attachmentsUri, attachment.fileName),
      await drawWhiteboard(index),
    );
  }
  await commitDiary(services, diary);
}
