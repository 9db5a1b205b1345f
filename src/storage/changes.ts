import type { SqlExecutor, Store } from '@/services/store';
import { getTimestamp } from '@/utils/clock';

export type Change<Result = void> = (executor: SqlExecutor) => Promise<Result>;

/** Runs a user's edit in one transaction, and records that the diary differs from its last backup. */
export function commitChange<Result>(store: Store, change: Change<Result>): Promise<Result> {
  return store.runTransaction(async (executor) => {
    const result = await change(executor);
    await executor.writeRows(
      'UPDATE settings SET firstChangeSinceBackupAt = ? WHERE firstChangeSinceBackupAt IS NULL',
      [getTimestamp()],
    );
    return result;
  });
}
