import { screen } from '@testing-library/react-native';

import { buildActionItem, buildAttachment, buildMeeting } from '../fixtures/records';
import { advanceTime, launchApp, services } from '../support/app';
import { readSharedFile } from '../support/flows';
import { writeAttachmentFile } from '../support/images';
import { listControlNames, openTab, press, setSwitch, typeText } from '../support/interactions';

const RECORDS = {
  meetings: [
    buildMeeting({
      id: 'meeting-1',
      phase: 'inProgress',
      participants: 'Mina',
      notes: 'Private remark',
      decisions: ['Ship it'],
    }),
  ],
  actionItems: [buildActionItem({ owner: 'Mina', due: '2027-03-12' })],
};

async function openMeeting(otherRecords = {}) {
  await launchApp({ ...RECORDS, ...otherRecords });
  await press('Roadmap review');
}

async function openPdfSheet() {
  await press('Share');
  await press('Export PDF');
}

async function exportPdf() {
  await openPdfSheet();
  await press('Share PDF');
}

test('the sheet offers only the sections that have content', async () => {
  await openMeeting();

  await openPdfSheet();

  expect(listControlNames(/./, 'switch')).toEqual(['Notes', 'Decisions', 'Action items']);
});

test('a section that is switched off is left out', async () => {
  await openMeeting();
  await openPdfSheet();

  await setSwitch('Notes', false);
  await press('Share PDF');

  expect(await readSharedFile()).toContain('Ship it');
  expect(await readSharedFile()).not.toContain('Private remark');
});

test('the file name has the date and the title that was just typed', async () => {
  await openMeeting();
  await typeText('Title', 'Q1/Q2: 계획?');

  await exportPdf();

  expect(decodeURIComponent(services.sharing.shareFile.mock.lastCall[0])).toMatch(
    /\/2027-03-10 Q1 Q2 계획\.pdf$/,
  );
});

test.each([
  ['meeting', () => press(/^<script>/).then(exportPdf)],
  [
    'month',
    () =>
      openTab('Month')
        .then(() => press('Export PDF'))
        .then(() => press('Share PDF')),
  ],
])('all user text in a %s PDF is escaped', async (_name, sharePdf) => {
  const text = '<script>';
  await launchApp({
    meetings: [
      buildMeeting({
        id: 'meeting-1',
        title: text,
        participants: text,
        location: text,
        agenda: [text],
        notes: text,
        decisions: [text],
      }),
    ],
    actionItems: [buildActionItem({ text, owner: text })],
  });

  await sharePdf();

  expect(await readSharedFile()).toContain('&#60;script&#62;');
  expect(await readSharedFile()).not.toContain(text);
});

test('two photos with one file missing give one image and one placeholder', async () => {
  const attachments = [0, 1].map(() =>
    buildAttachment({ ownerType: 'meeting', ownerId: 'meeting-1' }),
  );
  await openMeeting({ attachments });
  await writeAttachmentFile(services, attachments[0]);

  await exportPdf();

  expect((await readSharedFile()).match(/<img|Image missing/g)).toEqual(['<img', 'Image missing']);
});

test('a renderer that never finishes shows progress, then a failure that Retry recovers from', async () => {
  await openMeeting();
  services.pdf.printToFile.mockReturnValueOnce(new Promise(() => {}));
  await exportPdf();
  expect(screen.getByText('Creating PDF')).toBeOnTheScreen();

  await advanceTime(90_000);
  await advanceTime(1_000);
  await press('Retry');

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('Retry after a failed export keeps a section switched off', async () => {
  await openMeeting();
  services.pdf.printToFile.mockRejectedValueOnce(new Error('renderer terminated'));
  await openPdfSheet();
  await setSwitch('Notes', false);
  await press('Share PDF');

  await press('Retry');

  expect(await readSharedFile()).not.toContain('Private remark');
});

test('minutes are shared as plain text with the chosen sections', async () => {
  await openMeeting();
  await press('Share');
  await press('Share as text');

  await setSwitch('Notes', false);
  await press('Share text');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Minutes: Roadmap review, 10 March 2027',
    [
      'Roadmap review',
      'Date: Wednesday 10 March 2027',
      'Participants: Mina',
      '',
      'DECISIONS',
      '1. Ship it',
      '',
      'ACTION ITEMS',
      '[ ] Book the legal review (Mina, due 12 March 2027)',
    ].join('\n'),
  );
});
