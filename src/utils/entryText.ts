import { FREQUENCY_LABELS } from '@/lib/labels';
import type { CalendarEntry, MeetingSummary, ScheduleSummary } from '@/lib/summaries';

import { getLastDate, isMultiDay } from './calendarEntries';
import { formatDateRange } from './dateFormat';
import { countDaysBetween } from './dates';
import { collapseWhitespace, formatCount, joinDetails, joinNameParts } from './text';
import { formatTimeRange } from './times';

type EntryTimes = {
  start: string | null;
  end: string | null;
  /** Shown in place of a null `start`. */
  startLabel: string;
};

/** Returns the times of `entry` that fall on `date`. */
export function getEntryTimes(entry: CalendarEntry, date: string): EntryTimes {
  const isTimed = entry.kind === 'meeting' || !entry.allDay;
  const start = isTimed && entry.date === date ? entry.start : null;
  const end = isTimed && getLastDate(entry) === date ? entry.end : null;
  if (end !== null) return { start, end, startLabel: 'Until' };
  return { start, end, startLabel: entry.kind === 'meeting' ? 'No time' : 'All day' };
}

/** "10:00 – 11:00", "Until 11:00" or "All day". */
export function formatEntryTimes(entry: CalendarEntry, date: string): string {
  const { start, end, startLabel } = getEntryTimes(entry, date);
  const timeRange = formatTimeRange(start, end);
  return start === null ? `${startLabel} ${timeRange}`.trim() : timeRange;
}

/** Returns the accessible name of an entry. */
export function describeEntry(entry: CalendarEntry, date: string): string {
  return joinNameParts(
    entry.title,
    entry.kind,
    formatEntryTimes(entry, date),
    entry.important && 'important',
  );
}

/** Returns the accessible name of the bar of a multi-day schedule. */
export function describeSpan(entry: CalendarEntry): string {
  const dates = formatDateRange({ firstDate: entry.date, lastDate: getLastDate(entry) });
  return joinNameParts(entry.title, entry.kind, dates, entry.important && 'important');
}

function getScheduleDetails(schedule: ScheduleSummary, date: string): string {
  const dayNumber = countDaysBetween(schedule.date, date) + 1;
  const dayCount = countDaysBetween(schedule.date, getLastDate(schedule)) + 1;
  return joinDetails(
    isMultiDay(schedule) && `Day ${dayNumber} of ${dayCount}`,
    collapseWhitespace(schedule.memoPreview),
  );
}

function getMeetingDetails({ location, openActionCount, agendaCount }: MeetingSummary): string {
  if (openActionCount > 0)
    return joinDetails(location, formatCount(openActionCount, 'open action'));
  return joinDetails(location, agendaCount > 0 && formatCount(agendaCount, 'agenda item'));
}

export function getEntryCaption(entry: CalendarEntry, date: string): string {
  const details =
    entry.kind === 'meeting' ? getMeetingDetails(entry) : getScheduleDetails(entry, date);
  if (details !== '') return details;
  if (entry.frequency !== null) return FREQUENCY_LABELS[entry.frequency];
  return entry.kind === 'meeting' && entry.phase === 'preparing' ? 'No agenda yet' : '';
}
