import { type RecurrenceRule, recurrenceRuleSchema } from '@/lib/schemas/recurrenceRule';

import type { Table } from './records';

export const RECURRENCE_RULES: Table<RecurrenceRule> = {
  name: 'recurrenceRules',
  schema: recurrenceRuleSchema,
};
