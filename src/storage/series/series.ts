import { MAX_OCCURRENCE_COUNT } from '@/lib/limits';
import type { RecurrenceRule } from '@/lib/schemas/recurrenceRule';
import type { SqlExecutor } from '@/services/store';
import {
  deleteRecords,
  getRecord,
  insertRecords,
  type Table,
  updateRecord,
} from '@/storage/records';
import { deleteRuleIfUnused, RECURRENCE_RULES } from '@/storage/recurrenceRules';
import { readRecords } from '@/storage/sql';
import { addDays, countDaysBetween } from '@/utils/dates';
import { generateId } from '@/utils/ids';
import { findNearestDate, listOccurrenceDates, type Repeat } from '@/utils/recurrence';

export type Occurrence = {
  id: string;
  date: string;
  title: string;
  start: string | null;
  recurrenceRuleId: string | null;
};

/** What differs between a series of schedules and a series of meetings. */
export type SeriesKind<Row extends Occurrence> = {
  table: Table<Row>;
  copyToDate(template: Row, date: string): Row;
  /** Returns the occurrences with content of their own, which no series operation deletes or moves. */
  listProtectedIds(executor: SqlExecutor, ruleId: string | null): Promise<Set<string>>;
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
    `SELECT * FROM ${table.name} WHERE recurrenceRuleId = ? AND date > ? AND id <> ? ORDER BY date LIMIT ?`,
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

/** Returns the following occurrences that are protected, and so remain. */
async function deleteFollowing<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  occurrence: Row,
): Promise<Row[]> {
  const following = await listFollowing(executor, kind, occurrence);
  const protectedIds = await kind.listProtectedIds(executor, occurrence.recurrenceRuleId);
  await deleteRecords(
    executor,
    kind.table,
    following.map((row) => row.id).filter((id) => !protectedIds.has(id)),
  );
  return following.filter((row) => protectedIds.has(row.id));
}

/** Stores `rule`, and copies `template` to its vacant dates from `fromDate` on. */
async function generateOccurrences<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  template: Row,
  {
    rule,
    fromDate,
    skippedDates = [],
  }: { rule: RecurrenceRule; fromDate: string; skippedDates?: string[] },
): Promise<void> {
  const dates = listOccurrenceDates(rule, fromDate);
  // A record with the same title and time is that day's occurrence, entered by hand or as a follow-up.
  const takenRows = await executor.readRows<{ date: string }>(
    `SELECT date FROM ${kind.table.name} WHERE date BETWEEN ? AND ?
     AND (recurrenceRuleId = ? OR (recurrenceRuleId IS NULL AND title = ? AND start IS ?))`,
    [fromDate, rule.endDate, rule.id, template.title, template.start],
  );
  const takenDates = new Set([...skippedDates, ...takenRows.map((row) => row.date)]);
  await updateRecord(executor, RECURRENCE_RULES, rule.id, {
    ...rule,
    endDate: dates[MAX_OCCURRENCE_COUNT - 1] ?? rule.endDate,
  });
  await insertRecords(
    executor,
    kind.table,
    dates.filter((date) => !takenDates.has(date)).map((date) => kind.copyToDate(template, date)),
  );
}

async function startSeries<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  first: Row,
  repeat: Repeat,
): Promise<void> {
  const rule = { ...repeat, id: generateId(), startDate: first.date };
  const template = { ...first, recurrenceRuleId: rule.id };
  await insertRecords(executor, RECURRENCE_RULES, [rule]);
  await updateRecord(executor, kind.table, first.id, template);
  await generateOccurrences(executor, kind, template, { rule, fromDate: first.date });
}

/** Takes `occurrence` out of its series and deletes the following ones. Returns how many remain. */
export async function endSeriesBefore<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  occurrence: Row,
): Promise<number> {
  const rule = await getRule(executor, occurrence);
  if (rule === null) return 0;

  const keptRows = await deleteFollowing(executor, kind, occurrence);
  const previousDate = (await listOtherDates(executor, kind, occurrence)).findLast(
    (date) => date < occurrence.date,
  );
  const endDate = previousDate ? addDays(occurrence.date, -1) : occurrence.date;
  if (endDate < rule.endDate) {
    // A rule that was restarted at a later occurrence returns to the last remaining one.
    const startDate = rule.startDate <= endDate ? rule.startDate : (previousDate ?? endDate);
    await updateRecord(executor, RECURRENCE_RULES, rule.id, { startDate, endDate });
  }
  await updateRecord<Occurrence>(executor, kind.table, occurrence.id, { recurrenceRuleId: null });
  await deleteRuleIfUnused(executor, rule.id);
  return keptRows.length;
}

/** Computes the following dates anew from the date of `edited`. */
async function restartSeries<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  storedRule: RecurrenceRule,
  { original, edited }: OccurrenceEdit<Row>,
  repeat: Repeat,
): Promise<number> {
  const keptRows = await deleteFollowing(executor, kind, original);
  const endDate = repeat.endDate < edited.date ? edited.date : repeat.endDate;
  const rule = { id: storedRule.id, frequency: repeat.frequency, startDate: edited.date, endDate };

  // A kept occurrence stands for the date that it would have moved to, so that it has no duplicate.
  const dates = listOccurrenceDates(rule);
  const shiftDayCount = countDaysBetween(original.date, edited.date);
  const displacedRows =
    rule.frequency === storedRule.frequency
      ? keptRows.filter((row) => !dates.includes(row.date))
      : [];
  const skippedDates = displacedRows.flatMap(
    (row) => findNearestDate(dates, addDays(row.date, shiftDayCount)) ?? [],
  );

  await generateOccurrences(executor, kind, edited, { rule, fromDate: edited.date, skippedDates });
  return keptRows.length;
}

/** One occurrence before and after an edit. `edited` is already stored. */
export type OccurrenceEdit<Row> = { original: Row; edited: Row };

/**
 * Makes the dates after an occurrence follow `repeat`: starts, ends, moves, shortens or extends
 * its series. Returns the number of protected occurrences that were left as they are.
 */
export async function applyRepeat<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  edit: OccurrenceEdit<Row>,
  repeat: Repeat | null,
): Promise<number> {
  const { original, edited } = edit;
  if (repeat === null) return endSeriesBefore(executor, kind, original);

  const rule = await getRule(executor, original);
  if (rule === null) {
    await startSeries(executor, kind, edited, repeat);
    return 0;
  }
  if (edited.date !== original.date || repeat.frequency !== rule.frequency)
    return restartSeries(executor, kind, rule, edit, repeat);

  const { endDate } = repeat;
  if (endDate >= rule.endDate) {
    // Only dates after the old end are generated, so deleted and moved occurrences do not return.
    await generateOccurrences(executor, kind, edited, {
      rule: { ...rule, endDate },
      fromDate: addDays(rule.endDate, 1),
    });
    return 0;
  }
  const startDate = rule.startDate <= endDate ? rule.startDate : edited.date;
  await updateRecord(executor, RECURRENCE_RULES, rule.id, { startDate, endDate });
  return (await deleteFollowing(executor, kind, { ...edited, date: endDate })).length;
}
