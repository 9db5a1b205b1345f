import * as z from 'zod';

import { MAX_DATE, MAX_LENGTH, MIN_DATE } from '@/lib/limits';
import { getLengthError, TITLE_REQUIRED_MESSAGE } from '@/lib/messages';

export const idSchema = z.string().min(1);

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE, 'Choose a date from 1900 to 2199.');

export const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const timestampSchema = z.iso.datetime({ offset: true });

export function createTextSchema(maxLength: number): z.ZodString {
  return (
    z
      .string()
      // expo-sqlite on iOS truncates bound text at the first NUL.
      .overwrite((text) => text.replaceAll('\0', ''))
      .superRefine((text, context) => {
        const message = getLengthError(text, maxLength);
        if (message !== null) context.addIssue({ code: 'custom', message });
      })
  );
}

export function createRequiredTextSchema(
  maxLength: number,
  message = 'Text is required',
): z.ZodString {
  return createTextSchema(maxLength).regex(/\S/, message);
}

/** Accepts null or an absent field, and outputs null for both. */
export function makeOptional<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const titleSchema = createRequiredTextSchema(MAX_LENGTH.title, TITLE_REQUIRED_MESSAGE);

/** Applies to a start and an end on the same day. */
export function isTimeRangeValid({
  start,
  end,
}: {
  start: string | null;
  end: string | null;
}): boolean {
  return start === null || end === null || end > start;
}
