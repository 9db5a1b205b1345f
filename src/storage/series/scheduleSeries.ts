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

import { applyRepeat } from './applyRepeat';
import { listFollowing, type OccurrenceEdit, type SeriesKind } from './occurrences';

/** Returns the dates of a schedule that starts on `date` and is as long as `template`. */
function getDatesAt(template: Schedule, date: string): Pick<Schedule, 'date' | 'endDate'> {
  return {
    date,
    endDate:
      template.endDate &&
      clampDate(addDays(date, countDaysBetween(template.date, template.endDate))),
  };
}

function getTimingAt(template: Schedule, date: string): Partial<Schedule> {
  return {
    ...getDatesAt(template, date),
    allDay: template.allDay,
    start: template.start,
    end: template.end,
  };
}

function copyToDate(template: Schedule, date: string): Schedule {
  return { ...template, ...getDatesAt(template, date), ...createTimestamps(), id: generateId() };
}

export const SCHEDULE_SERIES: SeriesKind<Schedule> = {
  table: SCHEDULES,
  copyToDate,
  getMoveChanges: getDatesAt,
  // A memo that no other occurrence has was typed for that day alone.
  listProtectedIds: (executor, ruleId) =>
    readIds(
      executor,
      `SELECT id FROM schedules WHERE recurrenceRuleId = ? AND memo <> ''
       GROUP BY memo HAVING COUNT(*) = 1`,
      [ruleId],
    ),
  canMoveProtected: true,
};

/** Returns a kind whose new occurrences take the memo that the series shares around their date. */
async function readSharedMemoKind(
  executor: SqlExecutor,
  ruleId: string | null,
  protectedIds: Set<string>,
): Promise<SeriesKind<Schedule>> {
  const rows = await executor.readRows<Pick<Schedule, 'id' | 'date' | 'memo'>>(
    'SELECT id, date, memo FROM schedules WHERE recurrenceRuleId = ? ORDER BY date',
    [ruleId],
  );
  const sharedRows = rows.filter((row) => !protectedIds.has(row.id));
  return {
    ...SCHEDULE_SERIES,
    copyToDate: (template, date) => {
      const { memo } = sharedRows.findLast((row) => row.date <= date) ?? sharedRows[0] ?? template;
      return copyToDate({ ...template, memo }, date);
    },
  };
}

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
  const hasNewMemo = edited.memo !== original.memo;
  const hasNewTiming =
    JSON.stringify(getTimingAt(edited, edited.date)) !==
    JSON.stringify(getTimingAt(original, edited.date));
  const protectedIds = await SCHEDULE_SERIES.listProtectedIds(executor, original.recurrenceRuleId);
  if (hasNewMemo) protectedIds.delete(edited.id);

  await updateRecord(executor, SCHEDULES, edited.id, edited);
  await updateRecords(
    executor,
    SCHEDULES,
    await listFollowing(executor, SCHEDULE_SERIES, original),
    ({ id, date }) => ({
      ...(edited.title !== original.title && { title: edited.title }),
      ...(edited.important !== original.important && { important: edited.important }),
      ...(hasNewMemo && !protectedIds.has(id) && { memo: edited.memo }),
      ...(hasNewTiming && getTimingAt(edited, date)),
    }),
  );
  return applyRepeat(
    executor,
    await readSharedMemoKind(executor, original.recurrenceRuleId, protectedIds),
    edit,
    repeat,
  );
}

export async function deleteSchedule(executor: SqlExecutor, schedule: Schedule): Promise<void> {
  await deleteRecords(executor, SCHEDULES, [schedule.id]);
  await deleteRuleIfUnused(executor, schedule.recurrenceRuleId);
}
