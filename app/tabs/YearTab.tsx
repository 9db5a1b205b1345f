import type { ReactNode } from 'react';

import { PageSegments } from '@/components/headers/PageSegments';
import { Screen } from '@/components/layout/Screen';
import { YearCalendar } from '@/components/year/YearCalendar';
import { YearCalendarHeader, YearIndexHeader, YearPlanHeader } from '@/components/year/YearHeaders';
import { YearIndex } from '@/components/year/YearIndex';
import { YearPlan } from '@/components/year/YearPlan';
import { usePeriod } from '@/hooks/calendar/usePeriod';
import type { TabProps } from '@/lib/routes';

const SEGMENTS = [
  { value: 'yearCalendar', label: 'Calendar', Header: YearCalendarHeader, Content: YearCalendar },
  { value: 'yearPlan', label: 'Plan', Header: YearPlanHeader, Content: YearPlan },
  { value: 'yearIndex', label: 'Index', Header: YearIndexHeader, Content: YearIndex },
] as const;

export function YearTab({ route }: TabProps): ReactNode {
  const period = usePeriod('year');

  const { page } = route.params;
  const year = period.date.slice(0, 4);
  const { Header, Content } = SEGMENTS.find((segment) => segment.value === page) ?? SEGMENTS[0];

  return (
    <Screen header={<Header period={period} year={year} />}>
      <PageSegments segments={SEGMENTS} page={page} />
      <Content key={year} year={year} />
    </Screen>
  );
}
