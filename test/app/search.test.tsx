import { screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/lib/colors';

import {
  buildActionItem,
  buildMeeting,
  buildNote,
  buildPeriodMemo,
  buildPlanItem,
  buildSchedule,
} from '../fixtures/records';
import { buildMondaySeries } from '../fixtures/series';
import { launchApp } from '../support/app';
import { getInput, listControlNames, press, typeText } from '../support/interactions';

const RECORDS = {
  schedules: [buildSchedule({ date: '2027-01-07', memo: 'launch schedule' })],
  meetings: [
    buildMeeting({
      id: 'meeting-1',
      date: '2027-01-06',
      agenda: ['launch agenda'],
      notes: 'launch minutes',
      decisions: ['launch decision'],
    }),
  ],
  actionItems: [buildActionItem({ text: 'launch action' })],
  planItems: [buildPlanItem({ scope: 'week', periodKey: '2026-W20', text: 'launch plan' })],
  periodMemos: [buildPeriodMemo({ scope: 'yearGoal', periodKey: '2026-04', text: 'launch goal' })],
  notes: [buildNote({ date: '2026-01-01', body: 'launch note' })],
};

async function searchFor(query: string, records = RECORDS) {
  await launchApp(records);
  await press('Search');
  await typeText('Search everything', query);
}

function listResults() {
  return listControlNames(/\d{4}$/);
}

test('a search finds every kind of record, newest first', async () => {
  await searchFor('launch');

  expect(listResults().map((name) => /launch (\w+)/.exec(name)[1])).toEqual([
    'schedule',
    'minutes',
    'decision',
    'agenda',
    'action',
    'plan',
    'goal',
    'note',
  ]);
});

test.each([
  ['launch schedule', 'Memo'],
  ['launch minutes', 'Meeting notes'],
  ['launch agenda', 'Agenda item 1'],
  ['launch decision', 'Decision 1'],
  ['launch action', 'Action 1'],
  ['launch plan', 'Plan item 1'],
  ['launch goal', 'Goals'],
  ['launch note', 'Note'],
])('the result for "%s" opens its record at %s', async (text, expectedLabel) => {
  await searchFor(text);

  await press(new RegExp(text));

  expect(getInput(expectedLabel)).toHaveDisplayValue(text);
});

test('a type filter narrows the results', async () => {
  await searchFor('launch');

  await press('Actions', 'radio');

  expect(listResults()).toEqual(['launch action, Action · Roadmap review, 6 January 2027']);
});

test('the Decisions filter without a query lists every decision', async () => {
  await searchFor('');

  await press('Decisions', 'radio');

  expect(listResults()).toEqual(['launch decision, Decision · Roadmap review, 6 January 2027']);
});

test.each([
  ['plain text', 'filler '],
  ['text whose length changes when normalized', 'Straße… '],
])('a match after a long run of %s is highlighted in the snippet', async (_name, filler) => {
  await searchFor('ubergabe', {
    notes: [buildNote({ body: `${filler.repeat(5_000)}Übergabe${' more'.repeat(5_000)}` })],
  });

  expect(screen.getByText('Übergabe')).toHaveStyle({ backgroundColor: LIGHT_COLORS.accentTint });
});

describe('in a series', () => {
  const series = buildMondaySeries('meetings', {
    'march-08': { notes: 'budget up' },
    'march-22': { notes: 'budget down' },
  });

  test('the shared title is one result, the next occurrence', async () => {
    await searchFor('team sync', series);

    expect(listResults()).toEqual(['Team sync, Meeting · Every week, 15 March 2027']);
  });

  test('each occurrence that matches by its own notes is a result', async () => {
    await searchFor('sync budget', series);

    expect(listResults()).toEqual([
      'Team sync, budget down, 22 March 2027',
      'Team sync, budget up, 8 March 2027',
    ]);
  });
});

test.each(['%', '_', "'", '\\'])('%s is matched literally', async (query) => {
  await searchFor(query);

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});
