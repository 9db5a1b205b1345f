import { DateTime } from 'luxon';

import { MAX_DATE, MIN_DATE } from '@/lib/limits';

const DAY_MS = 86_400_000;

/** An inclusive range of `YYYY-MM-DD` dates. */
export type DateRange = { firstDate: string; lastDate: string };

/** Parses a date or a period key. Too slow on Hermes to call once per calendar cell. */
export function parseDate(isoText: string): DateTime<true> {
  const dateTime = DateTime.fromISO(isoText, { zone: 'utc', locale: 'en-US' });
  if (!dateTime.isValid)
    throw new RangeError(`isoText must be an ISO 8601 date, received ${isoText}`);
  return dateTime;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(date: string, monthCount: number): string {
  return parseDate(date).plus({ months: monthCount }).toISODate();
}

/** Negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function listDates({ firstDate, lastDate }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, index) =>
    addDays(firstDate, index),
  );
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8, 10));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date: string): number {
  return new Date(date).getUTCDay();
}

export function isWeekend(date: string): boolean {
  const weekdayIndex = getWeekdayIndex(date);
  return weekdayIndex === 0 || weekdayIndex === 6;
}

export function isSupportedDate(date: string): boolean {
  return date >= MIN_DATE && date <= MAX_DATE;
}

export function getLatestDate(date: string, otherDates: string[]): string {
  return otherDates.reduce((latest, other) => (other > latest ? other : latest), date);
}

export function clampDate(date: string): string {
  if (date < MIN_DATE) return MIN_DATE;
  return date > MAX_DATE ? MAX_DATE : date;
}
