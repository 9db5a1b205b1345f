import {
  getPeriodMemoId,
  type MemoScope,
  type PeriodMemo,
  periodMemoSchema,
} from '@/lib/schemas/periodMemo';
import type { SqlExecutor } from '@/services/store';
import { getTimestamp } from '@/utils/clock';
import { getPeriodFirstDate } from '@/utils/periods';

import { deleteRecords, insertRecords, type Table } from './records';
import { readRecords } from './sql';

export const PERIOD_MEMOS: Table<PeriodMemo> = {
  name: 'periodMemos',
  schema: periodMemoSchema,
  search: {
    kinds: ['memo'],
    buildEntries: (memos) =>
      memos.map(({ id, periodKey, text }) => ({
        recordId: id,
        kind: 'memo',
        date: getPeriodFirstDate(periodKey),
        body: text,
      })),
  },
};

/** Returns the memos of every period from `firstKey` through `lastKey`. */
export function listPeriodMemos(
  executor: SqlExecutor,
  scope: MemoScope,
  firstKey: string,
  lastKey = firstKey,
): Promise<PeriodMemo[]> {
  return readRecords(executor, 'SELECT * FROM periodMemos WHERE id BETWEEN ? AND ? ORDER BY id', [
    getPeriodMemoId(scope, firstKey),
    getPeriodMemoId(scope, lastKey),
  ]);
}

/** Empty `text` leaves no row. */
export async function savePeriodMemo(
  executor: SqlExecutor,
  scope: MemoScope,
  periodKey: string,
  text: string,
): Promise<void> {
  const id = getPeriodMemoId(scope, periodKey);
  await deleteRecords(executor, PERIOD_MEMOS, [id]);
  if (text === '') return;
  await insertRecords(executor, PERIOD_MEMOS, [
    { id, scope, periodKey, text, updatedAt: getTimestamp() },
  ]);
}
