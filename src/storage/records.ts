import type * as z from 'zod';

import type { SearchKind } from '@/lib/search';
import type { SqlExecutor } from '@/services/store';
import { getTimestamp } from '@/utils/clock';

import { deleteSearchEntries, insertSearchEntries, type SearchEntry } from './searchEntries';
import { encodeValue, insertRows, readRecords, updateRows } from './sql';

export type StoredRecord = { id: string };

/**
 * Describes a table whose columns are the fields of `schema`. The write functions in this file
 * run several statements, so their `executor` must belong to a transaction.
 */
export type Table<Row extends StoredRecord> = {
  name: string;
  schema: z.ZodType<Row>;
  search?: {
    kinds: SearchKind[];
    buildEntries(records: Row[], executor: SqlExecutor): SearchEntry[] | Promise<SearchEntry[]>;
  };
};

/** The message names the fields and never their values, which may be diary text. */
export class InvalidRecordError extends Error {}

function parseRecord<Row extends StoredRecord>(table: Table<Row>, record: Row): Row {
  const result = table.schema.safeParse(record);
  if (result.success) return result.data;
  const fields = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new InvalidRecordError(
    `${table.name} record ${record.id} has invalid fields: ${fields.join(', ')}`,
  );
}

function listChangedColumns<Row extends StoredRecord>(
  previous: Row,
  next: Row,
): (keyof Row & string)[] {
  const columns = Object.keys(next) as (keyof Row & string)[];
  return columns.filter((column) => encodeValue(previous[column]) !== encodeValue(next[column]));
}

export async function getRecord<Row extends StoredRecord>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string,
): Promise<Row | null> {
  const records = await readRecords<Row>(executor, `SELECT * FROM ${table.name} WHERE id = ?`, [
    id,
  ]);
  return records[0] ?? null;
}

export async function hasRecord<Row extends StoredRecord>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string,
): Promise<boolean> {
  const rows = await executor.readRows(`SELECT 1 FROM ${table.name} WHERE id = ?`, [id]);
  return rows.length > 0;
}

/** Validates and inserts `records` with their search entries. */
export async function insertRecords<Row extends StoredRecord>(
  executor: SqlExecutor,
  table: Table<Row>,
  records: Row[],
): Promise<void> {
  const validRecords = records.map((record) => parseRecord(table, record));
  await insertRows(executor, table.name, validRecords);
  if (table.search && validRecords.length > 0) {
    await insertSearchEntries(executor, await table.search.buildEntries(validRecords, executor));
  }
}

/** Validates each result and writes only the changed columns, with new search entries. */
export async function updateRecords<Row extends StoredRecord>(
  executor: SqlExecutor,
  table: Table<Row>,
  storedRecords: Row[],
  getChanges: (record: Row) => Partial<Row>,
): Promise<void> {
  const changedRecords: Row[] = [];
  const changedColumns = new Set<keyof Row & string>();

  for (const storedRecord of storedRecords) {
    const timestamps = 'updatedAt' in storedRecord ? { updatedAt: getTimestamp() } : {};
    const record = parseRecord(table, {
      ...storedRecord,
      ...getChanges(storedRecord),
      ...timestamps,
    });
    const columns = listChangedColumns(storedRecord, record);
    if (columns.every((column) => column === 'updatedAt')) continue;
    changedRecords.push(record);
    columns.forEach((column) => changedColumns.add(column));
  }
  if (changedRecords.length === 0) return;

  await updateRows(executor, table.name, changedRecords, [...changedColumns]);
  if (table.search) {
    await deleteSearchEntries(
      executor,
      changedRecords.map((record) => record.id),
      table.search.kinds,
    );
    await insertSearchEntries(executor, await table.search.buildEntries(changedRecords, executor));
  }
}

/** A deleted record stays deleted. */
export async function updateRecord<Row extends StoredRecord>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string,
  changes: Partial<Row>,
): Promise<void> {
  const storedRecord = await getRecord(executor, table, id);
  if (storedRecord !== null) await updateRecords(executor, table, [storedRecord], () => changes);
}

export async function deleteRecords<Row extends StoredRecord>(
  executor: SqlExecutor,
  table: Table<Row>,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await executor.writeRows(
    `DELETE FROM ${table.name} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}

/** Applies the difference between two versions of a list, leaving all other rows and fields alone. */
export async function saveListChanges<Row extends StoredRecord>(
  executor: SqlExecutor,
  table: Table<Row>,
  previousRecords: Row[],
  nextRecords: Row[],
): Promise<void> {
  const previousById = new Map(previousRecords.map((record) => [record.id, record]));
  const nextIds = new Set(nextRecords.map((record) => record.id));

  await deleteRecords(
    executor,
    table,
    [...previousById.keys()].filter((id) => !nextIds.has(id)),
  );
  await insertRecords(
    executor,
    table,
    nextRecords.filter((record) => !previousById.has(record.id)),
  );
  for (const record of nextRecords) {
    const changedColumns = listChangedColumns(previousById.get(record.id) ?? record, record);
    if (changedColumns.length === 0) continue;
    const changes = Object.fromEntries(changedColumns.map((column) => [column, record[column]]));
    await updateRecord(executor, table, record.id, changes as Partial<Row>);
  }
}
