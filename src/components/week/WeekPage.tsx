import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import { weekStartAtom } from '@/atoms/dates';
import { LoadingState } from '@/components/feedback/LoadingState';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { MemoSection } from '@/components/plans/MemoSection';
import { PlanSection } from '@/components/plans/PlanSection';
import { useCalendarEntries } from '@/hooks/calendar/useCalendarEntries';
import { usePeriodText } from '@/hooks/plans/usePeriodText';
import { listDates } from '@/utils/dates';
import { getWeekKey, getWeekRange } from '@/utils/weeks';

import { WeekGrid } from './WeekGrid';

export function WeekPage({ date }: { date: string }): ReactNode {
  const weekStart = useAtomValue(weekStartAtom);
  const range = getWeekRange(date, weekStart);
  const weekKey = getWeekKey(date, weekStart);
  const entries = useCalendarEntries(range);
  const periodText = usePeriodText('week', weekKey);

  if (!entries || !periodText) return <LoadingState />;
  return (
    <PageScrollView>
      <WeekGrid dates={listDates(range)} entries={entries} />
      <PlanSection
        title="Weekly plan"
        scope="week"
        periodKey={weekKey}
        items={periodText.planItems}
      />
      <MemoSection
        title="Weekly memo"
        placeholder="Write about your week"
        scope="week"
        periodKey={weekKey}
        text={periodText.memoText}
      />
    </PageScrollView>
  );
}
