import * as z from 'zod';

import { resolveAttachmentUri } from '@/attachments/attachmentFiles';
import { settingsSchema } from '@/lib/schemas/settings';
import type { Services } from '@/services/services';
import type { SqlExecutor } from '@/services/store';
import { ATTACHMENTS, listAttachmentFileNames } from '@/storage/attachments';
import { countBrokenReferences, hasDuplicates } from '@/storage/bulkRecords';
import type { RowCounts } from '@/storage/diaryStatistics';
import type { Diary } from '@/storage/generations';
import { insertRecords, InvalidRecordError, type StoredRecord } from '@/storage/records';
import { updateSettings } from '@/storage/settings';
import { RECORD_TABLES } from '@/storage/tables';
import { isBlank } from '@/utils/text';

import { BackupError, decodeOrFail } from './BackupError';
import { decodeBase64 } from './decodeBase64';
import { SCHEMA_VERSION, TABLE_ORDER } from './format';

const FILE_LINE_PREFIX = /^\{"table":"files","row":\{"fileName":"([\w.-]+)","data":"/;

const versionSchema = z.object({ schemaVersion: z.int().positive() });
const headerSchema = z.object({ rowCounts: z.record(z.string(), z.int().nonnegative()) });
const lineSchema = z.object({
  table: z.enum(TABLE_ORDER),
  row: z.custom<Row>((row) => row instanceof Object),
});
const settingsRowSchema = settingsSchema.pick({ weekStart: true });
const fileRowSchema = z.object({ fileName: z.string(), data: z.string() });

type Row = Record<string, unknown>;
type ImportServices = Pick<Services, 'crypto' | 'fileSystem'>;

function parseLine<Output>(schema: z.ZodType<Output>, line: string): Output {
  return decodeOrFail(`line of length ${line.length}`, () => schema.parse(JSON.parse(line)));
}

/** Slices the data out of a photo's line when it has no escapes, which spares parsing a megabyte. */
function parseRowLine(line: string): z.output<typeof lineSchema> {
  const [prefix, fileName] = FILE_LINE_PREFIX.exec(line) ?? [];
  const data = prefix && line.endsWith('"}}') ? line.slice(prefix.length, -3) : null;
  if (data === null || data.includes('\\') || data.includes('"'))
    return parseLine(lineSchema, line);
  return { table: 'files', row: { fileName, data } };
}

/** Validates the plaintext lines of a backup and writes them to a staging diary. */
export class RowImporter {
  private readonly services: ImportServices;
  private readonly diary: Diary;
  private readonly executor: SqlExecutor;

  private schemaVersion: number | null = null;
  private expectedCounts: RowCounts = {};
  private readonly rowCounts: RowCounts = {};
  private tableName = 'settings';
  private pendingRows: Row[] = [];
  private unwrittenFileNames: Set<string> | null = null;

  constructor(services: ImportServices, diary: Diary, executor: SqlExecutor) {
    this.services = services;
    this.diary = diary;
    this.executor = executor;
  }

  async importLines(lines: string[]): Promise<void> {
    for (const line of lines.filter((text) => !isBlank(text))) {
      if (this.schemaVersion === null) this.importHeader(line.trim());
      // The rows of a newer version are skipped. It is reported once the tag has verified.
      else if (this.schemaVersion <= SCHEMA_VERSION) await this.importRow(parseRowLine(line));
    }
    await this.flushRecords();
  }

  /** Call after the last line. Returns the row counts of a backup that is complete and consistent. */
  async finishImport(): Promise<RowCounts> {
    if ((this.schemaVersion ?? 0) > SCHEMA_VERSION) {
      throw new BackupError(
        'newerVersion',
        `schemaVersion must be at most ${SCHEMA_VERSION}, received ${this.schemaVersion}`,
      );
    }
    const hasExpectedCounts = TABLE_ORDER.every(
      (name) => (this.rowCounts[name] ?? 0) === (this.expectedCounts[name] ?? 0),
    );
    if (!hasExpectedCounts || this.rowCounts.settings !== 1) {
      throw new BackupError(
        'damaged',
        `rowCounts does not match the rows, which are ${JSON.stringify(this.rowCounts)}`,
      );
    }
    const brokenCount = await countBrokenReferences(this.executor);
    if (brokenCount > 0)
      throw new BackupError('damaged', `${brokenCount} references name no record`);
    return this.rowCounts;
  }

  private importHeader(line: string): void {
    this.schemaVersion = parseLine(versionSchema, line).schemaVersion;
    if (this.schemaVersion <= SCHEMA_VERSION)
      this.expectedCounts = parseLine(headerSchema, line).rowCounts;
  }

  private async importRow({ table, row }: { table: string; row: Row }): Promise<void> {
    if (table !== this.tableName) {
      if (TABLE_ORDER.indexOf(table) < TABLE_ORDER.indexOf(this.tableName))
        throw new BackupError('damaged', `table ${table} must precede ${this.tableName}`);
      await this.flushRecords();
      this.tableName = table;
    }
    this.rowCounts[table] = (this.rowCounts[table] ?? 0) + 1;

    if (table === 'settings')
      await updateSettings(
        this.executor,
        decodeOrFail('settings row', () => settingsRowSchema.parse(row)),
      );
    else if (table === 'files')
      await this.importFile(decodeOrFail('files row', () => fileRowSchema.parse(row)));
    else this.pendingRows.push(row);
  }

  private async flushRecords(): Promise<void> {
    const rows = this.pendingRows;
    const table = RECORD_TABLES.find(({ name }) => name === this.tableName);
    if (!table || rows.length === 0) return;
    this.pendingRows = [];

    // A constraint error from SQLite could not be told apart from a storage failure.
    for (const column of table === ATTACHMENTS ? ['id', 'fileName'] : ['id']) {
      if (
        await hasDuplicates(
          this.executor,
          table.name,
          column,
          rows.map((row) => row[column]),
        )
      ) {
        throw new BackupError('damaged', `${table.name}.${column} is not unique`);
      }
    }
    try {
      await insertRecords(this.executor, table, rows as StoredRecord[]);
    } catch (error) {
      throw error instanceof InvalidRecordError ? new BackupError('damaged', error.message) : error;
    }
  }

  private async importFile({ fileName, data }: { fileName: string; data: string }): Promise<void> {
    this.unwrittenFileNames ??= new Set(await listAttachmentFileNames(this.executor));
    const uri = resolveAttachmentUri(this.diary, fileName);
    if (uri === null || !this.unwrittenFileNames.delete(fileName)) {
      throw new BackupError(
        'damaged',
        `files row ${this.rowCounts.files} names no attachment that lacks a file`,
      );
    }
    await this.services.fileSystem.writeFile(uri, decodeBase64(this.services.crypto, data));
  }
}
