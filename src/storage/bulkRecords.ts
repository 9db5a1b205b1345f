import type { SqlExecutor } from '@/services/store';

import type { StoredRecord, Table } from './records';
import { readCount, readRecords } from './sql';

/** Passes every record of `table` to `visitBatch` in insertion order, which breaks ties in lists. */
export async function visitRecordBatches(
  executor: SqlExecutor,
  table: Table<StoredRecord>,
  batchSize: number,
  visitBatch: (records: StoredRecord[]) => Promise<void>,
): Promise<void> {
  for (let offset = 0; ; offset += batchSize) {
    const records = await readRecords<StoredRecord>(
      executor,
      `SELECT * FROM ${table.name} ORDER BY rowid LIMIT ? OFFSET ?`,
      [batchSize, offset],
    );
    if (records.length > 0) await visitBatch(records);
    if (records.length < batchSize) return;
  }
}

/** True if `values` repeat among themselves or already occur in the column. */
export async function hasDuplicates(
  executor: SqlExecutor,
  tableName: string,
  columnName: string,
  values: unknown[],
): Promise<boolean> {
  const storedCount = await readCount(
    executor,
    `SELECT COUNT(*) AS rowCount FROM ${tableName} WHERE ${columnName} IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(values)],
  );
  return storedCount > 0 || new Set(values).size < values.length;
}

/** Counts foreign keys and attachment owners that name no record. */
export function countBrokenReferences(executor: SqlExecutor): Promise<number> {
  return readCount(
    executor,
    `SELECT COUNT(*) + (SELECT COUNT(*) FROM pragma_foreign_key_check) AS rowCount FROM attachments
     WHERE (ownerType = 'meeting' AND NOT EXISTS (SELECT 1 FROM meetings WHERE id = ownerId))
        OR (ownerType = 'note' AND NOT EXISTS (SELECT 1 FROM notes WHERE id = ownerId))`,
  );
}
