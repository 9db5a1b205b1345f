import { MAX_OCCURRENCE_COUNT } from '@/lib/limits';
import type { RecurrenceRule } from '@/lib/schemas/recurrenceRule';
import type { SqlExecutor } from '@/services/store';
import { deleteRecords, insertRecords, updateRecord, updateRecords } from '@/storage/records';
import { RECURRENCE_RULES } from '@/storage/recurrenceRules';
import { readRecords } from '@/storage/sql';
import { addDays, countDaysBetween } from '@/utils/dates';
import { findNearestDate, listOccurrenceDates } from '@/utils/recurrence';

import {
  listFollowing,
  listOtherDates,
  type Occurrence,
  type OccurrenceEdit,
  type SeriesKind,
} from './occurrences';

/** Deletes the unprotected ones among `rows` of one series. Returns how many remain. */
export async function deleteOccurrences<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  rows: Row[],
): Promise<number> {
  const protectedIds = await kind.listProtectedIds(executor, rows[0]?.recurrenceRuleId ?? null);
  const deletedIds = rows.map((row) => row.id).filter((id) => !protectedIds.has(id));
  await deleteRecords(executor, kind.table, deletedIds);
  return rows.length - deletedIds.length;
}

/** Stores `rule`, and copies `template` to its vacant dates from `fromDate` on. */
export async function generateOccurrences<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  template: Row,
  rule: RecurrenceRule,
  fromDate = rule.startDate,
): Promise<void> {
  const dates = listOccurrenceDates(rule, fromDate);
  await updateRecord(executor, RECURRENCE_RULES, rule.id, {
    ...rule,
    endDate: dates[MAX_OCCURRENCE_COUNT - 1] ?? rule.endDate,
  });

  // A single record with the same title and time, such as a follow-up, joins the series.
  const existingRows = await readRecords<Row>(
    executor,
    `SELECT * FROM ${kind.table.name} WHERE date IN (SELECT value FROM json_each(?))
     AND (recurrenceRuleId = ? OR (recurrenceRuleId IS NULL AND title = ? AND start IS ?))`,
    [JSON.stringify(dates), rule.id, template.title, template.start],
  );
  await updateRecords(executor, kind.table, existingRows, (row) => ({
    ...row,
    recurrenceRuleId: rule.id,
  }));

  const takenDates = new Set(existingRows.map((row) => row.date));
  await insertRecords(
    executor,
    kind.table,
    dates.filter((date) => !takenDates.has(date)).map((date) => kind.copyToDate(template, date)),
  );
}

/**
 * Moves each following occurrence as far as the edited one moved, to the nearest of `dates`. One
 * whose new date is taken stays. Returns how many stayed because they are protected.
 */
export async function moveFollowing<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  { original, edited }: OccurrenceEdit<Row>,
  dates: string[],
): Promise<number> {
  const following = await listFollowing(executor, kind, original);
  const protectedIds = await kind.listProtectedIds(executor, original.recurrenceRuleId);
  const movableRows = following.filter((row) => kind.canMoveProtected || !protectedIds.has(row.id));

  const shiftDayCount = countDaysBetween(original.date, edited.date);
  const takenDates = new Set(await listOtherDates(executor, kind, edited));
  const newDates = new Map<string, string>();
  // The row furthest in the direction of the move goes first, and vacates its date for the next.
  for (const { id, date } of shiftDayCount > 0 ? [...movableRows].reverse() : movableRows) {
    const nearestDate = findNearestDate(dates, addDays(date, shiftDayCount)) ?? date;
    const newDate = takenDates.has(nearestDate) || nearestDate === edited.date ? date : nearestDate;
    takenDates.delete(date);
    takenDates.add(newDate);
    newDates.set(id, newDate);
  }

  await updateRecords(executor, kind.table, movableRows, (row) =>
    kind.getMoveChanges(row, newDates.get(row.id) ?? row.date),
  );
  return following.length - movableRows.length;
}
