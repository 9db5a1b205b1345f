import type { PlanItem, PlanScope } from '@/lib/schemas/planItem';
import type { SqlExecutor } from '@/services/store';

import { listPlanItems, PLAN_ITEMS } from './planItems';
import { updateRecords } from './records';
import { readCount, readRecords } from './sql';

const UNFINISHED_ITEMS = 'planItems WHERE scope = ? AND periodKey < ? AND done = 0';

/** Counts the unticked items of the periods before `periodKey`. */
export function countUnfinishedPlanItems(
  executor: SqlExecutor,
  scope: PlanScope,
  periodKey: string,
): Promise<number> {
  return readCount(executor, `SELECT COUNT(*) AS rowCount FROM ${UNFINISHED_ITEMS}`, [
    scope,
    periodKey,
  ]);
}

/** Appends earlier unticked items to the plan of `periodKey`. Returns them as they were. */
export async function moveUnfinishedPlanItems(
  executor: SqlExecutor,
  scope: PlanScope,
  periodKey: string,
): Promise<PlanItem[]> {
  const items = await readRecords<PlanItem>(
    executor,
    `SELECT * FROM ${UNFINISHED_ITEMS} ORDER BY periodKey, "order"`,
    [scope, periodKey],
  );
  const lastOrder = (await listPlanItems(executor, scope, periodKey)).at(-1)?.order ?? -1;
  await updateRecords(executor, PLAN_ITEMS, items, (item) => ({
    periodKey,
    order: lastOrder + 1 + items.indexOf(item),
  }));
  return items;
}

/** Undoes a move. Text that was edited and items that were deleted since then stay that way. */
export async function restorePlanItemPeriods(
  executor: SqlExecutor,
  originalItems: PlanItem[],
): Promise<void> {
  const positions = new Map(
    originalItems.map(({ id, periodKey, order }) => [id, { periodKey, order }]),
  );
  const items = await readRecords<PlanItem>(
    executor,
    'SELECT * FROM planItems WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...positions.keys()])],
  );
  await updateRecords(executor, PLAN_ITEMS, items, (item) => positions.get(item.id) ?? {});
}
