import type { ActionItem } from './schemas/actionItem';
import type { Meeting } from './schemas/meeting';
import type { Note } from './schemas/note';
import type { Schedule } from './schemas/schedule';

type SharedEntryField =
  'id' | 'date' | 'start' | 'end' | 'title' | 'important' | 'recurrenceRuleId';

export type ScheduleSummary = Pick<Schedule, SharedEntryField | 'endDate' | 'allDay'> & {
  kind: 'schedule';
  memoPreview: string;
};

export type MeetingSummary = Pick<Meeting, SharedEntryField | 'location' | 'phase'> & {
  kind: 'meeting';
  agendaCount: number;
  openActionCount: number;
};

/** What a calendar page shows of a schedule or a meeting. */
export type CalendarEntry = ScheduleSummary | MeetingSummary;

export type ActionItemSummary = ActionItem & { meetingTitle: string };

export type NoteSummary = Pick<Note, 'id' | 'title' | 'date' | 'updatedAt'> & {
  bodyPreview: string;
  imageCount: number;
};
