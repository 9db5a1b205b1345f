import { UNTITLED_MEETING_TITLE } from '@/lib/messages';
import { type Meeting, meetingSchema } from '@/lib/schemas/meeting';
import type { SqlExecutor } from '@/services/store';
import { isBlank } from '@/utils/text';

import { countActionItems } from './actionItems';
import { countAttachments, deleteOwnerAttachments } from './attachments';
import { deleteRecords, getRecord, type Table } from './records';
import { deleteRuleIfUnused } from './recurrenceRules';
import type { SearchEntry } from './searchEntries';

function buildMeetingEntries(meeting: Meeting): SearchEntry[] {
  const {
    id: recordId,
    date,
    recurrenceRuleId: seriesId,
    title,
    participants,
    location,
    notes,
  } = meeting;
  return [
    {
      recordId,
      date,
      kind: 'meeting',
      seriesId,
      title,
      body: [participants, location, notes].join('\n'),
    },
    ...meeting.agenda.map((body, itemIndex): SearchEntry => ({
      recordId,
      date,
      kind: 'agenda',
      itemIndex,
      body,
    })),
    ...meeting.decisions.map((body, itemIndex): SearchEntry => ({
      recordId,
      date,
      kind: 'decision',
      itemIndex,
      body,
    })),
  ];
}

export const MEETINGS: Table<Meeting> = {
  name: 'meetings',
  schema: meetingSchema,
  search: {
    kinds: ['meeting', 'agenda', 'decision'],
    buildEntries: (meetings) => meetings.flatMap(buildMeetingEntries),
  },
};

/** SQL for the meeting before `later`: the one that it links to, or else its previous occurrence. */
export const PREVIOUS_MEETING_ID = `coalesce(later.previousMeetingId, (
  SELECT id FROM meetings WHERE recurrenceRuleId = later.recurrenceRuleId
    AND (date, rowid) < (later.date, later.rowid)
  ORDER BY date DESC, rowid DESC LIMIT 1))`;

/** Turns the link that a series implies into a stored one, before the meeting leaves the series. */
export function storePreviousMeetingId(executor: SqlExecutor, meetingId: string): Promise<void> {
  return executor.writeRows(
    `UPDATE meetings AS later SET previousMeetingId = ${PREVIOUS_MEETING_ID} WHERE id = ?`,
    [meetingId],
  );
}

/** Returns the names of the image files to delete after the transaction commits. */
export async function deleteMeeting(executor: SqlExecutor, meetingId: string): Promise<string[]> {
  await storePreviousMeetingId(executor, meetingId);
  const meeting = await getRecord(executor, MEETINGS, meetingId);
  if (meeting === null) return [];

  // A follow-up keeps its link to the rest of the chain.
  await executor.writeRows(
    'UPDATE meetings SET previousMeetingId = nullif(?, id) WHERE previousMeetingId = ?',
    [meeting.previousMeetingId, meetingId],
  );
  await deleteRecords(executor, MEETINGS, [meetingId]);
  await deleteRuleIfUnused(executor, meeting.recurrenceRuleId);
  return deleteOwnerAttachments(executor, { ownerType: 'meeting', ownerId: meetingId });
}

/** True for a stored meeting with no text, list rows or images. */
export async function isMeetingEmpty(executor: SqlExecutor, meetingId: string): Promise<boolean> {
  const meeting = await getRecord(executor, MEETINGS, meetingId);
  if (meeting === null) return false;
  const { title, participants, location, notes, agenda, decisions } = meeting;
  return (
    title === UNTITLED_MEETING_TITLE &&
    [participants, location, notes, ...agenda, ...decisions].every(isBlank) &&
    (await countActionItems(executor, meetingId)) === 0 &&
    (await countAttachments(executor, { ownerType: 'meeting', ownerId: meetingId })) === 0
  );
}
