import { Buffer } from 'node:buffer';

import fc from 'fast-check';

import { BackupError } from '@/backup/BackupError';
import { MAX_LINE_LENGTH } from '@/backup/format';
import { getDiaryRootUri } from '@/storage/generations';

import { insertFullDiary } from '../fixtures/fullDiary';
import { byteArbitrary } from '../support/arbitraries';
import {
  encryptPlaintext,
  FIXTURE_BACKUP,
  FIXTURE_PLAINTEXT,
  restoreBackup,
} from '../support/backups';
import { readDiaryState } from '../support/diaryState';
import { createStorageServices } from '../support/storage';

const ENVELOPE = JSON.parse(FIXTURE_BACKUP);
const [HEADER, ...LINES] = FIXTURE_PLAINTEXT.trim()
  .split('\n')
  .map((line) => JSON.parse(line));

function listRows(tableName: string) {
  return LINES.filter((line) => line.table === tableName).map((line) => line.row);
}

function encryptLines(lines: unknown[], header = HEADER) {
  return encryptPlaintext([header, ...lines].map((line) => JSON.stringify(line)).join('\n'));
}

function encryptWithChangedRow(tableName: string, changes: object) {
  const [firstRow] = listRows(tableName);
  return encryptLines(
    LINES.map((line) =>
      line.row === firstRow ? { ...line, row: { ...firstRow, ...changes } } : line,
    ),
  );
}

async function restoreAndRead(content: string, options = {}) {
  const services = createStorageServices();
  await restoreBackup(services, content, options);
  return readDiaryState(services);
}

test('the file from an independent encoder restores every row and image', async () => {
  const { records, files } = await restoreAndRead(FIXTURE_BACKUP);

  expect(records).toMatchObject(
    Object.fromEntries(Object.keys(records).map((tableName) => [tableName, listRows(tableName)])),
  );
  expect(files).toEqual(listRows('files').map((row) => row.data));
});

test.each([
  ['a byte order mark', `\uFEFF${FIXTURE_BACKUP}`],
  ['indentation and CRLF', `${JSON.stringify(ENVELOPE, null, 4)}\n`.replaceAll('\n', '\r\n')],
  ['reversed keys', JSON.stringify(Object.fromEntries(Object.entries(ENVELOPE).reverse()))],
  [
    'JSON escapes',
    FIXTURE_BACKUP.replaceAll('/', '\\/').replaceAll('+', '\\u002B').replaceAll('=', '\\u003d'),
  ],
  ['JSON escapes in its plaintext', encryptPlaintext(FIXTURE_PLAINTEXT.replaceAll('/', '\\/'))],
  ['CRLF in its plaintext', encryptPlaintext(FIXTURE_PLAINTEXT.replaceAll('\n', '\r\n'))],
])('a file with %s restores like the original', async (_name, content) => {
  expect(await restoreAndRead(content, { chunkBytes: 37 })).toEqual(
    await restoreAndRead(FIXTURE_BACKUP),
  );
});

test.each([
  ['an empty file', 'notBackup', () => ''],
  ['plain text', 'notBackup', () => 'Dear diary'],
  ['other JSON', 'notBackup', () => '{"name":"package","version":2}'],
  ['another format', 'notBackup', () => JSON.stringify({ ...ENVELOPE, format: 'other' })],
  ['a greater version', 'newerVersion', () => '{"format":"work-diary-backup","version":2}'],
  ['a greater schemaVersion', 'newerVersion', () => encryptLines(['future'], { schemaVersion: 2 })],
  ['another iteration count', 'damaged', () => FIXTURE_BACKUP.replace('200000', '2000000000')],
  [
    'an oversized envelope',
    'damaged',
    () => FIXTURE_BACKUP.replace('"iv"', `${' '.repeat(9_000)}"iv"`),
  ],
  [
    'an oversized line',
    'damaged',
    () => encryptPlaintext(FIXTURE_PLAINTEXT + ' '.repeat(MAX_LINE_LENGTH + 1)),
  ],
  ['an empty plaintext', 'damaged', () => encryptPlaintext('')],
  ['a missing row', 'damaged', () => encryptLines(LINES.slice(0, -1))],
  ['tables out of order', 'damaged', () => encryptLines([...LINES].reverse())],
  ['an invalid field', 'damaged', () => encryptWithChangedRow('schedules', { date: '2025-02-30' })],
  [
    'a duplicate id',
    'damaged',
    () => encryptWithChangedRow('schedules', { id: listRows('schedules')[1].id }),
  ],
  [
    'a duplicate file name',
    'damaged',
    () => encryptWithChangedRow('attachments', { fileName: listRows('files')[1].fileName }),
  ],
  [
    'an unknown meeting',
    'damaged',
    () => encryptWithChangedRow('actionItems', { meetingId: 'unknown' }),
  ],
  [
    'an unknown previous meeting',
    'damaged',
    () => encryptWithChangedRow('meetings', { previousMeetingId: 'unknown' }),
  ],
  [
    'an unknown attachment owner',
    'damaged',
    () => encryptWithChangedRow('attachments', { ownerType: 'note' }),
  ],
  [
    'a file outside the attachments',
    'damaged',
    () => encryptWithChangedRow('files', { fileName: '../committed' }),
  ],
])('%s is rejected as %s', async (_name, failure, buildContent) => {
  await expect(restoreAndRead(buildContent())).rejects.toMatchObject({ failure });
});

test('a failed restore leaves no staging directory', async () => {
  const services = createStorageServices();
  await insertFullDiary(services);

  await expect(
    restoreBackup(services, FIXTURE_BACKUP, { password: 'incorrect' }),
  ).rejects.toThrow();

  expect(await services.fileSystem.listDirectory(getDiaryRootUri(services.fileSystem))).toEqual([
    'diary-1',
  ]);
});

test('a truncated or mutated file restores the original rows, or fails with the data untouched', async () => {
  const originalBytes = Buffer.from(FIXTURE_BACKUP);
  const offsetArbitrary = fc.oneof(fc.nat(200), fc.nat(originalBytes.length - 1));
  const fileArbitrary = fc.oneof(
    offsetArbitrary.map((length) => originalBytes.subarray(0, length)),
    fc
      .tuple(offsetArbitrary, byteArbitrary)
      .map(([offset, byte]) => Buffer.from(originalBytes).fill(byte, offset, offset + 1)),
  );
  const backupState = await restoreAndRead(FIXTURE_BACKUP);

  await fc.assert(
    fc.asyncProperty(fileArbitrary, async (content) => {
      const services = createStorageServices();
      await insertFullDiary(services);
      const previousState = await readDiaryState(services);

      const error = await restoreBackup(services, content).catch((cause) => cause);

      expect(await readDiaryState(services)).toEqual(
        error instanceof BackupError ? previousState : backupState,
      );
    }),
    { numRuns: 150 },
  );
});
