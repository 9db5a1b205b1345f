import { logWarning } from '@/utils/log';
import { createTaskQueue } from '@/utils/taskQueue';

export type SqlValue = string | number | null;

export type SqlExecutor = {
  readRows<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  writeRows(sql: string, params?: SqlValue[]): Promise<void>;
};

export type Store = SqlExecutor & {
  /** `callback` must use the executor that it receives: calling the store would deadlock. */
  runTransaction<Result>(callback: (executor: SqlExecutor) => Promise<Result>): Promise<Result>;
};

/** One open SQLite connection. */
export type SqlDriver = SqlExecutor & { close(): Promise<void> };

export type ClosableStore = Store & { close(): Promise<void> };

async function runTransaction<Result>(
  driver: SqlDriver,
  callback: (executor: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  try {
    await driver.writeRows('BEGIN IMMEDIATE');
    const result = await callback(driver);
    await driver.writeRows('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not mask `error`.
    await driver
      .writeRows('ROLLBACK')
      .catch((cause: unknown) => logWarning('ROLLBACK failed', cause));
    throw error;
  }
}

/** Serializes all access to `driver`, so that no statement joins another caller's transaction. */
export function createStore(driver: SqlDriver): ClosableStore {
  const enqueue = createTaskQueue();
  return {
    readRows: (sql, params) => enqueue(() => driver.readRows(sql, params)),
    writeRows: (sql, params) => enqueue(() => driver.writeRows(sql, params)),
    runTransaction: (callback) => enqueue(() => runTransaction(driver, callback)),
    close: () => enqueue(() => driver.close()),
  };
}
