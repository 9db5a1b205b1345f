/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { buildSchedule } from '../fixtures/records';
import { launchApp, relaunchApp } from '../support/app';
import { backgroundApp, readSharedFile } from '../support/flows';
import { listControlNames, openTab, pickValue, press, typeText } from '../support/interactions';

beforeEach(async () => {
  setTimeZone('Asia/Seoul');
  jest.setSystemTime(new Date('2025-03-14T07:00:00+09:00'));
  await launchApp({
    schedules: [buildSchedule({ title: 'Audit', date: '2025-03-14', allDay: true })],
  });
});

test('today follows the time zone on a return to the foreground', async () => {
  setTimeZone('America/Los_Angeles');

  await backgroundApp(0);

  expect(screen.getByText('13 March 2025 · Today')).toBeOnTheScreen();
});

describe('entries made in Seoul and reopened in Los Angeles', () => {
  beforeEach(async () => {
    await press('Add schedule');
    await typeText('Title', 'Call');
    await pickValue('Start time', '09:00');
    await press('Save');
    setTimeZone('America/Los_Angeles');
    await relaunchApp();
    await press('14 March 2025');
  });

  test.each(['Day', 'Week'])('keep their times on %s', async (page) => {
    await press(page, 'tab');

    expect(listControlNames(/, schedule,/)).toEqual([
      expect.stringMatching(/^Audit.*All day/),
      expect.stringMatching(/^Call, schedule, 0?9:00/),
    ]);
  });

  test.each(['Month', 'Year'])('keep their date on %s', async (tab) => {
    await openTab(tab);

    expect(listControlNames(/schedules$/)).toEqual(['14 March 2025, 2 schedules']);
  });

  test('keep their date and time in the PDF', async () => {
    await openTab('Month');
    await press('Export PDF');
    await press('Share PDF');

    expect(await readSharedFile()).toMatch(/Friday 14 March.*All day.*Audit.*>0?9:00.*Call/s);
  });
});
