import { findAttachmentFile } from '@/attachments/attachmentFiles';
import type { Store } from '@/services/store';
import { countBrokenReferences } from '@/storage/bulkRecords';
import { openDiary, type StorageServices } from '@/storage/generations';
import { getSettings } from '@/storage/settings';
import { RECORD_TABLES } from '@/storage/tables';

import { createInMemoryStore, readTable } from './storage';

async function readAllRecords(store: Store) {
  return Object.fromEntries(
    await Promise.all(RECORD_TABLES.map(async ({ name }) => [name, await readTable(store, name)])),
  );
}

/** Returns every field and image byte of the diary that a launch would open. */
export async function readDiaryState(services: StorageServices) {
  const diary = await openDiary(services);
  const files = [];
  for (const { fileName } of await readTable(diary.store, 'attachments')) {
    const file = await findAttachmentFile(services.fileSystem, diary, fileName);
    files.push(file && (await services.fileSystem.readBase64(file.uri)));
  }
  return {
    weekStart: (await getSettings(diary.store)).weekStart,
    records: await readAllRecords(diary.store),
    files,
  };
}

/** Asserts SQLite's own checks, and that the search table equals one built anew from the records. */
export async function expectConsistentStore(store: Store) {
  const selectEntries = 'SELECT * FROM searchEntries ORDER BY recordId, kind, itemIndex';
  const rebuiltStore = await createInMemoryStore(await readAllRecords(store));

  expect(await store.readRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await countBrokenReferences(store)).toBe(0);
  expect(await store.readRows(selectEntries)).toEqual(await rebuiltStore.readRows(selectEntries));
}
