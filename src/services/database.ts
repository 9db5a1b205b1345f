import { createTaskQueue } from '@/utils/taskQueue';

import { type ClosableStore, createStore, type SqlDriver, type Store } from './store';

/** Each directory holds at most one database. */
export type DatabaseService = {
  /** Creates the database if it is missing. An open store is returned again, not reopened. */
  openStore(directoryUri: string): Promise<Store>;
  closeStore(directoryUri: string): Promise<void>;
  /** Closes the store first. A missing database is not an error. */
  deleteStore(directoryUri: string): Promise<void>;
};

export type SqlEngine = {
  openDriver(directoryUri: string): Promise<SqlDriver>;
  deleteDatabase(directoryUri: string): Promise<void>;
};

export function createDatabaseService(engine: SqlEngine): DatabaseService {
  const openStores = new Map<string, ClosableStore>();
  const enqueue = createTaskQueue();

  async function closeStore(directoryUri: string): Promise<void> {
    await openStores.get(directoryUri)?.close();
    openStores.delete(directoryUri);
  }

  return {
    openStore: (directoryUri) =>
      enqueue(async () => {
        const store =
          openStores.get(directoryUri) ?? createStore(await engine.openDriver(directoryUri));
        openStores.set(directoryUri, store);
        return store;
      }),
    closeStore: (directoryUri) => enqueue(() => closeStore(directoryUri)),
    deleteStore: (directoryUri) =>
      enqueue(async () => {
        await closeStore(directoryUri);
        await engine.deleteDatabase(directoryUri);
      }),
  };
}
