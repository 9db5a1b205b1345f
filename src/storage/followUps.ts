import type { Meeting } from '@/lib/schemas/meeting';
import type { ActionItemSummary } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import { addDays, clampDate } from '@/utils/dates';

import { SELECT_ACTION_SUMMARIES } from './actionItemLists';
import { MEETINGS, PREVIOUS_MEETING_ID } from './meetings';
import { getRecord, insertRecords } from './records';
import { MEETING_SERIES } from './series/meetingSeries';
import { listFollowing } from './series/occurrences';
import { readIds, readRecords } from './sql';

export type MeetingHistory = {
  previousMeeting: Pick<Meeting, 'id' | 'date' | 'decisions'>;
  /** From every earlier meeting of the chain or series, latest first. */
  openActions: ActionItemSummary[];
};

export async function getMeetingHistory(
  executor: SqlExecutor,
  meetingId: string,
): Promise<MeetingHistory | null> {
  const [[previousMeeting], openActions] = await Promise.all([
    readRecords<MeetingHistory['previousMeeting']>(
      executor,
      `SELECT id, date, decisions FROM meetings
       WHERE id = (SELECT ${PREVIOUS_MEETING_ID} FROM meetings AS later WHERE later.id = ?)`,
      [meetingId],
    ),
    // UNION drops repeated ids, so the recursion ends even if moved meetings form a cycle.
    readRecords<ActionItemSummary>(
      executor,
      `WITH RECURSIVE chain (id) AS (
         SELECT ?1 UNION SELECT ${PREVIOUS_MEETING_ID} FROM chain JOIN meetings AS later USING (id))
       ${SELECT_ACTION_SUMMARIES} WHERE meetingId IN chain AND meetingId <> ?1 AND done = 0
       ORDER BY meetings.date DESC, "order"`,
      [meetingId],
    ),
  ]);
  return previousMeeting ? { previousMeeting, openActions } : null;
}

/** Returns the id of the linked follow-up or next occurrence, or of a new meeting a week later. */
export async function findOrCreateFollowUp(
  executor: SqlExecutor,
  meetingId: string,
): Promise<string> {
  const meeting = await getRecord(executor, MEETINGS, meetingId);
  if (meeting === null) throw new Error(`meetingId ${meetingId} names no meeting`);

  const [linkedId] = await readIds(
    executor,
    'SELECT id FROM meetings WHERE previousMeetingId = ? ORDER BY date',
    [meetingId],
  );
  const existingId = linkedId ?? (await listFollowing(executor, MEETING_SERIES, meeting, 1))[0]?.id;
  if (existingId) return existingId;

  const followUp = {
    ...MEETING_SERIES.copyToDate(meeting, clampDate(addDays(meeting.date, 7))),
    recurrenceRuleId: null,
    previousMeetingId: meetingId,
  };
  await insertRecords(executor, MEETINGS, [followUp]);
  return followUp.id;
}
