import * as z from 'zod';

import { MAX_LENGTH } from '@/lib/limits';

import { createRequiredTextSchema, idSchema } from './fields';
import { isPeriodKeyValid } from './periodKey';

export const planItemSchema = z
  .object({
    id: idSchema,
    scope: z.enum(['year', 'month', 'week', 'day']),
    periodKey: z.string(),
    text: createRequiredTextSchema(MAX_LENGTH.planText),
    done: z.boolean(),
    order: z.int(),
  })
  .refine(isPeriodKeyValid, { path: ['periodKey'] });

export type PlanItem = z.output<typeof planItemSchema>;
export type PlanScope = PlanItem['scope'];
