import { type Attachment, type AttachmentOwner, attachmentSchema } from '@/lib/schemas/attachment';
import type { SqlExecutor } from '@/services/store';

import { deleteRecords, type Table } from './records';
import { readCount, readRecords } from './sql';

export const ATTACHMENTS: Table<Attachment> = { name: 'attachments', schema: attachmentSchema };

export function listAttachments(
  executor: SqlExecutor,
  { ownerType, ownerId }: AttachmentOwner,
): Promise<Attachment[]> {
  return readRecords(
    executor,
    'SELECT * FROM attachments WHERE ownerType = ? AND ownerId = ? ORDER BY createdAt, rowid',
    [ownerType, ownerId],
  );
}

export async function listAttachmentFileNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.readRows<{ fileName: string }>('SELECT fileName FROM attachments');
  return rows.map((row) => row.fileName);
}

export function countAttachments(
  executor: SqlExecutor,
  { ownerType, ownerId }: AttachmentOwner,
): Promise<number> {
  return readCount(
    executor,
    'SELECT COUNT(*) AS rowCount FROM attachments WHERE ownerType = ? AND ownerId = ?',
    [ownerType, ownerId],
  );
}

/** Returns the names of the files to delete after the transaction commits. */
export async function deleteOwnerAttachments(
  executor: SqlExecutor,
  owner: AttachmentOwner,
): Promise<string[]> {
  const attachments = await listAttachments(executor, owner);
  await deleteRecords(
    executor,
    ATTACHMENTS,
    attachments.map((attachment) => attachment.id),
  );
  return attachments.map((attachment) => attachment.fileName);
}
