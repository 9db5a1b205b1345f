import type { Meeting } from '@/lib/schemas/meeting';
import type { RecurrenceRule } from '@/lib/schemas/recurrenceRule';
import type { Schedule } from '@/lib/schemas/schedule';
import { addDays } from '@/utils/dates';
import { listOccurrenceDates } from '@/utils/recurrence';
import { addMinutes } from '@/utils/times';
import { getWeekKey, getWeekRange } from '@/utils/weeks';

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

type SampleEntry<Row> = [
  daysFromToday: number,
  start: string | null,
  title: string,
  fields?: Partial<Row>,
];

const IMPORTANT = { important: true };

const SCHEDULES: SampleEntry<Schedule>[] = [
  [-65, null, 'Kick-off', IMPORTANT],
  [-47, null, 'Annual audit', IMPORTANT],
  [-22, '10:00', 'Performance reviews', IMPORTANT],
  [-15, '15:00', 'Supplier scorecards'],
  [-8, '09:00', 'Audit prep'],
  [-7, '16:30', 'Dentist'],
  [-5, null, 'Tax filing', IMPORTANT],
  [-2, '13:00', 'Payroll sign-off'],
  [-1, '11:00', 'Safety training'],
  [0, '09:00', 'Inbox and approvals', { end: '09:30' }],
  [0, '14:00', 'Budget review', { ...IMPORTANT, end: '15:30', memo: 'Bring the revised forecast' }],
  [1, '07:40', 'Flight'],
  [2, '18:10', 'Flight home'],
  [4, '17:00', 'Board pack', IMPORTANT],
  [8, '13:00', 'Workshop'],
  [14, null, 'Launch', IMPORTANT],
  [16, '16:00', 'Town hall'],
  [21, null, 'Quarter close', IMPORTANT],
  [40, null, 'Trade fair', IMPORTANT],
  [63, '10:00', 'Insurance renewal'],
  [114, null, 'Half-year review', IMPORTANT],
];

const MEETINGS: SampleEntry<Meeting>[] = [
  [
    -40,
    '14:00',
    'Partner feedback',
    {
      phase: 'done',
      notes:
        'Two partners said that they would rather wait for a full launch than join another pilot this spring.',
    },
  ],
  [
    -7,
    '11:00',
    'Procurement sync',
    { id: 'procurement', phase: 'done', decisions: ['Shortlist three vendors'] },
  ],
  [-2, '16:00', 'Vendor call', { id: 'vendor', phase: 'done' }],
  [
    0,
    '10:00',
    'Q2 roadmap review',
    {
      id: 'roadmap',
      phase: 'inProgress',
      participants: 'Mina, Omar, Priya',
      location: 'Room 4B',
      agenda: ['Portal status', 'Launch date', 'Pricing page'],
      decisions: ['Launch moves back two weeks'],
      notes:
        'Portal is two weeks behind because of the sign-in work.\nOmar can lend one engineer from April.\nPricing page needs legal review first.',
    },
  ],
  [
    2,
    '10:00',
    'Plant visit',
    {
      ...IMPORTANT,
      end: '12:00',
      location: 'Busan',
      agenda: ['New line', 'Lead times', 'Quality reports', 'Next order'],
    },
  ],
  [5, '15:00', 'One-to-one', { end: '15:30' }],
  [7, '14:00', 'Hiring panel'],
  [14, '16:00', 'Retro'],
];

function buildEntries(today: string): DiaryRecords {
  function getFields<Row>([dayOffset, start, title, fields]: SampleEntry<Row>): Partial<
    Schedule & Meeting
  > {
    return {
      date: addDays(today, dayOffset),
      start,
      end: start && addMinutes(start, 60),
      title,
      ...fields,
    };
  }

  const monday = getWeekRange(today, 'mon').firstDate;
  const rule: RecurrenceRule = {
    id: 'team-sync',
    frequency: 'weekly',
    startDate: addDays(monday, -63),
    endDate: addDays(monday, 301),
  };
  const teamSyncs = listOccurrenceDates(rule).map((date) =>
    buildMeeting({
      date,
      start: '09:30',
      end: '10:00',
      title: 'Team sync',
      participants: 'Mina, Omar, Priya',
      recurrenceRuleId: rule.id,
      phase: date < today ? 'done' : 'preparing',
      ...(date === monday && { id: 'sync', decisions: ['Demos move to Fridays'] }),
    }),
  );

  return {
    recurrenceRules: [rule],
    schedules: [
      ...SCHEDULES.map((entry) =>
        buildSchedule({ allDay: entry[1] === null, ...getFields(entry) }),
      ),
      buildSchedule({
        ...getFields([1, null, 'Busan trip']),
        allDay: true,
        endDate: addDays(today, 2),
      }),
    ],
    meetings: [...MEETINGS.map((entry) => buildMeeting(getFields(entry))), ...teamSyncs],
    actionItems: [
      {
        meetingId: 'procurement',
        text: 'Send the vendor shortlist',
        owner: 'Mina',
        due: addDays(today, -2),
      },
      {
        meetingId: 'roadmap',
        text: 'Book the legal review',
        owner: 'Priya',
        done: true,
        doneAt: new Date().toISOString(),
      },
      {
        meetingId: 'roadmap',
        text: 'Update the launch plan',
        owner: 'Omar',
        due: addDays(today, 2),
      },
      { meetingId: 'sync', text: 'Confirm the plant tour', owner: 'Priya', due: addDays(today, 2) },
      {
        meetingId: 'vendor',
        text: 'Renew the support plan',
        owner: 'Mina',
        due: addDays(today, 21),
      },
      { meetingId: 'sync', text: 'Collect workshop ideas' },
    ].map((fields, order) => buildActionItem({ ...fields, order })),
  };
}

function buildPlans(today: string): DiaryRecords {
  const year = { scope: 'year', periodKey: today.slice(0, 4) } as const;
  const month = { scope: 'month', periodKey: today.slice(0, 7) } as const;
  const week = { scope: 'week', periodKey: getWeekKey(today, 'mon') } as const;
  const day = { scope: 'day', periodKey: today } as const;
  return {
    planItems: [
      { ...year, text: 'Open the second warehouse' },
      { ...month, text: 'Sign the supplier contract', done: true },
      { ...month, text: 'Launch the partner portal' },
      { ...month, text: 'Close the quarter' },
      { ...week, text: "Close last month's expenses", done: true },
      { ...week, text: 'Agree the Q2 roadmap' },
      { ...day, text: 'Approve travel requests', done: true },
      { ...day, text: 'Draft the hiring plan' },
      { ...day, periodKey: addDays(today, -1), text: 'Reply to the auditor' },
    ].map((fields, order) => buildPlanItem({ ...fields, order })),
    periodMemos: [
      buildPeriodMemo({ ...day, text: 'Finance wants both scenarios by Friday.' }),
      buildPeriodMemo({ ...week, text: 'Short week: two days in Busan.' }),
      buildPeriodMemo({ ...month, text: 'Keep the last week free for the close.' }),
      buildPeriodMemo({
        ...month,
        scope: 'yearGoal',
        text: 'Finish the quarter on budget. Get the portal in front of ten partners.',
      }),
    ],
  };
}

function buildNotes(today: string): DiaryRecords {
  const notes = [
    {
      id: 'warehouse',
      title: 'Warehouse layout ideas',
      body: 'Move packing next to dock 2.\nAsk whether the mezzanine can take the returns area.\n\nAisles: 3.2 m for the new trucks.',
    },
    {
      title: 'Questions for the plant visit',
      body: 'Lead time on the new line? Who signs off the quality reports?',
      date: addDays(today, 2),
    },
    {
      title: 'Interview prompts',
      body: 'A forecast that went wrong, and what changed afterwards.',
    },
    { title: 'Expense codes', body: 'Travel 6100, training 6240, client meals 6310.' },
    {
      title: 'Portal naming',
      body: 'Shortlist is down to two. Ask legal to check the trademark before any launch material is printed.',
    },
  ];
  return {
    notes: notes.map((fields, index) =>
      buildNote({
        ...fields,
        updatedAt: new Date(Date.now() - index ** 3 * 86_400_000).toISOString(),
      }),
    ),
  };
}

/** A realistic diary dated around `today`. */
export function buildSampleDiary(today: string): DiaryRecords {
  const photo = { width: 1200, height: 900, bytes: 40_000 };
  return {
    ...buildEntries(today),
    ...buildPlans(today),
    ...buildNotes(today),
    attachments: [
      buildAttachment({ ...photo, ownerType: 'meeting', ownerId: 'roadmap' }),
      buildAttachment({ ...photo, ownerType: 'note', ownerId: 'warehouse' }),
      buildAttachment({ ...photo, ownerType: 'note', ownerId: 'warehouse' }),
    ],
  };
}
