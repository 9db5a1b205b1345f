import { deleteDatabaseAsync } from 'expo-sqlite';

import type { SqlEngine } from '@/services/database';
import { DATABASE_FILE_NAME, openExpoDriver } from '@/services/device/expoSqlEngine';

import { simulator } from '../simulator';

/** The phone's SQLite driver on the browser's storage, with simulated failures. */
export function createBrowserSqlEngine(isPersistent: boolean): SqlEngine {
  const databaseName = isPersistent ? DATABASE_FILE_NAME : ':memory:';
  return {
    openDriver: async (directoryUri) => {
      const driver = await openExpoDriver(databaseName, directoryUri);
      return {
        ...driver,
        readRows: async (sql, params) => {
          if (simulator.storage === 'failReads') throw new Error('simulated disk I/O error');
          return driver.readRows(sql, params);
        },
        writeRows: async (sql, params) => {
          if (simulator.storage === 'failWrites' && sql === 'COMMIT')
            throw new Error('simulated full disk');
          await driver.writeRows(sql, params);
        },
      };
    },
    deleteDatabase: (directoryUri) => deleteDatabaseAsync(databaseName, directoryUri),
  };
}
