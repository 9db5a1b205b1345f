import { MAX_IMAGE_COUNT } from '@/lib/limits';
import type { Attachment, AttachmentOwner } from '@/lib/schemas/attachment';
import { isDiskFull } from '@/services/fileSystem';
import type { EncodedImage, JpegOptions } from '@/services/images';
import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/services/store';
import { ATTACHMENTS, countAttachments, listAttachmentFileNames } from '@/storage/attachments';
import { commitChange } from '@/storage/changes';
import type { Diary } from '@/storage/generations';
import { MEETINGS } from '@/storage/meetings';
import { NOTES } from '@/storage/notes';
import { hasRecord, insertRecords } from '@/storage/records';
import { getTimestamp } from '@/utils/clock';
import { generateId } from '@/utils/ids';
import { limitLongEdge } from '@/utils/imageSize';
import { logWarning } from '@/utils/log';
import { createTaskQueue } from '@/utils/taskQueue';
import { joinUri } from '@/utils/uris';

import { deleteAttachmentFiles } from './attachmentFiles';
import { discardFile } from './temporaryFiles';

const JPEG_OPTIONS: JpegOptions = {
  quality: 0.8,
  getTargetSize: (size) => limitLongEdge(size, 2_048),
};

export type AttachmentServices = Pick<Services, 'fileSystem' | 'images'>;
export type AttachOutcome = 'attached' | 'unreadable' | 'rejected';

/** Keeps orphan deletion out of the interval in which a file exists without its row. */
const enqueueFileChange = createTaskQueue();

/** Returns null for an image that cannot be decoded. Throws if the cause is a full disk. */
export async function encodeIfReadable(
  { images, fileSystem }: AttachmentServices,
  sourceUri: string,
  options: JpegOptions,
): Promise<EncodedImage | null> {
  try {
    return await images.encodeJpeg(sourceUri, options);
  } catch (error) {
    if (await isDiskFull(fileSystem)) throw error;
    logWarning('encodeJpeg failed', error);
    return null;
  }
}

async function canAttach(executor: SqlExecutor, owner: AttachmentOwner): Promise<boolean> {
  if ((await countAttachments(executor, owner)) >= MAX_IMAGE_COUNT) return false;
  if (owner.ownerType === 'meeting') return hasRecord(executor, MEETINGS, owner.ownerId);
  return owner.ownerType === 'day' || hasRecord(executor, NOTES, owner.ownerId);
}

/** Writes the file before the row, so that no failure leaves a row without its file. */
async function storeImage(
  { fileSystem }: AttachmentServices,
  diary: Diary,
  owner: AttachmentOwner,
  { uri, width, height }: EncodedImage,
): Promise<boolean> {
  const id = generateId();
  const bytes = (await fileSystem.getFileSize(uri)) ?? 0;
  const attachment: Attachment = {
    ...owner,
    id,
    fileName: `${id}.jpg`,
    width,
    height,
    bytes,
    createdAt: getTimestamp(),
  };

  await fileSystem.moveFile(uri, joinUri(diary.attachmentsUri, attachment.fileName));
  const isStored = await commitChange(diary.store, async (executor) => {
    const isAccepted = await canAttach(executor, owner);
    if (isAccepted) await insertRecords(executor, ATTACHMENTS, [attachment]);
    return isAccepted;
  });
  if (!isStored) await deleteAttachmentFiles(fileSystem, diary, [attachment.fileName]);
  return isStored;
}

/**
 * Attaches the picker's copy at `sourceUri` and deletes the copy. `rejected` means that the owner
 * is full or deleted. A storage failure throws and keeps the copy, so that it can be retried.
 */
export async function attachImage(
  services: AttachmentServices,
  diary: Diary,
  owner: AttachmentOwner,
  sourceUri: string,
): Promise<AttachOutcome> {
  const image = await encodeIfReadable(services, sourceUri, JPEG_OPTIONS);
  const isStored =
    image !== null && (await enqueueFileChange(() => storeImage(services, diary, owner, image)));
  await discardFile(services.fileSystem, sourceUri);

  if (image === null) return 'unreadable';
  return isStored ? 'attached' : 'rejected';
}

export function deleteOrphanFiles({ fileSystem }: AttachmentServices, diary: Diary): Promise<void> {
  return enqueueFileChange(async () => {
    const storedNames = new Set(await listAttachmentFileNames(diary.store));
    const fileNames = await fileSystem.listDirectory(diary.attachmentsUri);
    await deleteAttachmentFiles(
      fileSystem,
      diary,
      fileNames.filter((fileName) => !storedNames.has(fileName)),
    );
  });
}
