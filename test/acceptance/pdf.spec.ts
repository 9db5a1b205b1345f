import { expect, type Page, test } from '@playwright/test';

import { buildMeetingHtml } from '@/pdf/meetingHtml';
import { A4_LAYOUT } from '@/pdf/printPdf';
import { addPageRule } from '@/services/pdf';
import { listFilledSections } from '@/utils/minutes';

import { getInput, insertPreviewRecords, openPreview, press, selectTab } from '../e2e/preview';
import { printHtml, printSharedPdf } from '../e2e/printedPdf';
import { buildActionItem, buildMeeting, buildSchedule } from '../fixtures/records';

const A4_SIZE = [595, 842];
const NUMBERED_LINES = Array.from(
  { length: 400 },
  (_, index) => `Line ${index + 1}: the office confirmed the figure.`,
);

async function printMeetingNotes(page: Page, notes: string) {
  await openPreview(page);
  await press(page, 'Q2 roadmap review');
  await getInput(page, 'Meeting notes').fill(notes);
  await press(page, 'Share', 'Export PDF');
  return printSharedPdf(page);
}

function listBoxesInMargins(pages: Awaited<ReturnType<typeof printSharedPdf>>) {
  return pages
    .flatMap(({ boxes }) => boxes)
    .filter(({ left, right, top, bottom }) => left < 47 || right > 549 || bottom < 47 || top > 796);
}

test('15,000 characters of notes flow over several A4 pages with every line once and whole', async ({
  page,
}) => {
  const pages = await printMeetingNotes(page, NUMBERED_LINES.join('\n'));

  expect(pages.length).toBeGreaterThan(1);
  expect(pages.map(({ size }) => size)).toEqual(pages.map(() => A4_SIZE));
  expect(pages.flatMap(({ lines }) => lines).filter((line) => line.startsWith('Line'))).toEqual(
    NUMBERED_LINES,
  );
  expect(listBoxesInMargins(pages)).toEqual([]);
});

test('a 300-character word wraps inside the margins', async ({ page }) => {
  const word = 'abcdefghij'.repeat(30);

  const pages = await printMeetingNotes(page, word);

  expect(pages[0].lines.join('')).toContain(word);
  expect(listBoxesInMargins(pages)).toEqual([]);
});

test('text in several scripts and with markup characters is exact', async ({ page }) => {
  const text = '회의록 予算 Привет R&D <draft>';

  const pages = await printMeetingNotes(page, text);

  expect(pages[0].lines).toContain(text);
});

test('no agenda length leaves a heading at the end of a page', async ({ page }) => {
  const lastLines = [];

  for (let itemCount = 14; itemCount <= 26; itemCount += 1) {
    const meeting = buildMeeting({
      agenda: NUMBERED_LINES.slice(0, itemCount),
      notes: 'Remark. '.repeat(40),
      decisions: ['Ship it'],
    });
    const minutes = { meeting, actionItems: [buildActionItem()], attachments: [] };
    const html = buildMeetingHtml(minutes, listFilledSections(minutes), []);
    const [firstPage] = await printHtml(page, addPageRule(html, A4_LAYOUT));
    lastLines.push(firstPage.lines.at(-1));
  }

  expect(lastLines.filter((line) => /^(NOTES|DECISIONS|ACTION ITEMS|Owner)/.test(line))).toEqual(
    [],
  );
});

test('a month with 200 entries lists each once, with the outcomes of its meetings', async ({
  page,
}) => {
  const entries = Array.from({ length: 200 }, (_, index) => ({
    id: `${index}`,
    title: `Entry ${index}.`,
    date: `2027-03-${String((index % 31) + 1).padStart(2, '0')}`,
  }));
  const meetings = entries
    .slice(140)
    .map((entry) =>
      buildMeeting({ ...entry, start: '10:00', decisions: [`Outcome ${entry.id}.`] }),
    );
  const actionItems = meetings.map(({ id }) =>
    buildActionItem({ meetingId: id, text: `Task ${id}.`, owner: 'Mina' }),
  );
  await openPreview(page, 'diary=empty');
  await insertPreviewRecords(page, {
    schedules: entries.slice(0, 140).map(buildSchedule),
    meetings,
    actionItems,
  });
  await selectTab(page, 'Month');
  await press(page, 'Export PDF');

  const pages = await printSharedPdf(page);

  const [, entriesText] = pages
    .flatMap(({ lines }) => lines)
    .join('\n')
    .split('ENTRIES BY DAY');
  const expectedTexts = [
    ...entries.map(({ title }) => title),
    ...meetings.flatMap(({ decisions }) => decisions),
    ...actionItems.map(({ text }) => text),
  ];
  expect(entriesText.match(/(Entry|Outcome|Task) \d+\./g).sort()).toEqual(expectedTexts.sort());
  expect(pages.map(({ size }) => size)).toEqual(pages.map(() => A4_SIZE));
  expect(
    pages.map(({ lines }) => lines.at(-1)).filter((line) => /day \d+ March$/.test(line)),
  ).toEqual([]);
});
