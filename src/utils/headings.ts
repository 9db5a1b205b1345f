import type { WeekStart } from '@/lib/schemas/settings';
import type { CalendarEntry } from '@/lib/summaries';

import { filterEntriesInRange } from './calendarEntries';
import {
  formatDateRange,
  formatFullDate,
  formatMonthName,
  formatRelativeDate,
  formatWeekday,
} from './dateFormat';
import { countDaysBetween, parseDate } from './dates';
import { getMonthRange } from './months';
import { formatCount, joinDetails } from './text';
import { getWeekMonday, getWeekNumber, getWeekRange } from './weeks';

type Heading = { title: string; subtitle: string };

export function getDayHeading(date: string, today: string): Heading {
  const isNearToday = Math.abs(countDaysBetween(today, date)) <= 1;
  return {
    title: formatWeekday(date),
    subtitle: joinDetails(formatFullDate(date), isNearToday && formatRelativeDate(date, today)),
  };
}

export function getWeekHeading(date: string, weekStart: WeekStart): Heading {
  return {
    title: `Week ${getWeekNumber(date, weekStart)}`,
    subtitle: formatDateRange(getWeekRange(date, weekStart)),
  };
}

export function getMonthHeading(monthKey: string, entries: CalendarEntry[]): Heading {
  const importantCount = filterEntriesInRange(entries, getMonthRange(monthKey)).filter(
    (entry) => entry.important,
  ).length;
  return {
    title: formatMonthName(monthKey),
    subtitle: joinDetails(
      monthKey.slice(0, 4),
      importantCount > 0 && `${importantCount} important`,
    ),
  };
}

/** "Week 10 of 52" for the current year, otherwise "Next year", "3 years ago" and so on. */
export function formatYearPosition(year: string, today: string, weekStart: WeekStart): string {
  const yearOffset = Number(year) - Number(today.slice(0, 4));
  if (yearOffset === 1) return 'Next year';
  if (yearOffset === -1) return 'Last year';
  if (yearOffset > 0) return `In ${formatCount(yearOffset, 'year')}`;
  if (yearOffset < 0) return `${formatCount(-yearOffset, 'year')} ago`;
  const { weekNumber, weeksInWeekYear } = parseDate(getWeekMonday(today, weekStart));
  return `Week ${weekNumber} of ${weeksInWeekYear}`;
}
