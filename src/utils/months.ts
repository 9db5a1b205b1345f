import type { WeekStart } from '@/lib/schemas/settings';

import { addDays, countDaysBetween, type DateRange, parseDate } from './dates';
import { getWeekRange } from './weeks';

export function getMonthKey(date: string): string {
  return date.slice(0, 7);
}

export function listMonthKeys(year: string): string[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}`);
}

export function getMonthRange(monthKey: string): DateRange {
  return {
    firstDate: `${monthKey}-01`,
    lastDate: `${monthKey}-${parseDate(monthKey).daysInMonth}`,
  };
}

export function getYearRange(year: string): DateRange {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

/** Returns the month extended to whole weeks. */
export function getMonthGridRange(monthKey: string, weekStart: WeekStart): DateRange {
  const { firstDate, lastDate } = getMonthRange(monthKey);
  return {
    firstDate: getWeekRange(firstDate, weekStart).firstDate,
    lastDate: getWeekRange(lastDate, weekStart).lastDate,
  };
}

/** Returns the rows of a month calendar. */
export function listMonthWeeks(monthKey: string, weekStart: WeekStart): DateRange[] {
  const { firstDate, lastDate } = getMonthGridRange(monthKey, weekStart);
  const weekCount = (countDaysBetween(firstDate, lastDate) + 1) / 7;
  return Array.from({ length: weekCount }, (_, index) =>
    getWeekRange(addDays(firstDate, 7 * index), weekStart),
  );
}

/** Opening a period keeps the selected date if it is inside, and otherwise prefers today. */
export function chooseDateInRange(
  { firstDate, lastDate }: DateRange,
  selectedDate: string,
  today: string,
): string {
  return [selectedDate, today].find((date) => firstDate <= date && date <= lastDate) ?? firstDate;
}
