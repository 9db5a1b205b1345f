import type { ReactNode } from 'react';

import { RecordFallback } from '@/components/feedback/RecordFallback';
import { ScheduleEditor } from '@/components/schedule/ScheduleEditor';
import { useEditorQuery } from '@/hooks/data/useDiaryQuery';
import type { StackScreenProps } from '@/lib/routes';
import { getRecord } from '@/storage/records';
import { SCHEDULES } from '@/storage/schedules';
import { getSeriesPosition } from '@/storage/series/occurrences';
import { SCHEDULE_SERIES } from '@/storage/series/scheduleSeries';
import { createBlankSchedule } from '@/utils/newRecords';

export function ScheduleModal({ route }: StackScreenProps<'Schedule'>): ReactNode {
  const { scheduleId, newScheduleDate } = route.params;
  const data = useEditorQuery([SCHEDULES.name, scheduleId], async (executor) => {
    const schedule = newScheduleDate
      ? createBlankSchedule(scheduleId, newScheduleDate)
      : await getRecord(executor, SCHEDULES, scheduleId);
    return (
      schedule && {
        schedule,
        position: await getSeriesPosition(executor, SCHEDULE_SERIES, schedule),
      }
    );
  });

  if (!data) return <RecordFallback recordName="schedule" isLoading={data === undefined} isModal />;
  return <ScheduleEditor {...data} isNew={newScheduleDate !== undefined} />;
}
