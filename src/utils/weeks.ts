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
