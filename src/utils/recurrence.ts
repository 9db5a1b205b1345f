import { FREQUENCY_LABELS } from '@/lib/labels';
import { MAX_OCCURRENCE_COUNT } from '@/lib/limits';
import type { Frequency, RecurrenceRule } from '@/lib/schemas/recurrenceRule';

import { findLargestIndex } from './binarySearch';
import { formatWeekday } from './dateFormat';
import {
  addDays,
  addMonths,
  clampDate,
  countDaysBetween,
  getDayOfMonth,
  getWeekdayIndex,
  isWeekend,
} from './dates';
import { getMonthKey } from './months';
import { formatNumber } from './text';

const WEEK_ORDINALS = ['first', 'second', 'third', 'fourth', 'last'];

export type Repeat = Pick<RecurrenceRule, 'frequency' | 'endDate'>;
export type Recurrence = Omit<RecurrenceRule, 'id'>;

/** Returns 0 for the first Tuesday of a month, 1 for the second, and so on. */
function getWeekOfMonth(date: string): number {
  return Math.floor((getDayOfMonth(date) - 1) / 7);
}

/** A fifth weekday that the target month lacks becomes its last. */
function addMonthsByWeekday(date: string, monthCount: number): string {
  const firstOfMonth = addMonths(`${getMonthKey(date)}-01`, monthCount);
  const weekdayOffset = (getWeekdayIndex(date) - getWeekdayIndex(firstOfMonth) + 7) % 7;
  const candidate = addDays(firstOfMonth, weekdayOffset + 7 * getWeekOfMonth(date));
  return candidate.startsWith(getMonthKey(firstOfMonth)) ? candidate : addDays(candidate, -7);
}

function getDateAtStep({ startDate, frequency }: Recurrence, step: number): string {
  switch (frequency) {
    case 'daily':
    case 'weekdays':
      return addDays(startDate, step);
    case 'weekly':
      return addDays(startDate, 7 * step);
    case 'biweekly':
      return addDays(startDate, 14 * step);
    case 'monthlyByDate':
      return addMonths(startDate, step);
    case 'monthlyByWeekday':
      return addMonthsByWeekday(startDate, step);
    case 'yearly':
      return addMonths(startDate, 12 * step);
  }
}

/** Each date is computed from `startDate`, which is always an occurrence itself. */
export function listOccurrenceDates(
  recurrence: Recurrence,
  fromDate = recurrence.startDate,
  maxCount = MAX_OCCURRENCE_COUNT,
): string[] {
  const dates: string[] = [];
  for (let step = 0; dates.length < maxCount; step += 1) {
    const date = getDateAtStep(recurrence, step);
    if (date > recurrence.endDate) break;
    const isSkipped = recurrence.frequency === 'weekdays' && step > 0 && isWeekend(date);
    if (date >= fromDate && !isSkipped) dates.push(date);
  }
  return dates;
}

export function getDefaultRepeatEnd(frequency: Frequency, fromDate: string): string {
  return clampDate(addMonths(fromDate, frequency === 'yearly' ? 120 : 12));
}

/** True if changing `storedRepeat` to `repeat` removes no occurrence. */
export function isExtension(repeat: Repeat | null, storedRepeat: Repeat): boolean {
  return repeat?.frequency === storedRepeat.frequency && repeat.endDate >= storedRepeat.endDate;
}

/** `dates` must be in ascending order. */
export function findNearestDate(dates: string[], targetDate: string): string | undefined {
  const index = findLargestIndex(
    dates.length - 1,
    (candidate) => (dates[candidate] ?? '') <= targetDate,
  );
  const [earlier, later] = dates.slice(index, index + 2);
  if (!earlier || !later) return earlier;
  return countDaysBetween(earlier, targetDate) <= countDaysBetween(targetDate, later)
    ? earlier
    : later;
}

/** Returns the inline message for a repeat that starts or changes at `date`, or null if valid. */
export function getRepeatError(
  date: string,
  repeat: Repeat,
  storedRule: RecurrenceRule | null,
): string | null {
  if (repeat.endDate < date) return "The repeat can't end before this date.";

  const limit = MAX_OCCURRENCE_COUNT + 1;
  const newDates =
    storedRule?.frequency === repeat.frequency
      ? listOccurrenceDates({ ...storedRule, ...repeat }, addDays(storedRule.endDate, 1), limit)
      : listOccurrenceDates({ ...repeat, startDate: date }, date, limit);
  if (newDates.length < limit) return null;
  return `Up to ${formatNumber(MAX_OCCURRENCE_COUNT)} can be added at a time. Choose an earlier end.`;
}

/** "Every week", "Monthly on day 9" or "Monthly on the second Tuesday". */
export function describeFrequency(frequency: Frequency, startDate: string): string {
  if (frequency === 'monthlyByDate') return `Monthly on day ${getDayOfMonth(startDate)}`;
  if (frequency !== 'monthlyByWeekday') return FREQUENCY_LABELS[frequency];
  return `Monthly on the ${WEEK_ORDINALS[getWeekOfMonth(startDate)]} ${formatWeekday(startDate)}`;
}
