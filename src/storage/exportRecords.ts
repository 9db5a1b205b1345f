import type { ActionItem } from '@/lib/schemas/actionItem';
import type { Meeting } from '@/lib/schemas/meeting';
import type { PlanItem } from '@/lib/schemas/planItem';
import type { CalendarEntry } from '@/lib/summaries';
import type { SqlExecutor } from '@/services/store';
import type { Minutes } from '@/utils/minutes';
import { getMonthRange } from '@/utils/months';

import { listActionItems } from './actionItems';
import { listAttachments } from './attachments';
import { listCalendarEntries } from './calendarEntries';
import { MEETINGS } from './meetings';
import { listPeriodMemos } from './periodMemos';
import { listPlanItems } from './planItems';
import { getRecord } from './records';
import { readRecords } from './sql';

export type MonthRecords = {
  monthKey: string;
  entries: CalendarEntry[];
  goalsText: string;
  planItems: PlanItem[];
  memoText: string;
  meetings: Pick<Meeting, 'id' | 'decisions'>[];
  actionItems: ActionItem[];
};

/** `meeting` itself is used only if it is new and not stored yet. */
export async function readMinutes(executor: SqlExecutor, meeting: Meeting): Promise<Minutes> {
  return {
    meeting: (await getRecord(executor, MEETINGS, meeting.id)) ?? meeting,
    actionItems: await listActionItems(executor, meeting.id),
    attachments: await listAttachments(executor, { ownerType: 'meeting', ownerId: meeting.id }),
  };
}

export async function readMonthRecords(
  executor: SqlExecutor,
  monthKey: string,
): Promise<MonthRecords> {
  const range = getMonthRange(monthKey);
  const params = [range.firstDate, range.lastDate];
  return {
    monthKey,
    entries: await listCalendarEntries(executor, range),
    goalsText: (await listPeriodMemos(executor, 'yearGoal', monthKey))[0]?.text ?? '',
    planItems: await listPlanItems(executor, 'month', monthKey),
    memoText: (await listPeriodMemos(executor, 'month', monthKey))[0]?.text ?? '',
    meetings: await readRecords(
      executor,
      'SELECT id, decisions FROM meetings WHERE date BETWEEN ? AND ?',
      params,
    ),
    actionItems: await readRecords(
      executor,
      `SELECT actionItems.* FROM meetings JOIN actionItems ON meetingId = meetings.id
       WHERE date BETWEEN ? AND ? ORDER BY "order"`,
      params,
    ),
  };
}
