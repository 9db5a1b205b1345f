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
      schedules.map(({ id, date, title, memo, recurrenceRuleId }) => ({
        recordId: id,
        kind: 'schedule',
        date,
        seriesId: recurrenceRuleId,
        title,
        body: memo,
      })),
  },
};

const SUMMARY_COLUMNS = `'schedule' AS kind, id, date, endDate, allDay, start, "end", title, important,
  substr(memo, 1, 120) AS memoPreview,
  (SELECT frequency FROM recurrenceRules WHERE id = recurrenceRuleId) AS frequency`;

/** Selects the schedules that start between the dates ?1 and ?2, or continue into that range. */
export function buildScheduleRangeQuery(columns: string): string {
  return `SELECT ${columns} FROM schedules WHERE date BETWEEN ?1 AND ?2
    UNION ALL
    SELECT ${columns} FROM schedules INDEXED BY schedulesByEndDate WHERE endDate >= ?1 AND date < ?1`;
}

export function listSchedulesInRange(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<ScheduleSummary[]> {
  return readRecords(executor, buildScheduleRangeQuery(SUMMARY_COLUMNS), [firstDate, lastDate]);
}
