import * as z from 'zod';

import { MAX_LENGTH } from '@/lib/limits';

import { createTextSchema, dateSchema, idSchema, makeOptional, timestampSchema } from './fields';

export const noteSchema = z.object({
  id: idSchema,
  /** Empty while the note uses its first line as the title. */
  title: createTextSchema(MAX_LENGTH.title),
  body: createTextSchema(MAX_LENGTH.noteBody),
  date: makeOptional(dateSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Note = z.output<typeof noteSchema>;
