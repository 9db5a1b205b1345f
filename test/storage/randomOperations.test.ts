import fc from 'fast-check';

import type { SqlExecutor } from '@/services/store';
import { ACTION_ITEMS } from '@/storage/actionItems';
import { findOrCreateFollowUp } from '@/storage/followUps';
import { deleteMeeting, MEETINGS } from '@/storage/meetings';
import { deleteNote, NOTES } from '@/storage/notes';
import { savePeriodMemo } from '@/storage/periodMemos';
import { PLAN_ITEMS } from '@/storage/planItems';
import { insertRecords, type StoredRecord, type Table, updateRecord } from '@/storage/records';
import { SCHEDULES } from '@/storage/schedules';
import {
  applyHeaderToFollowing,
  findVacatedDate,
  setMeetingRepeat,
} from '@/storage/series/meetingSeries';
import {
  deleteSchedule,
  insertSchedule,
  updateScheduleAndFollowing,
} from '@/storage/series/scheduleSeries';
import { getSettings } from '@/storage/settings';
import { readRecords } from '@/storage/sql';
import { moveUnfinishedPlanItems } from '@/storage/unfinishedPlans';
import { changeWeekStart } from '@/storage/weekStart';
import { addDays } from '@/utils/dates';
import type { Repeat } from '@/utils/recurrence';
import { getWeekKey } from '@/utils/weeks';

import { FULL_DIARY } from '../fixtures/fullDiary';
import {
  buildActionItem,
  buildMeeting,
  buildNote,
  buildPlanItem,
  buildSchedule,
  TODAY,
} from '../fixtures/records';
import { frequencyArbitrary } from '../support/arbitraries';
import { expectConsistentStore } from '../support/diaryState';
import { createInMemoryStore } from '../support/storage';

type Input = { date: string; text: string; rowIndex: number; repeat: Repeat | null };
type Operation = (executor: SqlExecutor, input: Input) => Promise<unknown>;

/** Applies `change` to the record that `rowIndex` selects, if the table has any. */
function createRecordOperation<Row extends StoredRecord>(
  table: Table<Row>,
  change: (executor: SqlExecutor, row: Row, input: Input) => Promise<unknown>,
): Operation {
  return async (executor, input) => {
    const rows = await readRecords<Row>(executor, `SELECT * FROM ${table.name} ORDER BY rowid`);
    if (rows.length > 0) await change(executor, rows[input.rowIndex % rows.length], input);
  };
}

async function readWeekKey(executor: SqlExecutor, date: string) {
  return getWeekKey(date, (await getSettings(executor)).weekStart);
}

const OPERATIONS: Record<string, Operation> = {
  insertSchedule: (executor, { date, text, repeat }) =>
    insertSchedule(executor, buildSchedule({ date, title: text }), repeat),
  editSchedules: createRecordOperation(SCHEDULES, (executor, original, { date, text, repeat }) =>
    updateScheduleAndFollowing(
      executor,
      { original, edited: { ...original, date, endDate: null, memo: text } },
      repeat,
    ),
  ),
  deleteSchedule: createRecordOperation(SCHEDULES, deleteSchedule),
  insertMeeting: (executor, { date, text }) =>
    insertRecords(executor, MEETINGS, [buildMeeting({ date, title: text })]),
  editMeeting: createRecordOperation(MEETINGS, (executor, { id }, { date, text }) =>
    updateRecord(executor, MEETINGS, id, {
      date,
      title: text,
      agenda: [text],
      decisions: [text, text],
    }),
  ),
  setMeetingRepeat: createRecordOperation(MEETINGS, (executor, { id, date }, { repeat }) =>
    setMeetingRepeat(executor, id, repeat && { ...repeat, endDate: addDays(date, 30) }),
  ),
  applyHeader: createRecordOperation(MEETINGS, async (executor, meeting) =>
    applyHeaderToFollowing(executor, meeting.id, await findVacatedDate(executor, meeting)),
  ),
  createFollowUp: createRecordOperation(MEETINGS, (executor, { id }) =>
    findOrCreateFollowUp(executor, id),
  ),
  deleteMeeting: createRecordOperation(MEETINGS, (executor, { id }) => deleteMeeting(executor, id)),
  insertAction: createRecordOperation(MEETINGS, (executor, { id }, { text }) =>
    insertRecords(executor, ACTION_ITEMS, [buildActionItem({ meetingId: id, text })]),
  ),
  editAction: createRecordOperation(ACTION_ITEMS, (executor, { id }, { text }) =>
    updateRecord(executor, ACTION_ITEMS, id, { owner: text }),
  ),
  insertPlanItem: async (executor, { date, text }) =>
    insertRecords(executor, PLAN_ITEMS, [
      buildPlanItem({ scope: 'week', periodKey: await readWeekKey(executor, date), text }),
    ]),
  movePlanItems: async (executor, { date }) =>
    moveUnfinishedPlanItems(executor, 'week', await readWeekKey(executor, date)),
  saveMemo: async (executor, { date, text }) =>
    savePeriodMemo(executor, 'week', await readWeekKey(executor, date), text),
  changeWeekStart: (executor, { rowIndex }) =>
    changeWeekStart(executor, rowIndex % 2 === 0 ? 'mon' : 'sun'),
  insertNote: (executor, { text }) => insertRecords(executor, NOTES, [buildNote({ body: text })]),
  editNote: createRecordOperation(NOTES, (executor, { id }, { date, text }) =>
    updateRecord(executor, NOTES, id, { date, body: text }),
  ),
  deleteNote: createRecordOperation(NOTES, (executor, { id }) => deleteNote(executor, id)),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  date: fc.nat(30).map((dayCount) => addDays(TODAY, dayCount)),
  text: fc.string({ unit: 'grapheme' }).map((text) => `Ü${text}`),
  rowIndex: fc.nat(100),
  repeat: fc.option(
    fc.record({ frequency: frequencyArbitrary, endDate: fc.constant('2027-04-20') }),
  ),
});

test('any sequence of operations leaves the store consistent', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 60, size: 'max' }), async (steps) => {
      const store = await createInMemoryStore(FULL_DIARY);

      for (const { name, ...input } of steps)
        await store.runTransaction((executor) => OPERATIONS[name](executor, input));

      await expectConsistentStore(store);
    }),
    { numRuns: 80 },
  );
});
