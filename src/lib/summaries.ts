import type { ActionItem } from './schemas/actionItem';
import type { Meeting } from './schemas/meeting';
import type { Note } from './schemas/note';
import type { Frequency } from './schemas/recurrenceRule';
import type { Schedule } from './schemas/schedule';

type EntrySummary = Pick<Schedule, 'id' | 'date' | 'start' | 'end' | 'title' | 'important'> & {
  /** Null outside a series. */
  frequency: Frequency | null;
};

export type ScheduleSummary = EntrySummary &
  Pick<Schedule, 'endDate' | 'allDay'> & {
    kind: 'schedule';
    memoPreview: string;
  };

export type MeetingSummary = EntrySummary &
  Pick<Meeting, 'location' | 'phase'> & {
    kind: 'meeting';
    agendaCount: number;
    openActionCount: number;
  };

/** What a calendar page shows of a schedule or a meeting. */
export type CalendarEntry = ScheduleSummary | MeetingSummary;

/** The entries of one kind that cover the same days, or the same months. */
export type EntryTally = {
  kind: CalendarEntry['kind'];
  firstDate: string;
  lastDate: string;
  entryCount: number;
  important: boolean;
};

export type ImportantEntry = { id: string; title: string; firstDate: string; lastDate: string };

export type ActionItemSummary = ActionItem & { meetingTitle: string };

export type NoteSummary = Pick<Note, 'id' | 'title' | 'date' | 'updatedAt'> & {
  bodyPreview: string;
  imageCount: number;
};
