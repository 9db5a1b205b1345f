import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import { useConfirmSaved } from '@/hooks/autosave/useConfirmSaved';
import { useDiaryQuery } from '@/hooks/data/useDiaryQuery';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import type { PlanItem, PlanScope } from '@/lib/schemas/planItem';
import { PLAN_ITEMS } from '@/storage/planItems';
import {
  countUnfinishedPlanItems,
  moveUnfinishedPlanItems,
  restorePlanItemPeriods,
} from '@/storage/unfinishedPlans';
import { formatCount } from '@/utils/text';

type UnfinishedPlans = { itemCount: number; moveItems: () => Promise<void> };

export function useUnfinishedCount(scope: PlanScope, periodKey: string): number | undefined {
  // With this key prefix, an autosave of any plan of the scope refreshes the count.
  const queryKey = [PLAN_ITEMS.name, scope, 'unfinishedCount', periodKey];
  return useDiaryQuery(queryKey, (executor) =>
    countUnfinishedPlanItems(executor, scope, periodKey),
  );
}

export function useUnfinishedPlans(scope: PlanScope, periodKey: string): UnfinishedPlans {
  const runWrite = useDiaryWrite();
  const confirmSaved = useConfirmSaved();
  const setToast = useSetAtom(toastAtom);
  const itemCount = useUnfinishedCount(scope, periodKey) ?? 0;

  async function undoMove(originalItems: PlanItem[]): Promise<void> {
    if (!(await confirmSaved())) return;
    await runWrite((commit) =>
      commit((executor) => restorePlanItemPeriods(executor, originalItems)),
    );
  }

  async function moveItems(): Promise<void> {
    if (!(await confirmSaved())) return;
    await runWrite(async (commit) => {
      const originalItems = await commit((executor) =>
        moveUnfinishedPlanItems(executor, scope, periodKey),
      );
      setToast({
        message: `${formatCount(originalItems.length, 'item')} moved here`,
        onUndo: () => undoMove(originalItems),
      });
    });
  }

  return { itemCount, moveItems };
}
