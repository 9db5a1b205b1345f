import { screen, within } from '@testing-library/react-native';

import {
  buildActionItem,
  buildMeeting,
  buildPeriodMemo,
  buildPlanItem,
  buildSchedule,
} from '../fixtures/records';
import { launchApp, readStoredRows } from '../support/app';
import {
  getControl,
  getInput,
  listControlNames,
  openTab,
  press,
  typeText,
} from '../support/interactions';

const TRIP = buildSchedule({
  title: 'Busan trip',
  allDay: true,
  date: '2027-03-11',
  endDate: '2027-04-02',
});

async function setWeekStart(weekday: string) {
  await press('Settings');
  await press('Week starts on');
  await press(weekday, 'radio');
  await press('Back');
}

test('Week lists all twelve entries of a busy day', async () => {
  await launchApp({ schedules: Array.from({ length: 12 }, () => buildSchedule()) });

  await press('Week', 'tab');

  expect(listControlNames('Budget review')).toHaveLength(12);
});

test('a full Month cell shows important titles first, then the number of others', async () => {
  const titles = ['A', 'B', 'C', 'D'];
  await launchApp({
    schedules: titles.map((title, index) =>
      buildSchedule({ title, start: `0${index}:00`, important: title === 'D' }),
    ),
  });

  await openTab('Month');

  const texts = within(getControl('10 March 2027')).getAllByText(/./);
  expect(texts.map((text) => text.props.children)).toEqual([10, 'D', 'A', '+2 more']);
});

test('the Monthly index shows the counts and the first three important titles', async () => {
  await launchApp({
    schedules: ['04', '02', '03', '01'].map((day) =>
      buildSchedule({ title: `Item ${day}`, date: `2027-03-${day}`, important: true }),
    ),
    meetings: [buildMeeting({ id: 'meeting-1' })],
    actionItems: [buildActionItem({ due: '2027-05-01' }), buildActionItem({ done: true })],
  });
  await openTab('Year');

  await press('Index', 'tab');

  expect(getControl('March')).toHaveAccessibleName(
    'March, 4 schedules, 1 meeting, 1 open, Item 01, Item 02, Item 03',
  );
});

describe('a multi-day schedule', () => {
  beforeEach(() => launchApp({ schedules: [TRIP] }));

  test('is one bar on Week', async () => {
    await press('Week', 'tab');

    expect(listControlNames('Busan trip')).toEqual(['Busan trip, schedule, 11 Mar – 2 Apr 2027']);
  });

  test('marks a day in a later week', async () => {
    await press('Week', 'tab');

    await press('Next week');

    expect(getControl('17 March 2027')).toHaveAccessibleName('17 March 2027, 1 schedule');
  });

  test('is counted once in each of its months', async () => {
    await openTab('Year');

    await press('Index', 'tab');

    expect(listControlNames(/, 1 schedule,/).map((name) => name.split(',')[0])).toEqual([
      'March',
      'April',
    ]);
  });
});

test('goals and plan items typed on Year plan appear on a Month page that was already open', async () => {
  await launchApp();
  await openTab('Month');
  await openTab('Year');
  await press('Plan', 'tab');

  await typeText('Goals for March', 'Finish Q1');
  await press('Add to plan for March');
  await typeText('March plan item 1', 'Close the books');
  await openTab('Month');

  expect(getInput('Goals')).toHaveDisplayValue('Finish Q1');
  expect(listControlNames(/./, 'checkbox')).toEqual(['Close the books']);
});

test('the This year list stores year items', async () => {
  await launchApp();
  await openTab('Year');
  await press('Plan', 'tab');

  await press('Add to plan');
  await typeText('Plan item 1', 'Open the warehouse');
  await press('Next year');

  expect(await readStoredRows('planItems')).toMatchObject([{ scope: 'year', periodKey: '2027' }]);
});

test('a meeting added on Day appears on a Month page that was already open', async () => {
  await launchApp();
  await openTab('Month');
  await openTab('Today');

  await press('Add meeting');
  await typeText('Title', 'Kick-off');
  await press('Back');
  await openTab('Month');

  expect(getControl('10 March 2027')).toHaveAccessibleName('10 March 2027, 1 meeting');
});

describe('changing the week start', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2025-03-12T10:00:00'));
    const period = { scope: 'week', periodKey: '2025-W11' } as const;
    await launchApp({ planItems: [buildPlanItem(period)], periodMemos: [buildPeriodMemo(period)] });
    await press('Week', 'tab');
  });

  test.each([
    [['Sunday'], '9 – 15 March 2025'],
    [['Sunday', 'Monday'], '10 – 16 March 2025'],
  ])('to %j shows the weekly plan and memo once in %s', async (weekdays, expectedRange) => {
    for (const weekday of weekdays) await setWeekStart(weekday);

    expect(screen.getByText(expectedRange)).toBeOnTheScreen();
    expect(listControlNames(/./, 'checkbox')).toEqual(['Send quote']);
    expect(getInput('Weekly memo')).toHaveDisplayValue('Short week');
  });

  test('changes an open Month grid at once', async () => {
    await openTab('Month');

    await setWeekStart('Sunday');

    expect(listControlNames(/^\d+ \w+ 2025/)[0]).toBe('23 February 2025');
  });
});
