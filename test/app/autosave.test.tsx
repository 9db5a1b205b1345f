import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { SAVE_FAILED_MESSAGE } from '@/lib/messages';

import { failWrites } from '../fakes/interceptedSqlEngine';
import { buildMeeting, buildNote, buildPeriodMemo, TODAY } from '../fixtures/records';
import {
  advanceTime,
  delayCommits,
  launchApp,
  readStoredColumn,
  readStoredRows,
  services,
  setAppStatus,
} from '../support/app';
import {
  AUTOSAVE_DELAY_MS,
  blurInput,
  getControl,
  getInput,
  openTab,
  press,
  swipePage,
  typeText,
} from '../support/interactions';

async function openNote(body = '') {
  await launchApp({ notes: [buildNote({ title: 'Ideas', body, date: TODAY })] });
  await press('Ideas');
}

describe.each([
  ['the next-day arrow', () => press('Next day')],
  ['a swipe', () => swipePage('day', 'next')],
  ['another tab', () => openTab('Notes')],
  ['backgrounding', () => setAppStatus('background')],
  ['a blur', () => blurInput('Day note')],
])('%s, 100 ms after the last keystroke,', (_name, leaveField) => {
  test('saves the text to the day that it was typed in', async () => {
    await launchApp();
    await typeText('Day note', 'Last words');
    await advanceTime(100);

    await leaveField();

    expect(await readStoredRows('periodMemos')).toMatchObject([
      { periodKey: TODAY, text: 'Last words' },
    ]);
  });

  test('saves the text while an earlier save is running', async () => {
    await launchApp();
    const releaseCommits = delayCommits();
    await typeText('Day note', 'Last');
    await advanceTime(AUTOSAVE_DELAY_MS);
    await typeText('Day note', 'Last words');
    await advanceTime(100);

    await leaveField();
    await releaseCommits();

    expect(await readStoredRows('periodMemos')).toMatchObject([
      { periodKey: TODAY, text: 'Last words' },
    ]);
  });
});

test('going back during composition and a running save stores one complete note', async () => {
  await launchApp();
  await openTab('Notes');
  await press('Add note');
  const releaseCommits = delayCommits();
  await typeText('Note', '주간 회의ㄹ');
  await advanceTime(AUTOSAVE_DELAY_MS);
  await typeText('Note', '주간 회의록');

  await press('Back');
  await releaseCommits();

  expect(await readStoredColumn('notes', 'body')).toEqual(['주간 회의록']);
  expect(getControl('주간 회의록')).toBeOnTheScreen();
});

test('the indicator changes from Saving to Saved after 800 ms', async () => {
  await openNote();

  await typeText('Note', 'Draft');
  await advanceTime(700);
  expect(screen.getByText('Saving…')).toBeOnTheScreen();
  await advanceTime(100);

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('continuous typing is saved within 3 s', async () => {
  await openNote();

  for (let length = 1; length <= 7; length += 1) {
    await typeText('Note', 'a'.repeat(length));
    await advanceTime(450);
  }

  expect(await readStoredColumn('notes', 'body')).toEqual(['aaaaaaa']);
});

test('a finished save does not replace text that was typed meanwhile', async () => {
  await openNote();
  const releaseCommits = delayCommits();
  await typeText('Note', 'First');
  await advanceTime(AUTOSAVE_DELAY_MS);
  await typeText('Note', 'First and second');

  await releaseCommits();

  expect(getInput('Note')).toHaveDisplayValue('First and second');
});

test('returning to a day shows the text that was just typed there', async () => {
  await launchApp({ periodMemos: [buildPeriodMemo({ text: 'Old' })] });
  await typeText('Day note', 'New');

  await press('Next day');
  await press('Previous day');

  expect(getInput('Day note')).toHaveDisplayValue('New');
});

test('Undo restores text that one edit removed, even after it was autosaved', async () => {
  const body = 'Long minutes. '.repeat(10);
  await openNote(body);
  await typeText('Note', 'x');
  await advanceTime(AUTOSAVE_DELAY_MS);

  await press('Undo');
  await advanceTime(AUTOSAVE_DELAY_MS);

  expect(await readStoredColumn('notes', 'body')).toEqual([body]);
});

test('Undo keeps the words that were typed after the removal', async () => {
  const body = 'Long minutes. '.repeat(10);
  await openNote(body);
  await typeText('Note', '');
  await typeText('Note', 'Call Omar');

  await press('Undo');

  expect(getInput('Note')).toHaveDisplayValue(`${body}Call Omar`);
});

describe('text over its limit', () => {
  const longTitle = 'x'.repeat(103);

  test('stays in the field with the excess count', async () => {
    await openNote();

    await typeText('Title', longTitle);
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(getInput('Title')).toHaveDisplayValue(longTitle);
    expect(screen.getByText('3 characters over the limit of 100')).toBeOnTheScreen();
  });

  test('does not stop other fields from saving', async () => {
    await openNote();

    await typeText('Title', longTitle);
    await typeText('Note', 'Body');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(await readStoredRows('notes')).toMatchObject([{ title: 'Ideas', body: 'Body' }]);
  });

  test('is still there after its section is collapsed and expanded', async () => {
    await launchApp({ meetings: [buildMeeting({ agenda: ['Status'] })] });
    await press('Roadmap review');
    await typeText('Agenda item 1', 'x'.repeat(301));

    await press('Agenda');
    await press('Agenda');

    expect(getInput('Agenda item 1')).toHaveDisplayValue('x'.repeat(301));
  });

  test('makes Back ask before leaving', async () => {
    await openNote();
    await typeText('Title', longTitle);

    await press('Back');

    expect(screen.getByText("Some changes aren't saved")).toBeOnTheScreen();
  });
});

describe('after a failed autosave', () => {
  beforeEach(async () => {
    await openNote('Stored');
    services.interceptSql.mockImplementation(failWrites);
    await typeText('Note', 'Typed');
    await advanceTime(AUTOSAVE_DELAY_MS);
  });

  test('the screen reader announces the message', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(SAVE_FAILED_MESSAGE);
  });

  test('Retry saves the text and removes the message', async () => {
    services.interceptSql.mockReset();

    await press('Retry');

    expect(await readStoredColumn('notes', 'body')).toEqual(['Typed']);
    expect(screen.queryByText(SAVE_FAILED_MESSAGE)).toBeNull();
  });

  test('Keep editing stays on the screen with the text', async () => {
    await press('Back');
    await press('Keep editing');

    expect(getInput('Note')).toHaveDisplayValue('Typed');
  });

  test('Discard changes leaves with the stored text', async () => {
    await press('Back');
    await press('Discard changes');

    await press('Ideas');
    expect(getInput('Note')).toHaveDisplayValue('Stored');
  });
});

test('a day with unsaved text does not turn until the user decides', async () => {
  await launchApp();
  services.interceptSql.mockImplementation(failWrites);
  await typeText('Day note', 'Typed');

  await press('Next day');
  await press('Keep editing');

  expect(screen.getByText('10 March 2027 · Today')).toBeOnTheScreen();
  expect(getInput('Day note')).toHaveDisplayValue('Typed');
});
