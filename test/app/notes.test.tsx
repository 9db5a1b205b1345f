import { screen } from '@testing-library/react-native';

import { buildNote, TODAY } from '../fixtures/records';
import { advanceTime, launchApp, readStoredColumn, readStoredRows } from '../support/app';
import {
  AUTOSAVE_DELAY_MS,
  getControl,
  listControlNames,
  openTab,
  pickValue,
  press,
  typeText,
} from '../support/interactions';

async function openNotesTab(...noteFields: object[]) {
  await launchApp({ notes: noteFields.map(buildNote) });
  await openTab('Notes');
}

function listNoteTitles() {
  return listControlNames(/, edited /).map((name) => name.split(',')[0]);
}

test('notes are listed by last edit', async () => {
  await openNotesTab(
    { title: 'Newer', updatedAt: '2027-03-09T12:00:00.000Z' },
    { title: 'Older', updatedAt: '2027-03-02T12:00:00.000Z' },
  );

  expect(listNoteTitles()).toEqual(['Newer', 'Older']);
});

test.each([
  ['회의', 'Korean'],
  ['会議 予算', 'Japanese'],
  ['%', 'Percent'],
  ['perc 100', 'Percent'],
])('"%s" finds the %s note', async (query, expectedTitle) => {
  await openNotesTab(
    { title: 'Korean', body: '다음주 예산회의' },
    { title: 'Japanese', body: '来週の予算会議' },
    { title: 'Percent', body: '100%' },
  );

  await typeText('Search notes', query);

  expect(listNoteTitles()).toEqual([expectedTitle]);
});

test('a new note whose text was erased is discarded on leave', async () => {
  await openNotesTab();
  await press('Add note');
  await typeText('Note', 'Draft');
  await advanceTime(AUTOSAVE_DELAY_MS);
  await typeText('Note', '');

  await press('Back');

  expect(screen.getByText('No notes yet')).toBeOnTheScreen();
});

test('a note that is given a date appears on that day', async () => {
  await openNotesTab({ title: 'Ideas' });
  await press('Ideas');

  await pickValue('Add date', TODAY);
  await press('Back');
  await openTab('Today');

  expect(getControl('Ideas')).toBeOnTheScreen();
});

test('the date of a note can be removed', async () => {
  await openNotesTab({ title: 'Ideas', date: TODAY });
  await press('Ideas');

  await press('Note date');
  await press('Remove date');

  expect(await readStoredColumn('notes', 'date')).toEqual([null]);
});

test.each([
  ['Delete note', 0],
  ['Cancel', 1],
])('%s in the confirmation leaves %i notes', async (answer, expectedCount) => {
  await openNotesTab({ title: 'Ideas' });
  await press('Ideas');

  await press('Delete note');
  await press(answer);

  expect(await readStoredRows('notes')).toHaveLength(expectedCount);
});
