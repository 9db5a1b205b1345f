import { ACTION_ITEMS } from './actionItems';
import { ATTACHMENTS } from './attachments';
import { MEETINGS } from './meetings';
import { NOTES } from './notes';
import { PERIOD_MEMOS } from './periodMemos';
import { PLAN_ITEMS } from './planItems';
import type { StoredRecord, Table } from './records';
import { RECURRENCE_RULES } from './recurrenceRules';
import { SCHEDULES } from './schedules';

/** Every table of diary records. A table comes after the tables that it refers to. */
export const RECORD_TABLES: Table<StoredRecord>[] = [
  RECURRENCE_RULES,
  SCHEDULES,
  MEETINGS,
  ACTION_ITEMS,
  PLAN_ITEMS,
  PERIOD_MEMOS,
  NOTES,
  ATTACHMENTS,
];
