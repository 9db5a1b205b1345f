import { type Schedule, scheduleSchema } from '@/lib/schemas/schedule';
import type { ScheduleSummary } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import type { DateRange } from '@/utils/dates';

import type { Table } from './records';
import { readRecords } from './sql';

export const SCHEDULES: Table<Schedule> = {
  name: 'schedules',
  schema: scheduleSchema,
  search: {
    kinds: ['schedule'],
    buildEntries: (schedules) =>
      schedules.map(({ id, date, title, memo }) => ({
        recordId: id,
        kind: 'schedule',
        date,
        title,
        body: memo,
      })),
  },
};

const SUMMARY_COLUMNS = `'schedule' AS kind, id, date, endDate, allDay, start, "end", title, important,
  substr(memo, 1, 120) AS memoPreview,
  (SELECT frequency FROM recurrenceRules WHERE id = recurrenceRuleId) AS frequency`;

/** Includes schedules that start before the range and continue into it. */
export function listSchedulesInRange(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<ScheduleSummary[]> {
  return readRecords(
    executor,
    `SELECT ${SUMMARY_COLUMNS} FROM schedules WHERE date BETWEEN ? AND ?
     UNION ALL
     SELECT ${SUMMARY_COLUMNS} FROM schedules INDEXED BY schedulesByEndDate
     WHERE endDate >= ? AND date < ?`,
    [firstDate, lastDate, firstDate, firstDate],
  );
}
