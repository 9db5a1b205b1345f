import type { FileReader } from '@/services/fileSystem';
import type { Services } from '@/services/services';
import type { RowCounts } from '@/storage/diaryStatistics';
import type { Diary } from '@/storage/generations';
import { updateSettings } from '@/storage/settings';

import { requireFreeSpace } from './BackupError';
import { decryptLines, type DecryptOptions } from './decryptLines';
import { type LocatedEnvelope, readEnvelope } from './readEnvelope';
import { buildStagingDiary } from './replaceDiary';
import { RowImporter } from './RowImporter';

type RestoreServices = Pick<Services, 'crypto' | 'database' | 'fileSystem'>;

export type StagedRestore = { diary: Diary; createdAt: string; rowCounts: RowCounts };

async function readBackupFile<Result>(
  { crypto, fileSystem }: RestoreServices,
  fileUri: string,
  read: (reader: FileReader, envelope: LocatedEnvelope) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(fileUri);
  try {
    return await read(reader, await readEnvelope(crypto, reader));
  } finally {
    await reader.close();
  }
}

/** Rejects a file that no password could restore, so that the user is not asked for one. */
export function checkBackupFile(services: RestoreServices, fileUri: string): Promise<void> {
  return readBackupFile(services, fileUri, (reader) =>
    requireFreeSpace(services.fileSystem, reader.byteCount),
  );
}

/** Decrypts and validates a backup into a staging diary. The current diary is not touched. */
export function stageRestore(
  services: RestoreServices,
  fileUri: string,
  options: DecryptOptions,
): Promise<StagedRestore> {
  return buildStagingDiary(services, (diary) =>
    readBackupFile(services, fileUri, (reader, envelope) =>
      diary.store.runTransaction(async (executor) => {
        // RowImporter checks references at the end, where it can report them as damage.
        await executor.writeRows('PRAGMA defer_foreign_keys = ON');
        const importer = new RowImporter(services, diary, executor);
        await decryptLines(services.crypto, reader, envelope, options, (lines) =>
          importer.importLines(lines),
        );
        const rowCounts = await importer.finishImport();
        await updateSettings(executor, { lastBackupAt: envelope.createdAt });
        return { diary, createdAt: envelope.createdAt, rowCounts };
      }),
    ),
  );
}
