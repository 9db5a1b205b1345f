import type { ReactNode } from 'react';

import { LoadingState } from '@/components/feedback/LoadingState';
import { DeferredContent } from '@/components/layout/DeferredContent';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { PlanSection } from '@/components/plans/PlanSection';
import { useYearPlan } from '@/hooks/calendar/useYearData';
import { listMonthKeys } from '@/utils/months';

import { MonthPlanCard } from './MonthPlanCard';

const FIRST_SCREEN_MONTH_COUNT = 3;

export function YearPlan({ year }: { year: string }): ReactNode {
  const plan = useYearPlan(year);
  if (!plan) return <LoadingState />;

  const monthCards = listMonthKeys(year).map((monthKey) => (
    <MonthPlanCard
      key={monthKey}
      monthKey={monthKey}
      items={plan.monthItems.filter((item) => item.periodKey === monthKey)}
      goalsText={plan.goals.find((memo) => memo.periodKey === monthKey)?.text ?? ''}
    />
  ));

  return (
    <PageScrollView>
      <PlanSection title="This year" scope="year" periodKey={year} items={plan.yearItems} />
      {monthCards.slice(0, FIRST_SCREEN_MONTH_COUNT)}
      <DeferredContent>{monthCards.slice(FIRST_SCREEN_MONTH_COUNT)}</DeferredContent>
    </PageScrollView>
  );
}
