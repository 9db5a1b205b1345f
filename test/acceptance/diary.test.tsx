import { screen } from '@testing-library/react-native';

import { failWrites } from '../fakes/interceptedSqlEngine';
import { buildActionItem, buildMeeting } from '../fixtures/records';
import { advanceTime, launchApp, relaunchApp, services } from '../support/app';
import {
  getControl,
  getInput,
  listControlNames,
  openTab,
  pickValue,
  press,
  typeText,
} from '../support/interactions';

test('a first launch shows the empty Today page with its add buttons', async () => {
  await launchApp();

  expect(screen.getByText('No entries yet')).toBeOnTheScreen();
  expect(listControlNames(/^Add (schedule|meeting|image)$/)).toEqual([
    'Add schedule',
    'Add meeting',
    'Add image',
  ]);
});

test('an end before the start shows an inline error and disables Save', async () => {
  await launchApp();
  await press('Add schedule');
  await typeText('Title', 'Budget review');

  await pickValue('End time', '09:00');
  await pickValue('Start time', '10:00');

  expect(screen.getByText('End time must be later than start time.')).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('an action ticked in Open actions leaves the list and is done in its meeting', async () => {
  await launchApp({
    meetings: [buildMeeting({ id: 'meeting-1' })],
    actionItems: [
      buildActionItem({ text: 'Book the room' }),
      buildActionItem({ text: 'Send the deck', order: 1 }),
    ],
  });
  await openTab('Meetings');
  await press(/^Open actions/, 'tab');

  await press('Book the room', 'checkbox');

  expect(listControlNames(/./, 'checkbox')).toEqual(['Send the deck']);
  await press('Send the deck');
  expect(getControl('Book the room', 'checkbox')).toBeChecked();
});

test('a note typed 2 s before a force quit is present after the relaunch', async () => {
  await launchApp();
  await openTab('Notes');
  await press('Add note');

  await typeText('Note', 'Call the auditor');
  await advanceTime(2_000);
  await relaunchApp();

  await openTab('Notes');
  await press('Call the auditor');
  expect(getInput('Note')).toHaveDisplayValue('Call the auditor');
});

test('a failed schedule save shows the message and keeps the typed values', async () => {
  await launchApp();
  await press('Add schedule');
  await typeText('Title', 'Budget review');
  await typeText('Memo', 'Bring the forecast');
  services.interceptSql.mockImplementation(failWrites);

  await press('Save');

  expect(screen.getByText("Couldn't save. Your text is kept; try again.")).toBeOnTheScreen();
  expect(getInput('Title')).toHaveDisplayValue('Budget review');
  expect(getInput('Memo')).toHaveDisplayValue('Bring the forecast');
});
