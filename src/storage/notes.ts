import { PAGE_SIZE } from '@/lib/limits';
import { type Note, noteSchema } from '@/lib/schemas/note';
import type { NoteSummary } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import { convertToWallClock } from '@/utils/clock';
import { isBlank } from '@/utils/text';

import { countAttachments, deleteOwnerAttachments } from './attachments';
import { deleteRecords, getRecord, type Table } from './records';
import { buildMatchCondition, type SearchEntry } from './searchEntries';
import { readCount, readRecords } from './sql';

/** A note without a date is found under the date of its last edit. */
function buildNoteEntries(notes: Note[]): SearchEntry[] {
  return notes.map(({ id, date, updatedAt, title, body }) => ({
    recordId: id,
    kind: 'note',
    date: date ?? convertToWallClock(updatedAt).date,
    title,
    body,
  }));
}

export const NOTES: Table<Note> = {
  name: 'notes',
  schema: noteSchema,
  search: { kinds: ['note'], buildEntries: buildNoteEntries },
};

const SUMMARY_COLUMNS = `notes.id, notes.title, notes.date, updatedAt,
  substr(ltrim(body, char(9, 10, 13, 32)), 1, 400) AS bodyPreview,
  (SELECT COUNT(*) FROM attachments WHERE ownerType = 'note' AND ownerId = notes.id) AS imageCount`;

export function listNotePage(
  executor: SqlExecutor,
  query: string,
  offset: number,
): Promise<NoteSummary[]> {
  const match = buildMatchCondition('text', query);
  const condition = isBlank(query)
    ? 'TRUE'
    : `id IN (SELECT recordId FROM searchEntries WHERE kind = 'note' AND ${match.sql})`;
  return readRecords(
    executor,
    `SELECT ${SUMMARY_COLUMNS} FROM notes INDEXED BY notesByUpdatedAt
     WHERE ${condition} ORDER BY updatedAt DESC, notes.rowid DESC LIMIT ? OFFSET ?`,
    [...match.params, PAGE_SIZE, offset],
  );
}

export function listNotesOnDate(executor: SqlExecutor, date: string): Promise<NoteSummary[]> {
  return readRecords(
    executor,
    `SELECT ${SUMMARY_COLUMNS} FROM notes WHERE date = ? ORDER BY updatedAt DESC`,
    [date],
  );
}

export function countNotes(executor: SqlExecutor): Promise<number> {
  return readCount(executor, 'SELECT COUNT(*) AS rowCount FROM notes');
}

/** Returns the names of the image files to delete after the transaction commits. */
export async function deleteNote(executor: SqlExecutor, noteId: string): Promise<string[]> {
  await deleteRecords(executor, NOTES, [noteId]);
  return deleteOwnerAttachments(executor, { ownerType: 'note', ownerId: noteId });
}

/** True for a stored note with no text or images. */
export async function isNoteEmpty(executor: SqlExecutor, noteId: string): Promise<boolean> {
  const note = await getRecord(executor, NOTES, noteId);
  return (
    note !== null &&
    isBlank(note.title) &&
    isBlank(note.body) &&
    (await countAttachments(executor, { ownerType: 'note', ownerId: noteId })) === 0
  );
}
