import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { PeriodPager } from '@/components/calendar/PeriodPager';
import { WeekStrip } from '@/components/calendar/WeekStrip';
import { DayPage } from '@/components/day/DayPage';
import { PageSegments } from '@/components/headers/PageSegments';
import { PeriodHeader } from '@/components/headers/PeriodHeader';
import { createAddAction } from '@/components/layout/FloatingActions';
import { Screen } from '@/components/layout/Screen';
import { WeekPage } from '@/components/week/WeekPage';
import { useAddImages } from '@/hooks/attachments/useAddImages';
import { usePeriod } from '@/hooks/calendar/usePeriod';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import type { TabProps } from '@/lib/routes';
import { getDayHeading, getWeekHeading } from '@/utils/headings';

const SEGMENTS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

export function TodayTab({ route }: TabProps): ReactNode {
  const isDay = route.params.page === 'day';
  const { openNewSchedule, openNewMeeting } = useDiaryNavigation();
  const period = usePeriod(isDay ? 'day' : 'week');
  const addImages = useAddImages({ ownerType: 'day', ownerId: period.date });
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);

  const heading = isDay
    ? getDayHeading(period.date, today)
    : getWeekHeading(period.date, weekStart);
  const actions = [
    createAddAction('Schedule', 'accent', () => openNewSchedule(period.date)),
    createAddAction('Meeting', 'meetingText', () => openNewMeeting(period.date)),
    ...(isDay ? [createAddAction('Image', 'textSecondary', addImages)] : []),
  ];

  return (
    <Screen header={<PeriodHeader period={period} {...heading} />} actions={actions}>
      <PageSegments segments={SEGMENTS} page={route.params.page} />
      {isDay && <WeekStrip selectedDate={period.date} />}
      <PeriodPager
        key={period.scope}
        period={period}
        renderPage={(date) => (isDay ? <DayPage date={date} /> : <WeekPage date={date} />)}
      />
    </Screen>
  );
}
