import { screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { buildMeeting, buildPlanItem } from '../fixtures/records';
import { advanceTime, launchApp, readStoredColumn, relaunchApp } from '../support/app';
import {
  AUTOSAVE_DELAY_MS,
  blurInput,
  getInput,
  listControlNames,
  press,
  pressReturn,
  typeText,
} from '../support/interactions';

function launchWithPlan(...texts: string[]) {
  return launchApp({ planItems: texts.map((text, order) => buildPlanItem({ text, order })) });
}

async function listRowsAfterRelaunch() {
  await advanceTime(AUTOSAVE_DELAY_MS);
  await relaunchApp();
  return listControlNames(/./, 'checkbox');
}

test('a half-typed row is autosaved', async () => {
  await launchWithPlan();

  await press('Add to plan');
  await typeText('Plan item 1', 'Send quo');

  expect(await listRowsAfterRelaunch()).toEqual(['Send quo']);
});

test('Return adds a focused row below', async () => {
  await launchWithPlan('First', 'Last');

  await pressReturn('Plan item 1');

  expect(getInput('Plan item 2').props).toMatchObject({ value: '', autoFocus: true });
});

test.each([
  ['LF', 'One\nTwo\nThree'],
  ['CRLF and blank', 'One\r\n\r\nTwo\r\nThree\r\n'],
])('pasting %s lines adds one row per line', async (_name, text) => {
  await launchWithPlan('Replaced', 'Last');

  await typeText('Plan item 1', text);

  expect(await listRowsAfterRelaunch()).toEqual(['One', 'Two', 'Three', 'Last']);
});

test('a row that is left empty is removed', async () => {
  await launchWithPlan('First', 'Last');

  await typeText('Plan item 1', '');
  await blurInput('Plan item 1');

  expect(listControlNames(/./, 'checkbox')).toEqual(['Last']);
});

test.each([
  ['Move up', ['B', 'A', 'C']],
  ['Move down', ['A', 'C', 'B']],
  ['Delete', ['A', 'C']],
])('%s in the row menu is saved', async (command, expectedRows) => {
  await launchWithPlan('A', 'B', 'C');
  await typeText('Plan item 2', 'B');

  await press('Plan item 2 options');
  await press(command);

  expect(await listRowsAfterRelaunch()).toEqual(expectedRows);
});

test('Undo returns a deleted row to its index', async () => {
  await launchWithPlan('A', 'B', 'C');
  await typeText('Plan item 2', 'B');
  await press('Plan item 2 options');
  await press('Delete');
  await advanceTime(AUTOSAVE_DELAY_MS);

  await press('Undo');

  expect(await listRowsAfterRelaunch()).toEqual(['A', 'B', 'C']);
});

test('ticking a row saves it at once', async () => {
  await launchWithPlan('A');

  await press('A', 'checkbox');

  expect(await readStoredColumn('planItems', 'done')).toEqual([true]);
});

test('ticking a row gives a haptic', async () => {
  await launchWithPlan('A');

  await press('A', 'checkbox');

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a row that is too long keeps its stored text while the other rows save', async () => {
  await launchWithPlan('A', 'B');

  await typeText('Plan item 1', 'x'.repeat(201));
  await typeText('Plan item 2', 'Edited');

  expect(screen.getByText('1 character over the limit of 200')).toBeOnTheScreen();
  expect(await listRowsAfterRelaunch()).toEqual(['A', 'Edited']);
});

test('an agenda row past the limit is flagged while the first 50 save', async () => {
  const lines = Array.from({ length: 51 }, (_, index) => `Topic ${index}`);
  await launchApp({ meetings: [buildMeeting({ agenda: ['Replaced'] })] });
  await press('Roadmap review');

  await typeText('Agenda item 1', lines.join('\n'));
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(screen.getByText('This list is full at 50 rows.')).toBeOnTheScreen();
  expect(await readStoredColumn('meetings', 'agenda')).toEqual([lines.slice(0, 50)]);
});

test('pasting past the limit does not push stored rows out of the list', async () => {
  await launchApp({ meetings: [buildMeeting({ agenda: ['Replaced', 'Stored'] })] });
  await press('Roadmap review');

  await typeText('Agenda item 1', 'Topic\n'.repeat(50));
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect((await readStoredColumn('meetings', 'agenda'))[0].at(-1)).toBe('Stored');
});
