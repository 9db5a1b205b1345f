import type { SqlExecutor } from '@/services/store';

import { readCount } from './sql';
import { RECORD_TABLES } from './tables';

/** Row counts by table name. */
export type RowCounts = Record<string, number>;

export type StorageUsage = {
  databaseByteCount: number;
  imageByteCount: number;
  imageCount: number;
};

export async function countRecords(executor: SqlExecutor): Promise<RowCounts> {
  const rowCounts: RowCounts = {};
  for (const { name } of RECORD_TABLES)
    rowCounts[name] = await readCount(executor, `SELECT COUNT(*) AS rowCount FROM ${name}`);
  return rowCounts;
}

export async function getStorageUsage(executor: SqlExecutor): Promise<StorageUsage> {
  const rows = await executor.readRows<StorageUsage>(
    `SELECT (SELECT page_count * page_size FROM pragma_page_count, pragma_page_size) AS databaseByteCount,
       coalesce(SUM(bytes), 0) AS imageByteCount, COUNT(*) AS imageCount
     FROM attachments`,
  );
  return rows[0] ?? { databaseByteCount: 0, imageByteCount: 0, imageCount: 0 };
}
