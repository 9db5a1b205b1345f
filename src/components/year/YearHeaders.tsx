import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { todayAtom, weekStartAtom } from '@/atoms/dates';
import { PeriodHeader } from '@/components/headers/PeriodHeader';
import type { Period } from '@/hooks/calendar/usePeriod';
import { useYearIndex, useYearPlan } from '@/hooks/calendar/useYearData';
import { formatYearPosition } from '@/utils/headings';
import { formatPlanSummary } from '@/utils/plans';

type YearHeaderProps = { period: Period; year: string };

export function YearCalendarHeader({ period, year }: YearHeaderProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const weekStart = useAtomValue(weekStartAtom);
  return (
    <PeriodHeader
      period={period}
      title={year}
      subtitle={formatYearPosition(year, today, weekStart)}
    />
  );
}

export function YearPlanHeader({ period, year }: YearHeaderProps): ReactNode {
  const plan = useYearPlan(year);
  return (
    <PeriodHeader
      period={period}
      title={year}
      subtitle={plan && formatPlanSummary([...plan.yearItems, ...plan.monthItems])}
    />
  );
}

export function YearIndexHeader({ period, year }: YearHeaderProps): ReactNode {
  const index = useYearIndex(year);
  return (
    <PeriodHeader
      period={period}
      title={year}
      subtitle={index && `${index.importantCount} important`}
    />
  );
}
