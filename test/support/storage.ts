import { createDatabaseService } from '@/services/database';
import type { Store } from '@/services/store';
import { ACTION_ITEMS } from '@/storage/actionItems';
import { ATTACHMENTS } from '@/storage/attachments';
import { MEETINGS } from '@/storage/meetings';
import { migrateStore } from '@/storage/migrations/migrate';
import { NOTES } from '@/storage/notes';
import { PERIOD_MEMOS } from '@/storage/periodMemos';
import { PLAN_ITEMS } from '@/storage/planItems';
import { insertRecords, type StoredRecord, type Table } from '@/storage/records';
import { RECURRENCE_RULES } from '@/storage/recurrenceRules';
import { SCHEDULES } from '@/storage/schedules';
import { readRecords } from '@/storage/sql';

import { createInMemorySqlEngine } from '../fakes/inMemorySqlEngine';
import { createNodeFileSystem } from '../fakes/nodeFileSystem';

const TABLES: Table<StoredRecord>[] = [
  RECURRENCE_RULES,
  SCHEDULES,
  MEETINGS,
  ACTION_ITEMS,
  PLAN_ITEMS,
  PERIOD_MEMOS,
  NOTES,
  ATTACHMENTS,
];

/** Records by table name. */
export type DiaryRecords = Record<string, StoredRecord[]>;

export function insertDiaryRecords(store: Store, records: DiaryRecords) {
  return store.runTransaction(async (executor) => {
    for (const table of TABLES) await insertRecords(executor, table, records[table.name] ?? []);
  });
}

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
  return {
    database: createDatabaseService(createInMemorySqlEngine()),
    fileSystem: createNodeFileSystem(),
  };
}
