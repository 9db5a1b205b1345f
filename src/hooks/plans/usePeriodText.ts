import { useEditorQuery } from '@/hooks/data/useDiaryQuery';
import type { MemoScope, PeriodMemo } from '@/lib/schemas/periodMemo';
import type { PlanItem, PlanScope } from '@/lib/schemas/planItem';
import { listPeriodMemos, PERIOD_MEMOS } from '@/storage/periodMemos';
import { listPlanItems, PLAN_ITEMS } from '@/storage/planItems';

import { useUnfinishedCount } from './useUnfinishedPlans';

export type PeriodText = { planItems: PlanItem[]; memoText: string };

export function usePlanItems(
  scope: PlanScope,
  firstKey: string,
  lastKey = firstKey,
): PlanItem[] | undefined {
  return useEditorQuery([PLAN_ITEMS.name, scope, firstKey, lastKey], (executor) =>
    listPlanItems(executor, scope, firstKey, lastKey),
  );
}

export function usePeriodMemos(
  scope: MemoScope,
  firstKey: string,
  lastKey = firstKey,
): PeriodMemo[] | undefined {
  return useEditorQuery([PERIOD_MEMOS.name, scope, firstKey, lastKey], (executor) =>
    listPeriodMemos(executor, scope, firstKey, lastKey),
  );
}

/** Returns the plan and the memo of one day, week or month. */
export function usePeriodText(
  scope: PlanScope & MemoScope,
  periodKey: string,
): PeriodText | undefined {
  const planItems = usePlanItems(scope, periodKey);
  const memos = usePeriodMemos(scope, periodKey);
  // Loaded with the page, so that the row which offers to move them does not shift it afterwards.
  const unfinishedCount = useUnfinishedCount(scope, periodKey);

  if (!planItems || !memos || unfinishedCount === undefined) return undefined;
  return { planItems, memoText: memos[0]?.text ?? '' };
}
