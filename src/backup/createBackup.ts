import { type AttachmentFile, findAttachmentFile } from '@/attachments/attachmentFiles';
import { createExportUri, discardFile } from '@/attachments/temporaryFiles';
import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/services/store';
import { listAttachmentFileNames } from '@/storage/attachments';
import { visitRecordBatches } from '@/storage/bulkRecords';
import { countRecords, getStorageUsage } from '@/storage/diaryStatistics';
import type { Diary } from '@/storage/generations';
import { getSettings } from '@/storage/settings';
import { RECORD_TABLES } from '@/storage/tables';
import { convertToWallClock, getTimestamp } from '@/utils/clock';

import { requireFreeSpace } from './BackupError';
import { SCHEMA_VERSION } from './format';
import { type Checkpoint, createCheckpoint, type ProgressOptions } from './progress';
import { type AppendPlaintext, writeEnvelope } from './writeEnvelope';

const ROWS_PER_BATCH = 200;
const BASE64_EXPANSION = 4 / 3;

type BackupServices = Pick<Services, 'crypto' | 'fileSystem'>;
export type CreatedBackup = { uri: string; fileName: string; createdAt: string };

function formatRowLine(table: string, row: object): string {
  return `${JSON.stringify({ table, row })}\n`;
}

async function listExistingFiles(
  { fileSystem }: BackupServices,
  diary: Diary,
  executor: SqlExecutor,
  checkpoint: Checkpoint,
): Promise<AttachmentFile[]> {
  const files: AttachmentFile[] = [];
  for (const fileName of await listAttachmentFileNames(executor)) {
    const file = await findAttachmentFile(fileSystem, diary, fileName);
    if (file) files.push(file);
    await checkpoint(0);
  }
  return files;
}

async function writeRecordLines(
  executor: SqlExecutor,
  fileCount: number,
  append: AppendPlaintext,
): Promise<void> {
  const rowCounts = { settings: 1, ...(await countRecords(executor)), files: fileCount };
  const { lockEnabled, lockDelaySec, weekStart } = await getSettings(executor);
  await append(`${JSON.stringify({ schemaVersion: SCHEMA_VERSION, rowCounts })}\n`);
  await append(
    formatRowLine('settings', {
      lockEnabled,
      lockDelaySec,
      weekStart,
      schemaVersion: SCHEMA_VERSION,
    }),
  );

  for (const table of RECORD_TABLES) {
    await visitRecordBatches(executor, table, ROWS_PER_BATCH, (records) =>
      append(records.map((record) => formatRowLine(table.name, record)).join('')),
    );
  }
}

/** One transaction spans the files too, since a file is deleted only after a commit. */
function writeSnapshot(
  services: BackupServices,
  diary: Diary,
  checkpoint: Checkpoint,
  append: AppendPlaintext,
): Promise<void> {
  return diary.store.runTransaction(async (executor) => {
    const files = await listExistingFiles(services, diary, executor, checkpoint);
    await writeRecordLines(executor, files.length, append);
    for (const { fileName, uri } of files) {
      // A validated name and base64 need no escaping, which spares a scan of the whole photo.
      await append(
        `{"table":"files","row":{"fileName":"${fileName}","data":"${await services.fileSystem.readBase64(uri)}"}}\n`,
      );
    }
  });
}

/** Streams an encrypted backup to a temporary file. A failure or a cancellation leaves no file. */
export async function createBackup(
  services: BackupServices,
  diary: Diary,
  password: string,
  options: ProgressOptions = {},
): Promise<CreatedBackup> {
  const { crypto, fileSystem } = services;
  const checkpoint = createCheckpoint(options);
  const createdAt = getTimestamp();
  const { date, time } = convertToWallClock(createdAt);
  const fileName = `dayfolio-backup-${date}-${time.replace(':', '')}.json`;
  const uri = await createExportUri(fileSystem, fileName);

  const usage = await getStorageUsage(diary.store);
  const estimatedLength = usage.databaseByteCount + usage.imageByteCount * BASE64_EXPANSION;
  await requireFreeSpace(fileSystem, Math.ceil(estimatedLength * BASE64_EXPANSION));

  let writtenLength = 0;
  try {
    const writer = await fileSystem.openWriter(uri);
    await writeEnvelope(crypto, writer, { password, createdAt }, (append) =>
      writeSnapshot(services, diary, checkpoint, async (text) => {
        await append(text);
        writtenLength += text.length;
        await checkpoint(writtenLength / estimatedLength);
      }),
    ).finally(() => writer.close());
    return { uri, fileName, createdAt };
  } catch (error) {
    await discardFile(fileSystem, uri);
    throw error;
  }
}
