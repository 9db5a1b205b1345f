import type { FileSystemService } from '@/services/fileSystem';
import { generateId } from '@/utils/ids';
import { logWarning } from '@/utils/log';
import { joinUri } from '@/utils/uris';

/** Where the Expo modules leave their copies, inside the cache directory. */
const MODULE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker', 'Print'];

/** On Android the recipient of a shared file may read it well after the share sheet has closed. */
const EXPORT_RETENTION_MS = 60 * 60_000;

function getExportsUri(fileSystem: FileSystemService): string {
  return joinUri(fileSystem.cacheDirectoryUri, 'exports');
}

/** For a file that a later launch would delete anyway, so a failure is only logged. */
export async function discardFile(fileSystem: FileSystemService, uri: string): Promise<void> {
  await fileSystem
    .deleteFile(uri)
    .catch((cause: unknown) => logWarning('deleteFile failed', cause));
}

export async function deleteExpiredExports(fileSystem: FileSystemService): Promise<void> {
  const exportsUri = getExportsUri(fileSystem);
  for (const name of await fileSystem.listDirectory(exportsUri)) {
    const isRecent = Math.abs(Date.now() - parseInt(name, 10)) < EXPORT_RETENTION_MS;
    if (!isRecent) await fileSystem.deleteDirectory(joinUri(exportsUri, name));
  }
}

export function deleteAllExports(fileSystem: FileSystemService): Promise<void> {
  return fileSystem.deleteDirectory(getExportsUri(fileSystem));
}

/** Returns an unused URI for a file to share, in a new directory named after the current time. */
export async function createExportUri(
  fileSystem: FileSystemService,
  fileName: string,
): Promise<string> {
  await deleteExpiredExports(fileSystem);
  const directoryUri = joinUri(getExportsUri(fileSystem), `${Date.now()}-${generateId()}`);
  await fileSystem.createDirectory(directoryUri);
  return joinUri(directoryUri, fileName);
}

export async function listModuleCopies(fileSystem: FileSystemService): Promise<string[]> {
  const uris: string[] = [];
  for (const directoryName of MODULE_DIRECTORY_NAMES) {
    const directoryUri = joinUri(fileSystem.cacheDirectoryUri, directoryName);
    for (const name of await fileSystem.listDirectory(directoryUri))
      uris.push(joinUri(directoryUri, name));
  }
  return uris;
}
