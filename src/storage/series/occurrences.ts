import type { RecurrenceRule } from '@/lib/schemas/recurrenceRule';
import type { SqlExecutor } from '@/services/store';
import { getRecord, type Table } from '@/storage/records';
import { RECURRENCE_RULES } from '@/storage/recurrenceRules';
import { readRecords } from '@/storage/sql';

export type Occurrence = {
  id: string;
  date: string;
  title: string;
  start: string | null;
  recurrenceRuleId: string | null;
};

/** One occurrence before and after an edit. */
export type OccurrenceEdit<Row> = { original: Row; edited: Row };

/** What differs between a series of schedules and a series of meetings. */
export type SeriesKind<Row extends Occurrence> = {
  table: Table<Row>;
  copyToDate(template: Row, date: string): Row;
  getMoveChanges(occurrence: Row, date: string): Partial<Row>;
  /** Returns the occurrences with content of their own, which no series operation deletes. */
  listProtectedIds(executor: SqlExecutor, ruleId: string | null): Promise<Set<string>>;
  canMoveProtected: boolean;
};

export type SeriesPosition = { rule: RecurrenceRule; isLast: boolean };

export async function getRule(
  executor: SqlExecutor,
  { recurrenceRuleId }: Occurrence,
): Promise<RecurrenceRule | null> {
  return recurrenceRuleId === null ? null : getRecord(executor, RECURRENCE_RULES, recurrenceRuleId);
}

/** Returns the dates of the other occurrences in ascending order. */
export async function listOtherDates<Row extends Occurrence>(
  executor: SqlExecutor,
  { table }: SeriesKind<Row>,
  occurrence: Row,
): Promise<string[]> {
  const rows = await executor.readRows<{ date: string }>(
    `SELECT date FROM ${table.name} WHERE recurrenceRuleId = ? AND id <> ? ORDER BY date`,
    [occurrence.recurrenceRuleId, occurrence.id],
  );
  return rows.map((row) => row.date);
}

export function listFollowing<Row extends Occurrence>(
  executor: SqlExecutor,
  { table }: SeriesKind<Row>,
  occurrence: Row,
  limit = -1,
): Promise<Row[]> {
  return readRecords(
    executor,
    `SELECT * FROM ${table.name} WHERE recurrenceRuleId = ? AND date > ? AND id <> ?
     ORDER BY date LIMIT ?`,
    [occurrence.recurrenceRuleId, occurrence.date, occurrence.id, limit],
  );
}

export async function getSeriesPosition<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  occurrence: Row,
): Promise<SeriesPosition | null> {
  const rule = await getRule(executor, occurrence);
  return (
    rule && { rule, isLast: (await listFollowing(executor, kind, occurrence, 1)).length === 0 }
  );
}
