import type { RecurrenceRule } from '@/lib/schemas/recurrenceRule';
import type { SqlExecutor } from '@/services/store';
import { insertRecords, updateRecord } from '@/storage/records';
import { deleteRuleIfUnused, RECURRENCE_RULES } from '@/storage/recurrenceRules';
import { addDays, clampDate, countDaysBetween, getLatestDate } from '@/utils/dates';
import { generateId } from '@/utils/ids';
import { listOccurrenceDates, type Repeat } from '@/utils/recurrence';

import {
  getRule,
  listFollowing,
  listOtherDates,
  type Occurrence,
  type OccurrenceEdit,
  type SeriesKind,
} from './occurrences';
import { deleteOccurrences, generateOccurrences, moveFollowing } from './occurrenceWrites';

async function startSeries<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  first: Row,
  repeat: Repeat,
): Promise<number> {
  const rule = { ...repeat, id: generateId(), startDate: first.date };
  const template = { ...first, recurrenceRuleId: rule.id };
  await insertRecords(executor, RECURRENCE_RULES, [rule]);
  await updateRecord(executor, kind.table, first.id, template);
  await generateOccurrences(executor, kind, template, rule);
  return 0;
}

/** Takes `occurrence` out of its series and deletes the following ones. */
export async function endSeriesBefore<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  occurrence: Row,
): Promise<number> {
  const rule = await getRule(executor, occurrence);
  if (rule === null) return 0;

  const protectedCount = await deleteOccurrences(
    executor,
    kind,
    await listFollowing(executor, kind, occurrence),
  );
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
  return protectedCount;
}

/** Replaces the following dates with those of `rule`. An occurrence on one of them is kept. */
async function restartSeries<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  { original, edited }: OccurrenceEdit<Row>,
  rule: RecurrenceRule,
): Promise<number> {
  const laterDates = new Set(listOccurrenceDates(rule).slice(1));
  const following = await listFollowing(executor, kind, original);
  const protectedCount = await deleteOccurrences(
    executor,
    kind,
    following.filter((row) => !laterDates.has(row.date)),
  );
  await generateOccurrences(executor, kind, edited, rule);
  return protectedCount;
}

/** Moves the stored rows, so that each keeps its text and no deleted one returns. */
async function shiftSeries<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  edit: OccurrenceEdit<Row>,
  rule: RecurrenceRule,
): Promise<number> {
  // The last occurrence may pass the end date: by the shift, and a monthly one by two weeks more.
  const marginDayCount = Math.abs(countDaysBetween(edit.original.date, edit.edited.date)) + 14;
  const dates = listOccurrenceDates(
    { ...rule, endDate: clampDate(addDays(rule.endDate, marginDayCount)) },
    rule.startDate,
    Infinity,
  );
  const protectedCount = await moveFollowing(executor, kind, edit, dates);
  const endDate = getLatestDate(rule.endDate, await listOtherDates(executor, kind, edit.edited));
  await updateRecord(executor, RECURRENCE_RULES, rule.id, { ...rule, endDate });
  return protectedCount;
}

async function setSeriesEnd<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  occurrence: Row,
  rule: RecurrenceRule,
  endDate: string,
): Promise<number> {
  if (endDate >= rule.endDate) {
    // Starting after both the old end and the last row brings back no deleted or moved occurrence.
    const lastDate = getLatestDate(rule.endDate, [
      occurrence.date,
      ...(await listOtherDates(executor, kind, occurrence)),
    ]);
    await generateOccurrences(
      executor,
      kind,
      occurrence,
      { ...rule, endDate },
      addDays(lastDate, 1),
    );
    return 0;
  }
  const startDate = rule.startDate <= endDate ? rule.startDate : occurrence.date;
  await updateRecord(executor, RECURRENCE_RULES, rule.id, { startDate, endDate });
  return deleteOccurrences(
    executor,
    kind,
    await listFollowing(executor, kind, { ...occurrence, date: endDate }),
  );
}

/**
 * Makes the dates after the stored `edit.edited` follow `repeat`: starts, ends, moves, shortens or
 * extends its series. Returns the number of protected occurrences that were left as they are.
 */
export async function applyRepeat<Row extends Occurrence>(
  executor: SqlExecutor,
  kind: SeriesKind<Row>,
  edit: OccurrenceEdit<Row>,
  repeat: Repeat | null,
): Promise<number> {
  const { original, edited } = edit;
  if (repeat === null) return endSeriesBefore(executor, kind, original);

  const storedRule = await getRule(executor, original);
  if (storedRule === null) return startSeries(executor, kind, edited, repeat);

  const { frequency, endDate } = repeat;
  const isSameFrequency = frequency === storedRule.frequency;
  if (isSameFrequency && edited.date === original.date)
    return setSeriesEnd(executor, kind, edited, storedRule, endDate);

  const movedRule = {
    ...storedRule,
    startDate: edited.date,
    endDate: getLatestDate(edited.date, [storedRule.endDate]),
  };
  // The dates of a daily series stay the same, whichever of them it starts on.
  if (!isSameFrequency || frequency === 'daily' || frequency === 'weekdays') {
    return restartSeries(executor, kind, edit, {
      ...movedRule,
      frequency,
      endDate: getLatestDate(edited.date, [endDate]),
    });
  }
  const unmovedCount = await shiftSeries(executor, kind, edit, movedRule);
  return endDate === storedRule.endDate
    ? unmovedCount
    : setSeriesEnd(executor, kind, edited, movedRule, endDate);
}
