import type { MemoScope } from './schemas/periodMemo';
import type { PlanScope } from './schemas/planItem';
import type { Frequency } from './schemas/recurrenceRule';

export const SEARCH_KINDS = [
  'schedule',
  'meeting',
  'agenda',
  'decision',
  'action',
  'plan',
  'memo',
  'note',
] as const;

export type SearchKind = (typeof SEARCH_KINDS)[number];

/** A field that does not apply to the kind is null. */
export type SearchResult = {
  id: string;
  kind: SearchKind;
  /** The record to open. For an action item, that is its meeting. */
  recordId: string;
  date: string;
  /** Of the schedule, note or meeting that the result is, or is part of. */
  title: string | null;
  /** The part of the text around the match. */
  excerpt: string;
  /** The start of a note's body, for its default title. */
  bodyStart: string | null;
  owner: string | null;
  scope: PlanScope | MemoScope | null;
  periodKey: string | null;
  start: string | null;
  frequency: Frequency | null;
};
