import { Buffer } from 'node:buffer';
import { subtle } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import fc from 'fast-check';

import { createBackup } from '@/backup/createBackup';
import { stageRestore } from '@/backup/stageRestore';
import { openDiary } from '@/storage/generations';
import { changeWeekStart } from '@/storage/weekStart';

import { insertDiaryRecords } from '../../dev/sampleData/diaryRecords';
import { insertFullDiary } from '../fixtures/fullDiary';
import { buildAttachment, buildMeeting, buildNote } from '../fixtures/records';
import { unicodeTextArbitrary } from '../support/arbitraries';
import { PASSWORD, restoreBackup } from '../support/backups';
import { readDiaryState } from '../support/diaryState';
import { writeAttachmentFile } from '../support/images';
import { createStorageServices } from '../support/storage';

let services: ReturnType<typeof createStorageServices>;

beforeEach(async () => {
  services = createStorageServices();
  await insertFullDiary(services);
});

async function createBackupText(password = PASSWORD, options = {}) {
  const { uri } = await createBackup(services, await openDiary(services), password, options);
  return services.fileSystem.readText(uri);
}

async function restoreOnNewPhone(backupText: string, options = {}) {
  const newServices = createStorageServices();
  await restoreBackup(newServices, backupText, options);
  return readDiaryState(newServices);
}

function listBackupFiles() {
  return fs
    .readdirSync(fileURLToPath(services.fileSystem.cacheDirectoryUri), { recursive: true })
    .filter((name) => name.includes('.json'));
}

test('a backup restores every field and image byte under another app directory', async () => {
  await changeWeekStart((await openDiary(services)).store, 'sun');

  expect(await restoreOnNewPhone(await createBackupText())).toEqual(await readDiaryState(services));
});

test('WebCrypto alone decrypts a backup', async () => {
  const { kdf, iv, ciphertext } = JSON.parse(await createBackupText());

  const passwordKey = await subtle.importKey('raw', Buffer.from(PASSWORD), 'PBKDF2', false, [
    'deriveKey',
  ]);
  const algorithm = {
    name: 'PBKDF2',
    hash: 'SHA-256',
    salt: Buffer.from(kdf.salt, 'base64'),
    iterations: 200_000,
  };
  const key = await subtle.deriveKey(
    algorithm,
    passwordKey,
    { name: 'AES-GCM', length: 256 },
    false,
    ['decrypt'],
  );
  const plaintext = await subtle.decrypt(
    { name: 'AES-GCM', iv: Buffer.from(iv, 'base64') },
    key,
    Buffer.from(ciphertext, 'base64'),
  );

  expect(JSON.parse(Buffer.from(plaintext).toString().split('\n')[0])).toEqual({
    schemaVersion: 1,
    rowCounts: {
      settings: 1,
      recurrenceRules: 2,
      schedules: 3,
      meetings: 3,
      actionItems: 2,
      planItems: 2,
      periodMemos: 2,
      notes: 2,
      attachments: 4,
      files: 3,
    },
  });
});

test('two backups share neither salt nor IV', async () => {
  const [first, second] = [
    JSON.parse(await createBackupText()),
    JSON.parse(await createBackupText()),
  ];

  expect(first.kdf.salt).not.toBe(second.kdf.salt);
  expect(first.iv).not.toBe(second.iv);
});

test('a password matches in composed and decomposed form', async () => {
  const backupText = await createBackupText('café 회의록 2025'.normalize('NFD'));

  expect(await restoreOnNewPhone(backupText, { password: 'café 회의록 2025' })).toEqual(
    await readDiaryState(services),
  );
});

test('an attachment with a rejected file name restores without a file', async () => {
  await insertDiaryRecords((await openDiary(services)).store, {
    attachments: [buildAttachment({ fileName: '../committed' })],
  });

  const { files } = await restoreOnNewPhone(await createBackupText());

  expect(files.filter((file) => file === null)).toHaveLength(2);
});

test('any Unicode text survives the round trip at any chunk size', async () => {
  await fc.assert(
    fc.asyncProperty(
      unicodeTextArbitrary,
      fc.integer({ min: 1, max: 2_000 }),
      async (text, chunkBytes) => {
        await insertDiaryRecords((await openDiary(services)).store, {
          notes: [buildNote({ body: text })],
          meetings: [buildMeeting({ decisions: [text] })],
        });

        expect(await restoreOnNewPhone(await createBackupText(), { chunkBytes })).toEqual(
          await readDiaryState(services),
        );
      },
    ),
    { numRuns: 25 },
  );
});

test('300 photos of 600 KB back up and restore in pieces of about one photo', async () => {
  const attachments = Array.from({ length: 300 }, () => buildAttachment());
  await insertDiaryRecords((await openDiary(services)).store, { attachments });
  for (const [index, attachment] of attachments.entries())
    await writeAttachmentFile(services, attachment, Buffer.alloc(600_000, index));
  const { convertToText } = services.crypto;
  let maxPieceBytes = 0;
  services.crypto = {
    ...services.crypto,
    convertToText: (bytes, encoding) => {
      maxPieceBytes = Math.max(maxPieceBytes, bytes.length);
      return convertToText(bytes, encoding);
    },
  };

  const { uri } = await createBackup(services, await openDiary(services), PASSWORD);
  const { rowCounts } = await stageRestore(services, uri, { password: PASSWORD });

  expect(rowCounts.files).toBe(303);
  expect(maxPieceBytes).toBeLessThan(1_000_000);
});

test('a failed read leaves no partial file', async () => {
  jest.spyOn(services.fileSystem, 'readBase64').mockRejectedValue(new Error('I/O error'));

  await expect(createBackupText()).rejects.toThrow('I/O error');

  expect(listBackupFiles()).toHaveLength(0);
});

test('a cancellation leaves no partial file', async () => {
  await expect(createBackupText(PASSWORD, { signal: AbortSignal.abort() })).rejects.toMatchObject({
    failure: 'cancelled',
  });

  expect(listBackupFiles()).toHaveLength(0);
});
