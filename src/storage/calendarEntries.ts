import type { CalendarEntry } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import { compareEntries } from '@/utils/calendarEntries';
import type { DateRange } from '@/utils/dates';

import { listMeetingsInRange } from './meetingLists';
import { listSchedulesInRange } from './schedules';

/** Returns the schedules and meetings that touch `range`, by date, all-day first, then by time. */
export async function listCalendarEntries(
  executor: SqlExecutor,
  range: DateRange,
): Promise<CalendarEntry[]> {
  const [schedules, meetings] = await Promise.all([
    listSchedulesInRange(executor, range),
    listMeetingsInRange(executor, range),
  ]);
  return [...schedules, ...meetings].sort(compareEntries);
}
