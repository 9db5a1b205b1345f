import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom } from '@/atoms/dates';
import { PeriodPager } from '@/components/calendar/PeriodPager';
import { WeekStrip } from '@/components/calendar/WeekStrip';
import { DayPage } from '@/components/day/DayPage';
import { PeriodHeader } from '@/components/headers/PeriodHeader';
import { createAddAction } from '@/components/layout/FloatingActions';
import { Screen } from '@/components/layout/Screen';
import { usePeriod } from '@/hooks/calendar/usePeriod';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { getDayHeading } from '@/utils/headings';

export function TodayTab(): ReactNode {
  const { openNewSchedule, openNewMeeting } = useDiaryNavigation();
  const period = usePeriod('day');
  const today = useAtomValue(todayAtom);

  const actions = [
    createAddAction('Schedule', 'accent', () => openNewSchedule(period.date)),
    createAddAction('Meeting', 'meetingText', () => openNewMeeting(period.date)),
  ];

  return (
    <Screen
      header={<PeriodHeader period={period} {...getDayHeading(period.date, today)} />}
      actions={actions}
    >
      <WeekStrip selectedDate={period.date} />
      <PeriodPager period={period} renderPage={(date) => <DayPage date={date} />} />
    </Screen>
  );
}
