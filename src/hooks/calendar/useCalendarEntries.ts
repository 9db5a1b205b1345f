import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import type { CalendarEntry } from '@/lib/summaries';
import { listCalendarEntries } from '@/storage/calendarEntries';
import type { DateRange } from '@/utils/dates';

export function useCalendarEntries(range: DateRange): CalendarEntry[] | undefined {
  return useDiaryQuery(['calendarEntries', range], (executor) =>
    listCalendarEntries(executor, range),
  );
}
