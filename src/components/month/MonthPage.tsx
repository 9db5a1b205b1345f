import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { weekStartAtom } from '@/atoms/dates';
import { LoadingState } from '@/components/feedback/LoadingState';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { MemoSection } from '@/components/plans/MemoSection';
import { PlanSection } from '@/components/plans/PlanSection';
import { useCalendarEntries } from '@/hooks/calendar/useCalendarEntries';
import { usePeriodMemos, usePeriodText } from '@/hooks/plans/usePeriodText';
import { formatMonthName } from '@/utils/dateFormat';
import { getMonthGridRange } from '@/utils/months';

import { MonthGrid } from './MonthGrid';

export function MonthPage({ monthKey }: { monthKey: string }): ReactNode {
  const entries = useCalendarEntries(getMonthGridRange(monthKey, useAtomValue(weekStartAtom)));
  const periodText = usePeriodText('month', monthKey);
  const goals = usePeriodMemos('yearGoal', monthKey);

  if (!entries || !periodText || !goals) return <LoadingState />;
  return (
    <PageScrollView>
      <MonthGrid monthKey={monthKey} entries={entries} />
      <PlanSection
        title="Monthly plan"
        scope="month"
        periodKey={monthKey}
        items={periodText.planItems}
      />
      <MemoSection
        title="Goals"
        placeholder={`Goals for ${formatMonthName(monthKey)}`}
        scope="yearGoal"
        periodKey={monthKey}
        text={goals[0]?.text ?? ''}
        lineCount={2}
      />
      <MemoSection
        title="Monthly memo"
        placeholder="Write about your month"
        scope="month"
        periodKey={monthKey}
        text={periodText.memoText}
      />
    </PageScrollView>
  );
}
