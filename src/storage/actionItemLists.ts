import { PAGE_SIZE } from '@/lib/limits';
import type { ActionItemSummary } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import type { DateRange } from '@/utils/dates';

import { readCount, readRecords } from './sql';

export type ActionStatus = 'open' | 'completed';

/** The conditions are literals, because SQLite uses a partial index only when they match its own. */
const STATUS_CLAUSES = {
  open: { condition: 'done = 0', order: 'due NULLS LAST, actionItems.rowid' },
  completed: { condition: 'done = 1', order: 'doneAt DESC, actionItems.rowid DESC' },
};

export const SELECT_ACTION_SUMMARIES = `SELECT actionItems.*, meetings.title AS meetingTitle
  FROM actionItems JOIN meetings ON meetings.id = meetingId`;

/** An empty `owner` lists everyone's actions. */
export function listActionPage(
  executor: SqlExecutor,
  { status, owner }: { status: ActionStatus; owner: string },
  offset: number,
): Promise<ActionItemSummary[]> {
  const { condition, order } = STATUS_CLAUSES[status];
  return readRecords(
    executor,
    `${SELECT_ACTION_SUMMARIES} WHERE ${condition} AND (?1 = '' OR trim(owner) = ?1 COLLATE NOCASE)
     ORDER BY ${order} LIMIT ?2 OFFSET ?3`,
    [owner, PAGE_SIZE, offset],
  );
}

export async function listActionOwners(
  executor: SqlExecutor,
  status: ActionStatus,
): Promise<string[]> {
  const rows = await executor.readRows<{ name: string }>(
    `SELECT MIN(trim(owner)) AS name
     FROM (SELECT DISTINCT owner FROM actionItems WHERE ${STATUS_CLAUSES[status].condition})
     WHERE trim(owner) <> '' GROUP BY trim(owner) COLLATE NOCASE`,
  );
  return rows.map((row) => row.name);
}

/** Returns the latest due dates first, so that `limit` drops the longest overdue. */
export function listOpenActionsDue(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
  limit: number,
): Promise<ActionItemSummary[]> {
  return readRecords(
    executor,
    `${SELECT_ACTION_SUMMARIES} WHERE done = 0 AND due BETWEEN ? AND ?
     ORDER BY due DESC, actionItems.rowid LIMIT ?`,
    [firstDate, lastDate, limit],
  );
}

export function countOpenActionsDue(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<number> {
  return readCount(
    executor,
    'SELECT COUNT(*) AS rowCount FROM actionItems WHERE done = 0 AND due BETWEEN ? AND ?',
    [firstDate, lastDate],
  );
}

export function countOpenActions(executor: SqlExecutor): Promise<number> {
  return readCount(executor, 'SELECT COUNT(*) AS rowCount FROM actionItems WHERE done = 0');
}
