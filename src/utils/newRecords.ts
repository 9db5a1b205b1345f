import { UNTITLED_MEETING_TITLE } from '@/lib/messages';
import type { Meeting } from '@/lib/schemas/meeting';
import type { Note } from '@/lib/schemas/note';
import type { Schedule } from '@/lib/schemas/schedule';

import { getTimestamp, getWallClock } from './clock';
import { addMinutes, DEFAULT_DURATION_MINUTES, DEFAULT_START_TIME } from './times';

export function createTimestamps(): { createdAt: string; updatedAt: string } {
  const timestamp = getTimestamp();
  return { createdAt: timestamp, updatedAt: timestamp };
}

/** Returns the next full hour for today, at most 23:00, and the default start for other days. */
export function suggestStartTime(date: string): string {
  const clock = getWallClock();
  if (date !== clock.date) return DEFAULT_START_TIME;
  return `${addMinutes(clock.time, 60).slice(0, 2)}:00`;
}

export function createBlankSchedule(id: string, date: string): Schedule {
  const start = suggestStartTime(date);
  const end = addMinutes(start, DEFAULT_DURATION_MINUTES);
  return {
    id,
    date,
    endDate: null,
    allDay: false,
    start,
    end,
    title: '',
    important: false,
    memo: '',
    recurrenceRuleId: null,
    ...createTimestamps(),
  };
}

export function createBlankMeeting(id: string, date: string): Meeting {
  return {
    id,
    date,
    start: null,
    end: null,
    title: UNTITLED_MEETING_TITLE,
    participants: '',
    location: '',
    phase: 'preparing',
    agenda: [],
    notes: '',
    decisions: [],
    important: false,
    recurrenceRuleId: null,
    previousMeetingId: null,
    ...createTimestamps(),
  };
}

export function createBlankNote(id: string): Note {
  return { id, title: '', body: '', date: null, ...createTimestamps() };
}
