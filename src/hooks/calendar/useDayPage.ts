import { useAtomValue } from 'jotai';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { type PeriodText, usePeriodText } from '@/hooks/plans/usePeriodText';
import { MIN_DATE } from '@/lib/limits';
import type { Attachment } from '@/lib/schemas/attachment';
import type { ActionItemSummary, CalendarEntry, NoteSummary } from '@/lib/summaries';
import { countOpenActionsDue, listOpenActionsDue } from '@/storage/actionItemLists';
import { listNotesOnDate } from '@/storage/notes';
import { filterEntriesOnDate } from '@/utils/calendarEntries';
import { getWeekRange } from '@/utils/weeks';

import { useCalendarEntries } from './useCalendarEntries';

/** Further actions are one tap away, in the virtualized Open actions list. */
const MAX_DUE_ACTION_COUNT = 8;

type DayPageData = PeriodText & {
  entries: CalendarEntry[];
  dueActions: ActionItemSummary[];
  dueActionCount: number;
  notes: NoteSummary[];
  attachments: Attachment[];
};

export function useDayPage(date: string): DayPageData | undefined {
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);
  const dueRange = { firstDate: date === today ? MIN_DATE : date, lastDate: date };

  // The week strip needs the same rows, so both use one query.
  const weekEntries = useCalendarEntries(getWeekRange(date, weekStart));
  const periodText = usePeriodText('day', date);
  const attachments = useAttachments({ ownerType: 'day', ownerId: date });
  const lists = useDiaryQuery(['dayLists', dueRange], (executor) =>
    Promise.all([
      listOpenActionsDue(executor, dueRange, MAX_DUE_ACTION_COUNT),
      countOpenActionsDue(executor, dueRange),
      listNotesOnDate(executor, date),
    ]),
  );

  if (!weekEntries || !periodText || !attachments || !lists) return undefined;
  const [dueActions, dueActionCount, notes] = lists;
  return {
    ...periodText,
    entries: filterEntriesOnDate(weekEntries, date),
    dueActions,
    dueActionCount,
    notes,
    attachments,
  };
}
