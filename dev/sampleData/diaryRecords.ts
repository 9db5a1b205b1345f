import type { Store } from '@/services/store';
import { insertRecords, type StoredRecord } from '@/storage/records';
import { RECORD_TABLES } from '@/storage/tables';

/** Records by table name. */
export type DiaryRecords = Record<string, StoredRecord[]>;

export function insertDiaryRecords(store: Store, records: DiaryRecords): Promise<void> {
  return store.runTransaction(async (executor) => {
    for (const table of RECORD_TABLES)
      await insertRecords(executor, table, records[table.name] ?? []);
  });
}
