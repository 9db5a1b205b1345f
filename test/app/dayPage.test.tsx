import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildActionItem,
  buildMeeting,
  buildNote,
  buildSchedule,
  TODAY,
} from '../fixtures/records';
import { advanceTime, launchApp, setAppStatus } from '../support/app';
import {
  getControl,
  listControlNames,
  pickValue,
  press,
  swipePage,
  typeText,
} from '../support/interactions';

const MINUTE_MS = 60_000;

test('entries are listed all-day first, then by time', async () => {
  await launchApp({
    schedules: [
      buildSchedule({ title: 'Entry C' }),
      buildSchedule({ title: 'Entry A', allDay: true }),
    ],
    meetings: [buildMeeting({ title: 'Entry B', start: '08:00' })],
  });

  expect(listControlNames(/^Entry/).map((name) => name.slice(0, 7))).toEqual([
    'Entry A',
    'Entry B',
    'Entry C',
  ]);
});

test('Now moves to the next entry as time passes', async () => {
  await launchApp({
    schedules: [
      buildSchedule({ title: 'First', start: '10:00', end: '10:15' }),
      buildSchedule({ title: 'Second', start: '10:15', end: '11:00' }),
    ],
  });
  expect(listControlNames(/, Now$/)).toEqual([expect.stringMatching(/^First/)]);

  await advanceTime(3 * MINUTE_MS);

  expect(listControlNames(/, Now$/)).toEqual([expect.stringMatching(/^Second/)]);
});

test('the week strip names the markers of a day', async () => {
  await launchApp({ schedules: [buildSchedule({ date: '2027-03-14', important: true })] });

  expect(getControl('14 March 2027')).toHaveAccessibleName('14 March 2027, 1 schedule, important');
});

test.each([
  ['the arrow', () => press('Next day'), '11 March 2027 · Tomorrow'],
  ['a swipe', () => swipePage('day', 'previous'), '9 March 2027 · Yesterday'],
  ['the week strip', () => press('13 March 2027'), '13 March 2027'],
  ['the title', () => pickValue(/go to date$/, '2031-07-04'), '4 July 2031'],
])('%s changes the day', async (_name, changeDay, expectedSubtitle) => {
  await launchApp();

  await changeDay();

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

test('a pager that loses its offset without a swipe stays on its day', async () => {
  await launchApp();

  fireEvent.scroll(screen.getByTestId('day-pager'), { nativeEvent: { contentOffset: { x: 0 } } });
  await advanceTime();

  expect(screen.getByText('10 March 2027 · Today')).toBeOnTheScreen();
});

test('the last supported day has no next day', async () => {
  await launchApp();

  await pickValue(/go to date$/, '2199-12-31');

  expect(getControl('Next day')).toBeDisabled();
});

describe('actions due', () => {
  const records = {
    meetings: [buildMeeting({ id: 'meeting-1' })],
    actionItems: [
      buildActionItem({ text: 'Overdue', due: '2027-03-08' }),
      buildActionItem({ text: 'Due today', due: TODAY }),
      buildActionItem({ text: 'Due tomorrow', due: '2027-03-11' }),
    ],
  };

  test('today include overdue ones', async () => {
    await launchApp(records);

    expect(listControlNames(/./, 'checkbox')).toEqual(['Due today', 'Overdue']);
  });

  test('on another day are only those of that day', async () => {
    await launchApp(records);

    await press('Next day');

    expect(listControlNames(/./, 'checkbox')).toEqual(['Due tomorrow']);
  });
});

test('only notes with the date of the day are listed', async () => {
  await launchApp({
    notes: [buildNote({ title: 'Idea dated', date: TODAY }), buildNote({ title: 'Idea undated' })],
  });

  expect(listControlNames(/^Idea/)).toEqual([expect.stringMatching(/^Idea dated/)]);
});

describe('at midnight', () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2026-12-31T23:58:00'));
    await launchApp();
  });

  test('a return from the background shows the new day, which a new schedule uses', async () => {
    await setAppStatus('background');
    jest.setSystemTime(new Date('2027-01-01T00:02:00'));

    await setAppStatus('active');

    expect(screen.getByText('1 January 2027 · Today')).toBeOnTheScreen();
    await press('Add schedule');
    expect(getControl('Start date')).toHaveAccessibleName('Start date, Fri 1 Jan');
  });

  test('an open Today page follows the date', async () => {
    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('1 January 2027 · Today')).toBeOnTheScreen();
  });

  test('a page with a focused field stays on its day', async () => {
    await typeText('Day note', 'Late entry');

    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText('31 December 2026 · Yesterday')).toBeOnTheScreen();
  });
});
