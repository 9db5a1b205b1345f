import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { deleteAttachmentFiles } from '@/attachments/attachmentFiles';
import { type Commit, useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import { useDiary, useDraftRegistry } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import type { Change } from '@/storage/changes';
import {
  hasRecord,
  insertRecords,
  type StoredRecord,
  type Table,
  updateRecord,
} from '@/storage/records';

import { useAutosaveCommit } from './useAutosaveCommit';

type RecordEditorOptions<Row extends StoredRecord> = {
  table: Table<Row>;
  /** For a new record, the blank that its first save inserts. */
  record: Row;
  isNew: boolean;
  /** Runs when the editor of a new record closes. */
  deleteIfEmpty: Change;
};

/** Commits the deletion, and returns the names of the image files to delete. */
type DeleteRows = (commit: Commit) => Promise<string[]>;

export type RecordEditor<Row> = {
  /** The prefix of the keys of this record's drafts. */
  draftKey: string;
  /** Inserts a new record that is not stored yet. */
  ensureStored: Change;
  /** Runs `task`, and keeps a new record from being discarded as empty until it has ended. */
  retainDuring: (task: () => Promise<void>) => Promise<void>;
  saveChange: (change: Change) => Promise<void>;
  saveFields: (changes: Partial<Row>) => Promise<void>;
  /** Closes the screen on success. */
  deleteRecord: (deleteRows: DeleteRows) => Promise<void>;
};

/** The life cycle of a meeting or note in its editor, whose query key is `[table.name, id]`. */
export function useRecordEditor<Row extends StoredRecord>({
  table,
  record,
  isNew,
  deleteIfEmpty,
}: RecordEditorOptions<Row>): RecordEditor<Row> {
  const navigation = useNavigation();
  const { fileSystem } = useServices();
  const diary = useDiary();
  const registry = useDraftRegistry();
  const commitAutosave = useAutosaveCommit([table.name, record.id]);
  const runWrite = useDiaryWrite();
  const lifeCycle = useRef<'untouched' | 'edited' | 'deleted'>('untouched');
  const retainingTask = useRef<Promise<void> | null>(null);

  const draftKey = `${table.name}/${record.id}`;

  const handleClose = useEffectEvent(() => {
    if (!isNew || lifeCycle.current !== 'edited') return;
    void runWrite(async (commit) => {
      await registry.flushDrafts();
      await retainingTask.current;
      await commit(deleteIfEmpty);
    });
  });
  useEffect(() => () => handleClose(), []);

  const ensureStored: Change = async (executor) => {
    if (!isNew || lifeCycle.current === 'deleted') return;
    if (!(await hasRecord(executor, table, record.id)))
      await insertRecords(executor, table, [record]);
    lifeCycle.current = 'edited';
  };

  function saveChange(change: Change): Promise<void> {
    return commitAutosave(async (executor) => {
      await ensureStored(executor);
      await change(executor);
    });
  }

  function deleteRecord(deleteRows: DeleteRows): Promise<void> {
    return runWrite(async (commit) => {
      // After this no save is pending, so none can insert the record again.
      await registry.flushDrafts();
      const fileNames = await deleteRows(commit);
      lifeCycle.current = 'deleted';
      await registry.discardDrafts(draftKey);
      navigation.goBack();
      await deleteAttachmentFiles(fileSystem, diary, fileNames);
    });
  }

  return {
    draftKey,
    ensureStored,
    retainDuring: (task) => (retainingTask.current = task()),
    saveChange,
    saveFields: (changes) =>
      saveChange((executor) => updateRecord(executor, table, record.id, changes)),
    deleteRecord,
  };
}
