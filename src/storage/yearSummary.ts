import type { EntryTally, ImportantEntry } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import type { DateRange } from '@/utils/dates';
import type { YearIndexRows } from '@/utils/yearSummary';

import { buildScheduleRangeQuery } from './schedules';
import { readRecords } from './sql';

/** The schedules and meetings that touch the range from ?1 to ?2. */
const ENTRIES_IN_RANGE = `
  ${buildScheduleRangeQuery(`'schedule' AS kind, id, title, start, important, date AS firstDate, coalesce(endDate, date) AS lastDate`)}
  UNION ALL
  SELECT 'meeting', id, title, start, important, date, date FROM meetings WHERE date BETWEEN ?1 AND ?2`;

export function listEntryTallies(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
  grouping: 'day' | 'month' = 'day',
): Promise<EntryTally[]> {
  const keyLength = grouping === 'day' ? 'YYYY-MM-DD'.length : 'YYYY-MM'.length;
  return readRecords(
    executor,
    `SELECT kind, firstDate, lastDate, COUNT(*) AS entryCount, MAX(important) AS important
     FROM (${ENTRIES_IN_RANGE})
     GROUP BY kind, substr(firstDate, 1, ${keyLength}), substr(lastDate, 1, ${keyLength})`,
    [firstDate, lastDate],
  );
}

export async function readYearIndexRows(
  executor: SqlExecutor,
  range: DateRange,
): Promise<YearIndexRows> {
  const params = [range.firstDate, range.lastDate];
  const [tallies, importantEntries, openActionCounts] = await Promise.all([
    listEntryTallies(executor, range, 'month'),
    executor.readRows<ImportantEntry>(
      `SELECT id, title, firstDate, lastDate FROM (${ENTRIES_IN_RANGE})
       WHERE important = 1 ORDER BY firstDate, start`,
      params,
    ),
    executor.readRows<{ monthKey: string; rowCount: number }>(
      `SELECT substr(date, 1, 7) AS monthKey, COUNT(*) AS rowCount
       FROM meetings CROSS JOIN actionItems ON meetingId = meetings.id AND done = 0
       WHERE date BETWEEN ? AND ? GROUP BY monthKey`,
      params,
    ),
  ]);
  return { tallies, importantEntries, openActionCounts };
}
