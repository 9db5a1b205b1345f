import * as z from 'zod';

import { MAX_LENGTH, MAX_LIST_ROW_COUNT } from '@/lib/limits';
import { END_TIME_MESSAGE } from '@/lib/messages';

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

export const meetingSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    start: makeOptional(timeSchema),
    end: makeOptional(timeSchema),
    title: titleSchema,
    participants: createTextSchema(MAX_LENGTH.participants),
    location: createTextSchema(MAX_LENGTH.location),
    phase: z.enum(['preparing', 'inProgress', 'done']),
    agenda: z.array(createTextSchema(MAX_LENGTH.agendaItem)).max(MAX_LIST_ROW_COUNT),
    notes: createTextSchema(MAX_LENGTH.meetingNotes),
    decisions: z.array(createTextSchema(MAX_LENGTH.decision)).max(MAX_LIST_ROW_COUNT),
    important: z.boolean(),
    recurrenceRuleId: makeOptional(idSchema),
    previousMeetingId: makeOptional(idSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(isTimeRangeValid, { path: ['end'], error: END_TIME_MESSAGE });

export type Meeting = z.output<typeof meetingSchema>;
export type MeetingPhase = Meeting['phase'];
