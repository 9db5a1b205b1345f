import { type BackupFailure, classifyFailure } from '@/backup/BackupError';
import type { FileSystemService } from '@/services/fileSystem';
import { logWarning } from '@/utils/log';

const FAILURE_MESSAGES: Record<BackupFailure, string> = {
  notBackup: 'This file is not a Dayfolio backup.',
  newerVersion:
    'This backup is from a newer version of Dayfolio. Please update the app to restore it.',
  damaged: 'Wrong password or damaged file.',
  noSpace: "There isn't enough free space on this phone. Free some and try again.",
  storage: "This phone's storage reported an error. Your diary hasn't changed; try again.",
  cancelled: 'Cancelled.',
};

/** Logs a failed backup or restore, and returns the message for the user. */
export async function reportFailure(
  fileSystem: FileSystemService,
  error: unknown,
): Promise<string> {
  logWarning('backup operation failed', error);
  return FAILURE_MESSAGES[await classifyFailure(fileSystem, error)];
}
