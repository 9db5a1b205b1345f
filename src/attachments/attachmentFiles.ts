import type { FileSystemService } from '@/services/fileSystem';
import type { Diary } from '@/storage/generations';
import { logWarning } from '@/utils/log';
import { joinUri } from '@/utils/uris';

import { discardFile } from './temporaryFiles';

/** Admits no path separator or dot segment, so a match resolves inside the directory. */
const FILE_NAME_PATTERN = /^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}\.jpg$/;

/**
 * The only way from a stored file name to a location, for display, delete, export and backup.
 * Returns null for a rejected name, which callers treat as a missing file.
 */
export function resolveAttachmentUri(diary: Diary, fileName: string): string | null {
  if (FILE_NAME_PATTERN.test(fileName)) return joinUri(diary.attachmentsUri, fileName);
  logWarning(`attachment is missing: fileName of length ${fileName.length} is not <uuid>.jpg`);
  return null;
}

export type AttachmentFile = { fileName: string; uri: string; byteCount: number };

/** Returns null for a rejected name or a missing file. */
export async function findAttachmentFile(
  fileSystem: FileSystemService,
  diary: Diary,
  fileName: string,
): Promise<AttachmentFile | null> {
  const uri = resolveAttachmentUri(diary, fileName);
  if (uri === null) return null;
  const byteCount = await fileSystem.getFileSize(uri);
  return byteCount === null ? null : { fileName, uri, byteCount };
}

/** Call after the rows' deletion has committed. A file that stays is an orphan at the next launch. */
export async function deleteAttachmentFiles(
  fileSystem: FileSystemService,
  diary: Diary,
  fileNames: string[],
): Promise<void> {
  for (const fileName of fileNames) {
    const uri = resolveAttachmentUri(diary, fileName);
    if (uri !== null) await discardFile(fileSystem, uri);
  }
}
