import type { SqlExecutor, Store } from '@/services/store';

import { CREATE_TABLES } from './001CreateTables';

/** The migration at index n upgrades version n to n + 1. A released migration is never edited. */
const MIGRATIONS: string[][] = [CREATE_TABLES];

const CONNECTION_PRAGMAS = [
  'foreign_keys = ON',
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${MIGRATIONS.length}, received ${version}`);
  }
}

export async function getDatabaseVersion(executor: SqlExecutor): Promise<number> {
  const rows = await executor.readRows<{ user_version: number }>('PRAGMA user_version');
  return rows[0]?.user_version ?? 0;
}

/** Configures the connection and applies pending migrations. A newer database is left untouched. */
export async function migrateStore(store: Store): Promise<void> {
  const currentVersion = await getDatabaseVersion(store);
  if (currentVersion > MIGRATIONS.length) throw new NewerDatabaseError(currentVersion);

  for (const pragma of CONNECTION_PRAGMAS) await store.readRows(`PRAGMA ${pragma}`);

  for (const [version, statements] of MIGRATIONS.entries()) {
    if (version < currentVersion) continue;
    await store.runTransaction(async (executor) => {
      for (const statement of statements) await executor.writeRows(statement);
      await executor.writeRows(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
