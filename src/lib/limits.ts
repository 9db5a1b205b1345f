/** Maximum text lengths, in UTF-16 code units. */
export const MAX_LENGTH = {
  title: 100,
  scheduleMemo: 5_000,
  participants: 500,
  location: 200,
  agendaItem: 300,
  decision: 5_000,
  meetingNotes: 100_000,
  actionText: 300,
  planText: 200,
  periodMemo: 20_000,
  noteBody: 100_000,
} as const;

/** Applies to the agenda and to the decisions of one meeting. */
export const MAX_LIST_ROW_COUNT = 50;

/** Images per day, meeting or note. */
export const MAX_IMAGE_COUNT = 20;

/** Occurrences that one operation adds to a series. */
export const MAX_OCCURRENCE_COUNT = 1_000;

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

/** Rows per query in a paged list. */
export const PAGE_SIZE = 50;
