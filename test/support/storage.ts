import { createDatabaseService } from '@/services/database';
import type { Store } from '@/services/store';
import { migrateStore } from '@/storage/migrations/migrate';
import { readRecords } from '@/storage/sql';

import { type DiaryRecords, insertDiaryRecords } from '../../dev/sampleData/diaryRecords';
import { createFakeImages } from '../fakes/fakeImages';
import { createInMemorySqlEngine } from '../fakes/inMemorySqlEngine';
import { nodeCrypto } from '../fakes/nodeCrypto';
import { createNodeFileSystem } from '../fakes/nodeFileSystem';

export function readTable(store: Store, tableName: string) {
  return readRecords<Record<string, unknown>>(store, `SELECT * FROM ${tableName} ORDER BY rowid`);
}

export async function createInMemoryStore(records: DiaryRecords = {}) {
  const store = await createDatabaseService(createInMemorySqlEngine()).openStore('memory');
  await migrateStore(store);
  await insertDiaryRecords(store, records);
  return store;
}

export function createStorageServices() {
  const fileSystem = createNodeFileSystem();
  return {
    crypto: nodeCrypto,
    database: createDatabaseService(createInMemorySqlEngine()),
    fileSystem,
    images: createFakeImages(fileSystem),
  };
}
