import type { WeekStart } from '@/lib/schemas/settings';

import { addDays, type DateRange, getWeekdayIndex, parseDate } from './dates';

export function getWeekRange(date: string, weekStart: WeekStart): DateRange {
  const firstWeekdayIndex = weekStart === 'mon' ? 1 : 0;
  const firstDate = addDays(date, -((getWeekdayIndex(date) - firstWeekdayIndex + 7) % 7));
  return { firstDate, lastDate: addDays(firstDate, 6) };
}

/** Returns the ISO week (`2025-W11`) for a Monday start, and the Sunday's date otherwise. */
export function getWeekKey(date: string, weekStart: WeekStart): string {
  return weekStart === 'mon'
    ? parseDate(date).toFormat("kkkk-'W'WW")
    : getWeekRange(date, 'sun').firstDate;
}

/** An ISO week corresponds to the Sunday before its Monday. A key of the target form is kept. */
export function convertWeekKey(weekKey: string, weekStart: WeekStart): string {
  // The day after a week's first day belongs to the same week under either start.
  return getWeekKey(addDays(parseDate(weekKey).toISODate(), 1), weekStart);
}

/** Returns the Monday of the week that contains `date`. Its ISO week gives the week its number. */
export function getWeekMonday(date: string, weekStart: WeekStart): string {
  return addDays(getWeekRange(date, weekStart).firstDate, weekStart === 'mon' ? 0 : 1);
}

export function getWeekNumber(date: string, weekStart: WeekStart): number {
  return parseDate(getWeekMonday(date, weekStart)).weekNumber;
}
