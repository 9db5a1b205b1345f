import { getPeriodMemoId, type PeriodMemo } from '@/lib/schemas/periodMemo';
import type { PlanItem } from '@/lib/schemas/planItem';
import type { WeekStart } from '@/lib/schemas/settings';
import type { SqlExecutor } from '@/services/store';
import { convertWeekKey } from '@/utils/weeks';

import { PERIOD_MEMOS } from './periodMemos';
import { PLAN_ITEMS } from './planItems';
import { deleteRecords, insertRecords, updateRecords } from './records';
import { updateSettings } from './settings';
import { readRecords } from './sql';

/** Stores the setting and rewrites the keys of weekly plans and memos to match. */
export async function changeWeekStart(executor: SqlExecutor, weekStart: WeekStart): Promise<void> {
  const planItems = await readRecords<PlanItem>(
    executor,
    "SELECT * FROM planItems WHERE scope = 'week'",
  );
  await updateRecords(executor, PLAN_ITEMS, planItems, (item) => ({
    periodKey: convertWeekKey(item.periodKey, weekStart),
  }));

  // The id of a memo contains its key.
  const memos = await readRecords<PeriodMemo>(
    executor,
    "SELECT * FROM periodMemos WHERE scope = 'week'",
  );
  const convertedMemos = memos.map((memo) => {
    const periodKey = convertWeekKey(memo.periodKey, weekStart);
    return { ...memo, periodKey, id: getPeriodMemoId('week', periodKey) };
  });
  await deleteRecords(
    executor,
    PERIOD_MEMOS,
    memos.map((memo) => memo.id),
  );
  await insertRecords(executor, PERIOD_MEMOS, convertedMemos);

  await updateSettings(executor, { weekStart });
}
