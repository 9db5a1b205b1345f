import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { MIN_DATE } from '@/lib/limits';
import { countOpenActions, countOpenActionsDue } from '@/storage/actionItemLists';
import { countMeetingsOnDate } from '@/storage/meetingLists';
import { addDays } from '@/utils/dates';

export type MeetingCounts = {
  todayMeetingCount: number;
  openActionCount: number;
  overdueActionCount: number;
};

export function useMeetingCounts(today: string): MeetingCounts | undefined {
  return useDiaryQuery(['meetingCounts', today], async (executor) => {
    const [todayMeetingCount, openActionCount, overdueActionCount] = await Promise.all([
      countMeetingsOnDate(executor, today),
      countOpenActions(executor),
      countOpenActionsDue(executor, { firstDate: MIN_DATE, lastDate: addDays(today, -1) }),
    ]);
    return { todayMeetingCount, openActionCount, overdueActionCount };
  });
}
