import type { CalendarEntry } from '@/lib/summaries';

import type { WallClock } from './clock';
import { formatFullDate } from './dateFormat';
import type { DateRange } from './dates';
import { formatCount } from './text';
import { addMinutes, DEFAULT_DURATION_MINUTES } from './times';

export type DayMarks = { scheduleCount: number; meetingCount: number; important: boolean };

/** Returns null for an all-day schedule and for a meeting without a time. */
export function getStartTime(entry: CalendarEntry): string | null {
  return entry.kind === 'schedule' && entry.allDay ? null : entry.start;
}

export function getLastDate(entry: CalendarEntry): string {
  return entry.kind === 'schedule' ? (entry.endDate ?? entry.date) : entry.date;
}

export function isMultiDay(entry: CalendarEntry): boolean {
  return getLastDate(entry) !== entry.date;
}

export function compareEntries(first: CalendarEntry, second: CalendarEntry): number {
  const firstKey = first.date + (getStartTime(first) ?? '');
  const secondKey = second.date + (getStartTime(second) ?? '');
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}

export function sortImportantFirst(entries: CalendarEntry[]): CalendarEntry[] {
  return [...entries].sort((first, second) => Number(second.important) - Number(first.important));
}

export function filterEntriesInRange(
  entries: CalendarEntry[],
  { firstDate, lastDate }: DateRange,
): CalendarEntry[] {
  return entries.filter((entry) => entry.date <= lastDate && firstDate <= getLastDate(entry));
}

export function filterEntriesOnDate(entries: CalendarEntry[], date: string): CalendarEntry[] {
  return filterEntriesInRange(entries, { firstDate: date, lastDate: date });
}

export function isEntryCurrent(entry: CalendarEntry, clock: WallClock): boolean {
  const start = getStartTime(entry);
  if (start === null) return false;
  const end = entry.end ?? addMinutes(start, DEFAULT_DURATION_MINUTES);
  const now = clock.date + clock.time;
  return entry.date + start <= now && now < getLastDate(entry) + end;
}

export function getDayMarks(dayEntries: CalendarEntry[]): DayMarks {
  const meetingCount = dayEntries.filter((entry) => entry.kind === 'meeting').length;
  return {
    scheduleCount: dayEntries.length - meetingCount,
    meetingCount,
    important: dayEntries.some((entry) => entry.important),
  };
}

/** Returns the accessible name of a calendar day: "14 March 2027, 1 schedule, important". */
export function describeDay(
  date: string,
  { scheduleCount, meetingCount, important }: DayMarks,
): string {
  const parts = [formatFullDate(date)];
  if (scheduleCount > 0) parts.push(formatCount(scheduleCount, 'schedule'));
  if (meetingCount > 0) parts.push(formatCount(meetingCount, 'meeting'));
  if (important) parts.push('important');
  return parts.join(', ');
}
