import { type PlanItem, planItemSchema, type PlanScope } from '@/lib/schemas/planItem';
import type { SqlExecutor } from '@/services/store';
import { getPeriodFirstDate } from '@/utils/periods';

import type { Table } from './records';
import { readRecords } from './sql';

export const PLAN_ITEMS: Table<PlanItem> = {
  name: 'planItems',
  schema: planItemSchema,
  search: {
    kinds: ['plan'],
    buildEntries: (planItems) =>
      planItems.map(({ id, periodKey, text }) => ({
        recordId: id,
        kind: 'plan',
        date: getPeriodFirstDate(periodKey),
        body: text,
      })),
  },
};

/** Returns the items of every period from `firstKey` through `lastKey`. */
export function listPlanItems(
  executor: SqlExecutor,
  scope: PlanScope,
  firstKey: string,
  lastKey = firstKey,
): Promise<PlanItem[]> {
  return readRecords(
    executor,
    `SELECT * FROM planItems WHERE scope = ? AND periodKey BETWEEN ? AND ?
     ORDER BY periodKey, "order", rowid`,
    [scope, firstKey, lastKey],
  );
}
