import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { usePeriodMemos, usePlanItems } from '@/hooks/plans/usePeriodText';
import type { PeriodMemo } from '@/lib/schemas/periodMemo';
import type { PlanItem } from '@/lib/schemas/planItem';
import { listEntryTallies, readYearIndexRows } from '@/storage/yearSummary';
import { getYearRange, listMonthKeys } from '@/utils/months';
import {
  groupMarksByMonth,
  type MonthMarks,
  type MonthSummary,
  summarizeMonth,
} from '@/utils/yearSummary';

type YearPlanData = { yearItems: PlanItem[]; monthItems: PlanItem[]; goals: PeriodMemo[] };
type YearIndexData = { months: MonthSummary[]; importantCount: number };

export function useYearMarks(year: string): Record<string, MonthMarks> | undefined {
  return useDiaryQuery(['yearMarks', year], async (executor) =>
    groupMarksByMonth(await listEntryTallies(executor, getYearRange(year)), year),
  );
}

export function useYearPlan(year: string): YearPlanData | undefined {
  const yearItems = usePlanItems('year', year);
  const monthItems = usePlanItems('month', `${year}-01`, `${year}-12`);
  const goals = usePeriodMemos('yearGoal', `${year}-01`, `${year}-12`);
  return yearItems && monthItems && goals && { yearItems, monthItems, goals };
}

export function useYearIndex(year: string): YearIndexData | undefined {
  return useDiaryQuery(['yearIndex', year], async (executor) => {
    const rows = await readYearIndexRows(executor, getYearRange(year));
    return {
      months: listMonthKeys(year).map((monthKey) => summarizeMonth(rows, monthKey)),
      importantCount: rows.importantEntries.length,
    };
  });
}
