import * as z from 'zod';

import { dateSchema, idSchema } from './fields';

export const recurrenceRuleSchema = z
  .object({
    id: idSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    frequency: z.enum([
      'daily',
      'weekdays',
      'weekly',
      'biweekly',
      'monthlyByDate',
      'monthlyByWeekday',
      'yearly',
    ]),
  })
  .refine((rule) => rule.endDate >= rule.startDate, { path: ['endDate'] });

export type RecurrenceRule = z.output<typeof recurrenceRuleSchema>;
export type Frequency = RecurrenceRule['frequency'];
