import * as z from 'zod';

import { MAX_LENGTH } from '@/lib/limits';
import { END_DATE_MESSAGE, END_TIME_MESSAGE } from '@/lib/messages';

import {
  createTextSchema,
  dateSchema,
  idSchema,
  isTimeRangeValid,
  makeOptional,
  timeSchema,
  timestampSchema,
  titleSchema,
} from './fields';

export const scheduleSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    /** The last day of a schedule that spans several days. */
    endDate: makeOptional(dateSchema),
    allDay: z.boolean(),
    start: makeOptional(timeSchema),
    end: makeOptional(timeSchema),
    title: titleSchema,
    important: z.boolean(),
    memo: createTextSchema(MAX_LENGTH.scheduleMemo),
    recurrenceRuleId: makeOptional(idSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(({ date, endDate }) => endDate === null || endDate >= date, {
    path: ['endDate'],
    error: END_DATE_MESSAGE,
  })
  .refine(
    (schedule) =>
      schedule.allDay ||
      (schedule.endDate ?? schedule.date) !== schedule.date ||
      isTimeRangeValid(schedule),
    { path: ['end'], error: END_TIME_MESSAGE },
  );

export type Schedule = z.output<typeof scheduleSchema>;
