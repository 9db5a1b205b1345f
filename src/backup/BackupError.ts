import { type FileSystemService, isDiskFull } from '@/services/fileSystem';

export type BackupFailure =
  'notBackup' | 'newerVersion' | 'damaged' | 'noSpace' | 'cancelled' | 'storage';

export class BackupError extends Error {
  readonly failure: BackupFailure;

  constructor(failure: BackupFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

/** Runs a step on untrusted input. Its own error is dropped, since parsers quote their input. */
export function decodeOrFail<Result>(subject: string, decode: () => Result): Result {
  try {
    return decode();
  } catch {
    throw new BackupError('damaged', `${subject} is invalid`);
  }
}

export async function requireFreeSpace(
  fileSystem: FileSystemService,
  byteCount: number,
): Promise<void> {
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (freeByteCount < byteCount)
    throw new BackupError('noSpace', `${byteCount} bytes are required, ${freeByteCount} are free`);
}

export async function classifyFailure(
  fileSystem: FileSystemService,
  error: unknown,
): Promise<BackupFailure> {
  if (error instanceof BackupError) return error.failure;
  return (await isDiskFull(fileSystem).catch(() => false)) ? 'noSpace' : 'storage';
}
