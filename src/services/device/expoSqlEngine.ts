import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqlEngine } from '@/services/database';
import type { FileSystemService } from '@/services/fileSystem';
import type { SqlDriver } from '@/services/store';
import { joinUri } from '@/utils/uris';

export const DATABASE_FILE_NAME = 'diary.db';

export async function openExpoDriver(
  databaseName: string,
  directoryUri: string,
): Promise<SqlDriver> {
  const database = await openDatabaseAsync(
    databaseName,
    // A cached connection is reference-counted, so closeAsync could leave it open.
    { useNewConnection: true, finalizeUnusedStatementsBeforeClosing: false },
    directoryUri,
  );
  return {
    readRows: (sql, params = []) => database.getAllAsync(sql, params),
    writeRows: async (sql, params = []) => {
      await database.runAsync(sql, params);
    },
    close: () => database.closeAsync(),
  };
}

export function createExpoSqlEngine(fileSystem: FileSystemService): SqlEngine {
  return {
    openDriver: (directoryUri) => openExpoDriver(DATABASE_FILE_NAME, directoryUri),
    deleteDatabase: async (directoryUri) => {
      // deleteDatabaseAsync rejects when the file is missing.
      const byteCount = await fileSystem.getFileSize(joinUri(directoryUri, DATABASE_FILE_NAME));
      if (byteCount !== null) await deleteDatabaseAsync(DATABASE_FILE_NAME, directoryUri);
    },
  };
}
