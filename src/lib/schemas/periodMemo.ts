import * as z from 'zod';

import { MAX_LENGTH } from '@/lib/limits';

import { createTextSchema, idSchema, timestampSchema } from './fields';
import { isPeriodKeyValid } from './periodKey';

const memoScopeSchema = z.enum(['day', 'week', 'month', 'yearGoal']);

export type MemoScope = z.output<typeof memoScopeSchema>;

export function getPeriodMemoId(scope: MemoScope, periodKey: string): string {
  return `${scope}:${periodKey}`;
}

export const periodMemoSchema = z
  .object({
    id: idSchema,
    scope: memoScopeSchema,
    periodKey: z.string(),
    text: createTextSchema(MAX_LENGTH.periodMemo),
    updatedAt: timestampSchema,
  })
  .refine(isPeriodKeyValid, { path: ['periodKey'] })
  .refine((memo) => memo.id === getPeriodMemoId(memo.scope, memo.periodKey), { path: ['id'] });

export type PeriodMemo = z.output<typeof periodMemoSchema>;
