import { Buffer } from 'node:buffer';

import { splitParticipants } from '@/utils/actionItems';
import { buildMeetingFileName } from '@/utils/fileNames';
import { getDefaultNoteTitle } from '@/utils/notes';
import { findRemovedSpan } from '@/utils/textEdits';

test.each([
  ['Q1/Q2: plan?', '2027-03-10 Q1 Q2 plan.pdf'],
  ['///', '2027-03-10 Meeting.pdf'],
  ['Launch 🚀 100%...', '2027-03-10 Launch 🚀 100.pdf'],
])('the title "%s" gives the file name "%s"', (title, expectedName) => {
  expect(buildMeetingFileName('2027-03-10', title)).toBe(expectedName);
});

test('a title of 100 Korean characters gives a readable name under 255 bytes', () => {
  const fileName = buildMeetingFileName('2027-03-10', '록'.repeat(100));

  expect(fileName).toMatch(/^2027-03-10 록{20,}\.pdf$/);
  expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThan(255);
});

test.each([
  ['skips blank lines', '\n  \r\nFirst line\r\nSecond', 'First line'],
  ['does not split a surrogate pair', `${'a'.repeat(99)}🚀`, 'a'.repeat(99)],
])('the default note title %s', (_name, body, expectedTitle) => {
  expect(getDefaultNoteTitle(body)).toBe(expectedTitle);
});

test.each([
  ['abcdef', 'aef', 'bcd'],
  ['abcdef', 'uvwxyz', 'abcdef'],
  ['aaaaaa', 'aa', 'aaaa'],
  ['abcdef', 'abc inserted def', ''],
])('changing "%s" to "%s" removes "%s"', (previousText, nextText, expectedText) => {
  expect(findRemovedSpan(previousText, nextText).text).toBe(expectedText);
});

test('participants pasted from a mail header split into names', () => {
  expect(splitParticipants('Mina Park <mina@example.com>; Omar, Priya and Mina Park')).toEqual([
    'Mina Park',
    'Omar',
    'Priya',
  ]);
});
