import type { PlanScope } from '@/lib/schemas/planItem';
import { addDays } from '@/utils/dates';
import { getPeriodKey } from '@/utils/periods';
import { addMinutes } from '@/utils/times';

import {
  buildActionItem,
  buildAttachment,
  buildMeeting,
  buildNote,
  buildPeriodMemo,
  buildPlanItem,
  buildSchedule,
} from '../../test/fixtures/records';
import type { DiaryRecords } from './diaryRecords';

export const PHOTO_BYTE_COUNT = 500_000;

const WORDS =
  `budget review forecast supplier contract launch portal hiring audit roadmap invoice quarter
  warehouse training client proposal deadline report travel quality the and with for before after agree
  send check update confirm draft 회의 예산 주간 보고서 会議 予算 来週 資料 Übergabe café résumé São`.split(
    /\s+/,
  );
const OWNERS = ['Mina', 'Omar', 'Priya', 'José', '지훈', '佐藤'];
const PLAN_SCOPES: PlanScope[] = [...Array<PlanScope>(17).fill('day'), 'week', 'week', 'month'];

type Workload = { today: string; yearCount: number; seed: number; photosPerYear: number };

/** Returns a generator of integers below `limit`, by the Park-Miller method. */
function createRandom(seed: number): (limit: number) => number {
  let state = Math.abs(seed) + 1;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

/** Generates a heavy user's diary for the `yearCount` calendar years that end with this one. */
export function generateDiary({ today, yearCount, seed, photosPerYear }: Workload): DiaryRecords {
  const getRandom = createRandom(seed);
  const records: DiaryRecords = {};

  function pickItem<Item>(items: Item[]): Item {
    return items[getRandom(items.length)]!;
  }

  function generateText(length: number): string {
    let text = pickItem(WORDS);
    while (text.length < length)
      text += (length > 200 && getRandom(12) === 0 ? '.\n' : ' ') + pickItem(WORDS);
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function generateEntry(date: string): {
    date: string;
    start: string;
    end: string;
    title: string;
    important: boolean;
  } {
    const start = addMinutes('08:00', 30 * getRandom(18));
    return {
      date,
      start,
      end: addMinutes(start, 60),
      title: generateText(14),
      important: getRandom(20) === 0,
    };
  }

  /** Past work is done, apart from the recent and the occasional forgotten item. */
  function isDone(date: string): boolean {
    return date < addDays(today, -7) && getRandom(100) > 0;
  }

  // The current year comes first, so that it is the same at every size.
  for (let yearIndex = 0; yearIndex < yearCount; yearIndex += 1) {
    const firstDate = `${Number(today.slice(0, 4)) - yearIndex}-01-01`;
    const generateDates = (count: number): string[] =>
      Array.from({ length: count }, () => addDays(firstDate, getRandom(365))).sort();

    const meetings = generateDates(600).map((date) =>
      buildMeeting({
        ...generateEntry(date),
        participants: OWNERS.join(', '),
        phase: date < today ? 'done' : 'preparing',
        agenda: [generateText(30), generateText(30)],
        notes: generateText(2_000),
        decisions: [generateText(50)],
      }),
    );
    const yearRecords: DiaryRecords = {
      schedules: generateDates(1_500).map((date) =>
        buildSchedule({
          ...generateEntry(date),
          memo: generateText(40),
          endDate: getRandom(100) === 0 ? addDays(date, 2) : null,
        }),
      ),
      meetings,
      actionItems: meetings.flatMap(({ id, date }) =>
        [0, 1, 2].map((order) => {
          const due = addDays(date, getRandom(14));
          const done = isDone(due);
          return buildActionItem({
            meetingId: id,
            order,
            text: generateText(30),
            owner: pickItem(OWNERS),
            due,
            done,
            doneAt: done ? `${due}T12:00:00.000Z` : null,
          });
        }),
      ),
      planItems: generateDates(2_000).map((date, order) => {
        const scope = pickItem(PLAN_SCOPES);
        return buildPlanItem({
          scope,
          periodKey: getPeriodKey(scope, date, 'mon'),
          order,
          text: generateText(24),
          done: isDone(date),
        });
      }),
      periodMemos: Array.from({ length: 300 }, (_, index) =>
        buildPeriodMemo({
          periodKey: addDays(firstDate, Math.floor((index * 365) / 300)),
          text: generateText(300),
        }),
      ),
      notes: generateDates(400).map((date) =>
        buildNote({
          title: generateText(20),
          body: generateText(1_500),
          date: getRandom(4) === 0 ? date : null,
          updatedAt: `${date < today ? date : today}T00:00:00.000Z`,
        }),
      ),
      attachments: meetings.slice(0, photosPerYear).map(({ id }) =>
        buildAttachment({
          ownerType: 'meeting',
          ownerId: id,
          width: 2048,
          height: 1536,
          bytes: PHOTO_BYTE_COUNT,
        }),
      ),
    };
    for (const [tableName, rows] of Object.entries(yearRecords))
      records[tableName] = [...rows, ...(records[tableName] ?? [])];
  }
  return records;
}
