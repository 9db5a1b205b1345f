import { type RecurrenceRule, recurrenceRuleSchema } from '@/lib/schemas/recurrenceRule';
import type { SqlExecutor } from '@/services/store';

import type { Table } from './records';

export const RECURRENCE_RULES: Table<RecurrenceRule> = {
  name: 'recurrenceRules',
  schema: recurrenceRuleSchema,
};

export async function deleteRuleIfUnused(
  executor: SqlExecutor,
  ruleId: string | null,
): Promise<void> {
  await executor.writeRows(
    `DELETE FROM recurrenceRules WHERE id = ?
     AND NOT EXISTS (SELECT 1 FROM schedules WHERE recurrenceRuleId = recurrenceRules.id)
     AND NOT EXISTS (SELECT 1 FROM meetings WHERE recurrenceRuleId = recurrenceRules.id)`,
    [ruleId],
  );
}
