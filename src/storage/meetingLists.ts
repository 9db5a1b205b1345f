import { PAGE_SIZE } from '@/lib/limits';
import type { MeetingSummary } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import type { DateRange } from '@/utils/dates';

import { buildMatchCondition } from './searchEntries';
import { readCount, readRecords } from './sql';

export type MeetingFilter = 'upcoming' | 'past' | 'all';

const SUMMARY_COLUMNS = `'meeting' AS kind, meetings.id, meetings.date, start, "end", meetings.title,
  important, location, phase, json_array_length(agenda) AS agendaCount,
  (SELECT frequency FROM recurrenceRules WHERE id = recurrenceRuleId) AS frequency,
  (SELECT COUNT(*) FROM actionItems WHERE meetingId = meetings.id AND done = 0) AS openActionCount`;

const DATE_CONDITIONS: Record<MeetingFilter, string> = {
  upcoming: 'meetings.date >= ?',
  past: 'meetings.date < ?',
  all: 'TRUE',
};

export function listMeetingsInRange(
  executor: SqlExecutor,
  { firstDate, lastDate }: DateRange,
): Promise<MeetingSummary[]> {
  return readRecords(
    executor,
    `SELECT ${SUMMARY_COLUMNS} FROM meetings WHERE date BETWEEN ? AND ?`,
    [firstDate, lastDate],
  );
}

export function listMeetingPage(
  executor: SqlExecutor,
  { filter, titleQuery, today }: { filter: MeetingFilter; titleQuery: string; today: string },
  offset: number,
): Promise<MeetingSummary[]> {
  const match = buildMatchCondition('searchEntries.title', titleQuery);
  const direction = filter === 'upcoming' ? 'ASC' : 'DESC';
  // CROSS JOIN keeps meetings as the outer loop, so that its index supplies the order.
  return readRecords(
    executor,
    `SELECT ${SUMMARY_COLUMNS} FROM meetings
     CROSS JOIN searchEntries ON recordId = meetings.id AND searchEntries.kind = 'meeting'
     WHERE ${DATE_CONDITIONS[filter]} AND ${match.sql}
     ORDER BY meetings.date ${direction}, start ${direction}, meetings.rowid ${direction}
     LIMIT ? OFFSET ?`,
    [...(filter === 'all' ? [] : [today]), ...match.params, PAGE_SIZE, offset],
  );
}

export function countMeetingsOnDate(executor: SqlExecutor, date: string): Promise<number> {
  return readCount(executor, 'SELECT COUNT(*) AS rowCount FROM meetings WHERE date = ?', [date]);
}
