import { Database } from 'node-sqlite3-wasm';

import type { SqlEngine } from '@/services/database';

/** Real SQLite in memory. A database outlives its connection, so a relaunch finds its rows. */
export function createInMemorySqlEngine(): SqlEngine {
  const databases = new Map<string, Database>();

  return {
    async openDriver(directoryUri) {
      const database = databases.get(directoryUri) ?? new Database(':memory:');
      databases.set(directoryUri, database);
      // A new connection never sees the uncommitted rows of a terminated process.
      if (database.inTransaction) database.exec('ROLLBACK');
      let isOpen = true;

      function getOpenDatabase() {
        if (!isOpen) throw new Error(`database in ${directoryUri} is closed`);
        return database;
      }

      return {
        readRows: async (sql, params) => getOpenDatabase().all(sql, params) as never[],
        writeRows: async (sql, params) => {
          getOpenDatabase().run(sql, params);
        },
        close: async () => {
          isOpen = false;
        },
      };
    },
    async deleteDatabase(directoryUri) {
      databases.get(directoryUri)?.close();
      databases.delete(directoryUri);
    },
  };
}
