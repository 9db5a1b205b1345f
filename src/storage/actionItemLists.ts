import { PAGE_SIZE } from '@/lib/limits';
import type { ActionItemSummary } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import type { DateRange } from '@/utils/dates';

import { readCount, readRecords } from './sql';

const SELECT_SUMMARIES = `SELECT actionItems.*, meetings.title AS meetingTitle
  FROM actionItems JOIN meetings ON meetings.id = meetingId`;

export function listOpenActionPage(
  executor: SqlExecutor,
  offset: number,
): Promise<ActionItemSummary[]> {
  return readRecords(
    executor,
    `${SELECT_SUMMARIES} WHERE done = 0 ORDER BY due NULLS LAST, actionItems.rowid LIMIT ? OFFSET ?`,
    [PAGE_SIZE, offset],
  );
}

/** Returns the latest due dates first, so that `limit` drops the longest overdue. */
export function listOpenActionsDue(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
  limit: number,
): Promise<ActionItemSummary[]> {
  return readRecords(
    executor,
    `${SELECT_SUMMARIES} WHERE done = 0 AND due BETWEEN ? AND ?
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
