import * as z from 'zod';

import { MAX_LENGTH } from '@/lib/limits';

import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  makeOptional,
  timestampSchema,
} from './fields';

export const actionItemSchema = z.object({
  id: idSchema,
  meetingId: idSchema,
  text: createRequiredTextSchema(MAX_LENGTH.actionText),
  owner: makeOptional(createTextSchema(Infinity)),
  due: makeOptional(dateSchema),
  done: z.boolean(),
  doneAt: makeOptional(timestampSchema),
  order: z.int(),
});

export type ActionItem = z.output<typeof actionItemSchema>;
