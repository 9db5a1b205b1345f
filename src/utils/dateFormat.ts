import type { WeekStart } from '@/lib/schemas/settings';

import { countDaysBetween, type DateRange, getDayOfMonth, getWeekdayIndex } from './dates';
import { getMonthKey } from './months';
import { formatCount } from './text';

// Tables instead of Intl, which is too slow on Android to call once per calendar cell.
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** "March", from a date or a month key. */
export function formatMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "Mar" */
export function formatShortMonthName(date: string): string {
  return formatMonthName(date).slice(0, 3);
}

/** "Wednesday" */
export function formatWeekday(date: string): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)] ?? '';
}

/** "Wed" */
export function formatShortWeekday(date: string): string {
  return formatWeekday(date).slice(0, 3);
}

/** "March 2027", from a date or a month key. */
export function formatMonthAndYear(date: string): string {
  return `${formatMonthName(date)} ${date.slice(0, 4)}`;
}

/** "10 March 2027" */
export function formatFullDate(date: string): string {
  return `${getDayOfMonth(date)} ${formatMonthAndYear(date)}`;
}

function formatYearSuffix(date: string, today: string): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? '' : ` ${year}`;
}

/** "10 March", with the year when it differs from the year of `today`. */
export function formatDate(date: string, today: string): string {
  return `${getDayOfMonth(date)} ${formatMonthName(date)}${formatYearSuffix(date, today)}`;
}

/** "10 Mar", with the year when it differs from the year of `today`. */
export function formatShortDate(date: string, today: string): string {
  return `${getDayOfMonth(date)} ${formatShortMonthName(date)}${formatYearSuffix(date, today)}`;
}

/** "Wed 10 Mar", with the year when it differs from the year of `today`. */
export function formatShortWeekdayDate(date: string, today: string): string {
  return `${formatShortWeekday(date)} ${formatShortDate(date, today)}`;
}

/** "Today", "Tomorrow", "Yesterday", "in 5 days" or "5 days ago". */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  if (dayCount === -1) return 'Yesterday';
  return dayCount > 0
    ? `in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} ago`;
}

/** "8 – 14 March 2027", "29 Mar – 4 Apr 2027" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  if (getMonthKey(firstDate) === getMonthKey(lastDate))
    return `${getDayOfMonth(firstDate)} – ${formatFullDate(lastDate)}`;
  return `${formatShortDate(firstDate, lastDate)} – ${formatShortDate(lastDate, lastDate)} ${lastDate.slice(0, 4)}`;
}

export function listShortWeekdays(weekStart: WeekStart): string[] {
  const names = WEEKDAY_NAMES.map((name) => name.slice(0, 3));
  return weekStart === 'sun' ? names : [...names.slice(1), 'Sun'];
}
