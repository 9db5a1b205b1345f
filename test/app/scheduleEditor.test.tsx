import { screen } from '@testing-library/react-native';

import { failWrites } from '../fakes/interceptedSqlEngine';
import { buildSchedule } from '../fixtures/records';
import { launchApp, readStoredColumn, readStoredRows, services } from '../support/app';
import {
  getControl,
  getInput,
  pickValue,
  press,
  queryControl,
  setSwitch,
  typeText,
} from '../support/interactions';

async function openNewSchedule(title = 'Audit') {
  await launchApp();
  await press('Add schedule');
  await typeText('Title', title);
}

async function openStoredSchedule() {
  await launchApp({ schedules: [buildSchedule()] });
  await press('Budget review');
}

test('Save stores every field', async () => {
  await openNewSchedule();
  await setSwitch('Important', true);
  await pickValue('Start date', '2027-03-12');
  await pickValue('Start time', '13:00');
  await pickValue('End time', '16:30');
  await typeText('Memo', 'Room 2');

  await press('Save');

  expect(await readStoredRows('schedules')).toMatchObject([
    {
      title: 'Audit',
      important: true,
      date: '2027-03-12',
      endDate: null,
      allDay: false,
      start: '13:00',
      end: '16:30',
      memo: 'Room 2',
    },
  ]);
});

test('an all-day schedule stores no times', async () => {
  await openNewSchedule();
  await setSwitch('All day', true);

  await press('Save');

  expect(await readStoredRows('schedules')).toMatchObject([
    { allDay: true, start: null, end: null },
  ]);
});

test('the suggested end follows the start', async () => {
  await openNewSchedule();

  await pickValue('Start time', '15:00');
  await press('Save');

  expect(await readStoredColumn('schedules', 'end')).toEqual(['16:00']);
});

test('a stored end does not follow the start', async () => {
  await openStoredSchedule();

  await pickValue('Start time', '09:00');
  await press('Save');

  expect(await readStoredRows('schedules')).toMatchObject([{ start: '09:00', end: '15:30' }]);
});

test('Save is disabled until a new schedule has a title', async () => {
  await launchApp();

  await press('Add schedule');

  expect(getControl('Save')).toBeDisabled();
});

test.each([
  ['Title is required', 'Title', '  '],
  ['1 character over the limit of 100', 'Title', 'x'.repeat(101)],
  ['2 characters over the limit of 5,000', 'Memo', 'x'.repeat(5_002)],
])('"%s" disables Save', async (message, label, text) => {
  await openStoredSchedule();

  await typeText(label, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('an overnight schedule may end at an earlier time on the next day', async () => {
  await openNewSchedule('Night shift');
  await pickValue('Start time', '22:00');
  await pickValue('End time', '06:00');
  await pickValue('End date', '2027-03-11');

  await press('Save');
  await press('Next day');

  expect(getControl('Night shift')).toHaveAccessibleName(/Until 0?6:00.*Day 2 of 2/);
});

test('an end date before the start date is an error', async () => {
  await openNewSchedule();

  await pickValue('End date', '2027-03-09');

  expect(screen.getByText("End date can't be before the start date.")).toBeOnTheScreen();
});

test('closing with changes asks, and Keep editing keeps them', async () => {
  await openNewSchedule();

  await press('Close');
  await press('Keep editing');

  expect(getInput('Title')).toHaveDisplayValue('Audit');
});

test('closing without changes does not ask', async () => {
  await openStoredSchedule();

  await press('Close');

  expect(getControl('Add schedule')).toBeOnTheScreen();
});

test('a confirmed delete removes the schedule from the day', async () => {
  await openStoredSchedule();

  await press('Delete schedule');
  await press('Delete schedule');

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
});

test('Retry saves what was typed after the failure', async () => {
  await openNewSchedule();
  services.interceptSql.mockImplementation(failWrites);
  await press('Save');
  await typeText('Memo', 'Typed later');
  services.interceptSql.mockReset();

  await press('Retry');

  expect(await readStoredColumn('schedules', 'memo')).toEqual(['Typed later']);
});

describe('quick entry', () => {
  test('applies the date and time and trims the title with one tap', async () => {
    await openNewSchedule('Budget review Thu 2-3pm');

    await press(/^Set to Thu 11 Mar/);
    await press('Save');

    expect(await readStoredRows('schedules')).toMatchObject([
      { title: 'Budget review', date: '2027-03-11', start: '14:00', end: '15:00' },
    ]);
  });

  test('changes nothing without the tap', async () => {
    await openNewSchedule('Budget review Thu 2-3pm');

    await press('Save');

    expect(await readStoredRows('schedules')).toMatchObject([
      { title: 'Budget review Thu 2-3pm', date: '2027-03-10', start: '11:00' },
    ]);
  });

  test('is not offered for a stored schedule', async () => {
    await openStoredSchedule();

    await typeText('Title', 'Budget review Thu 2-3pm');

    expect(queryControl(/^Set to/)).toBeNull();
  });
});
