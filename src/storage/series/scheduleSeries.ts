import type { Schedule } from '@/lib/schemas/schedule';
import type { SqlExecutor } from '@/services/store';
import { deleteRecords, insertRecords, updateRecord, updateRecords } from '@/storage/records';
import { deleteRuleIfUnused } from '@/storage/recurrenceRules';
import { SCHEDULES } from '@/storage/schedules';
import { readIds } from '@/storage/sql';
import { addDays, clampDate, countDaysBetween } from '@/utils/dates';
import { generateId } from '@/utils/ids';
import { createTimestamps } from '@/utils/newRecords';
import type { Repeat } from '@/utils/recurrence';

import { applyRepeat, listFollowing, type OccurrenceEdit, type SeriesKind } from './series';

/** Returns the end date that gives a schedule on `date` the length of `template`. */
function getEndDateAt(template: Schedule, date: string): string | null {
  return (
    template.endDate && clampDate(addDays(date, countDaysBetween(template.date, template.endDate)))
  );
}

function getTimingAt(template: Schedule, date: string): Partial<Schedule> {
  return {
    allDay: template.allDay,
    start: template.start,
    end: template.end,
    endDate: getEndDateAt(template, date),
  };
}

export const SCHEDULE_SERIES: SeriesKind<Schedule> = {
  table: SCHEDULES,
  copyToDate: (template, date) => ({
    ...template,
    ...createTimestamps(),
    id: generateId(),
    date,
    endDate: getEndDateAt(template, date),
  }),
  // A memo that no other occurrence has was typed for that day alone.
  listProtectedIds: (executor, ruleId) =>
    readIds(
      executor,
      `SELECT id FROM schedules WHERE recurrenceRuleId = ? AND memo <> '' GROUP BY memo HAVING COUNT(*) = 1`,
      [ruleId],
    ),
};

export async function insertSchedule(
  executor: SqlExecutor,
  schedule: Schedule,
  repeat: Repeat | null,
): Promise<void> {
  await insertRecords(executor, SCHEDULES, [schedule]);
  await applyRepeat(executor, SCHEDULE_SERIES, { original: schedule, edited: schedule }, repeat);
}

/** Applies the edited fields to this and the following occurrences. See `applyRepeat` for the result. */
export async function updateScheduleAndFollowing(
  executor: SqlExecutor,
  edit: OccurrenceEdit<Schedule>,
  repeat: Repeat | null,
): Promise<number> {
  const { original, edited } = edit;
  const protectedIds = await SCHEDULE_SERIES.listProtectedIds(executor, original.recurrenceRuleId);
  const hasNewTiming =
    JSON.stringify(getTimingAt(edited, edited.date)) !==
    JSON.stringify(getTimingAt(original, edited.date));

  await updateRecord(executor, SCHEDULES, edited.id, edited);
  await updateRecords(
    executor,
    SCHEDULES,
    await listFollowing(executor, SCHEDULE_SERIES, original),
    ({ id, date }) => ({
      ...(edited.title !== original.title && { title: edited.title }),
      ...(edited.important !== original.important && { important: edited.important }),
      ...(edited.memo !== original.memo && !protectedIds.has(id) && { memo: edited.memo }),
      ...(hasNewTiming && getTimingAt(edited, date)),
    }),
  );
  return applyRepeat(executor, SCHEDULE_SERIES, edit, repeat);
}

export async function deleteSchedule(executor: SqlExecutor, schedule: Schedule): Promise<void> {
  await deleteRecords(executor, SCHEDULES, [schedule.id]);
  await deleteRuleIfUnused(executor, schedule.recurrenceRuleId);
}
