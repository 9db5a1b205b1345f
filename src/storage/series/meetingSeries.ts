import type { Meeting } from '@/lib/schemas/meeting';
import type { SqlExecutor } from '@/services/store';
import { MEETINGS, storePreviousMeetingId } from '@/storage/meetings';
import { getRecord, updateRecord, updateRecords } from '@/storage/records';
import { readIds } from '@/storage/sql';
import { generateId } from '@/utils/ids';
import { createBlankMeeting } from '@/utils/newRecords';
import { findNearestDate, listOccurrenceDates, type Repeat } from '@/utils/recurrence';

import { applyRepeat } from './applyRepeat';
import { getRule, listFollowing, listOtherDates, type SeriesKind } from './occurrences';

function getHeader({
  title,
  participants,
  location,
  important,
  start,
  end,
}: Meeting): Partial<Meeting> {
  return { title, participants, location, important, start, end };
}

export const MEETING_SERIES: SeriesKind<Meeting> = {
  table: MEETINGS,
  copyToDate: (template, date) => ({
    ...createBlankMeeting(generateId(), date),
    ...getHeader(template),
    recurrenceRuleId: template.recurrenceRuleId,
  }),
  getMoveChanges: (_meeting, date) => ({ date }),
  canMoveProtected: false,
  listProtectedIds: (executor, ruleId) =>
    readIds(
      executor,
      `SELECT id FROM meetings WHERE recurrenceRuleId = ? AND (
         agenda <> '[]' OR decisions <> '[]' OR notes <> ''
         OR EXISTS (SELECT 1 FROM actionItems WHERE meetingId = meetings.id)
         OR EXISTS (SELECT 1 FROM attachments WHERE ownerType = 'meeting' AND ownerId = meetings.id))`,
      [ruleId],
    ),
};

/** Returns the date of the series that `meeting` was moved away from, or null if it was not moved. */
export async function findVacatedDate(
  executor: SqlExecutor,
  meeting: Meeting,
): Promise<string | null> {
  const rule = await getRule(executor, meeting);
  if (rule === null) return null;
  const seriesDates = listOccurrenceDates(rule, rule.startDate, Infinity);
  const takenDates = new Set(await listOtherDates(executor, MEETING_SERIES, meeting));
  // A rule that was restarted at a later occurrence says nothing about the dates before it.
  const precedesRule = meeting.date < rule.startDate && takenDates.has(rule.startDate);
  if (precedesRule || seriesDates.includes(meeting.date)) return null;
  return (
    findNearestDate(
      seriesDates.filter((date) => !takenDates.has(date)),
      meeting.date,
    ) ?? null
  );
}

/**
 * Copies the header to the following meetings. With `vacatedDate` they also move as this one did.
 * Returns the number of protected meetings that kept a date or time which the others lost.
 */
export async function applyHeaderToFollowing(
  executor: SqlExecutor,
  meetingId: string,
  vacatedDate: string | null,
): Promise<number> {
  const edited = await getRecord(executor, MEETINGS, meetingId);
  if (!edited?.recurrenceRuleId) return 0;

  const original = { ...edited, date: vacatedDate ?? edited.date };
  const following = await listFollowing(executor, MEETING_SERIES, original);
  const protectedIds = await MEETING_SERIES.listProtectedIds(executor, edited.recurrenceRuleId);
  await updateRecords(executor, MEETINGS, following, ({ id, start, end }) => ({
    ...getHeader(edited),
    ...(protectedIds.has(id) && { start, end }),
  }));

  if (original.date !== edited.date)
    return applyRepeat(
      executor,
      MEETING_SERIES,
      { original, edited },
      await getRule(executor, edited),
    );
  return following.filter(
    ({ id, start, end }) => protectedIds.has(id) && (start !== edited.start || end !== edited.end),
  ).length;
}

/** For a meeting that is still being created, whose repeat may be chosen before its header is typed. */
export async function updateNewMeetingHeader(
  executor: SqlExecutor,
  meetingId: string,
  changes: Partial<Meeting>,
): Promise<void> {
  const storedMeeting = await getRecord(executor, MEETINGS, meetingId);
  await updateRecord(executor, MEETINGS, meetingId, changes);
  if (storedMeeting?.recurrenceRuleId)
    await applyHeaderToFollowing(executor, meetingId, storedMeeting.date);
}

/** See `applyRepeat` for the result. */
export async function setMeetingRepeat(
  executor: SqlExecutor,
  meetingId: string,
  repeat: Repeat | null,
): Promise<number> {
  const meeting = await getRecord(executor, MEETINGS, meetingId);
  if (meeting === null) return 0;
  if (repeat === null) await storePreviousMeetingId(executor, meetingId);
  return applyRepeat(executor, MEETING_SERIES, { original: meeting, edited: meeting }, repeat);
}
