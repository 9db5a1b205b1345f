import { useQueryClient } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';

import { failedWriteAtom } from '@/atoms/feedback';
import { useDiary } from '@/providers/DiaryProvider';
import { type Change, commitChange } from '@/storage/changes';
import { logWarning } from '@/utils/log';

export type Commit = <Result>(change: Change<Result>) => Promise<Result>;

/** Commits a change, then does whatever follows its success, such as closing the screen. */
type WriteOperation = (commit: Commit) => Promise<unknown>;

/** The path for every save and delete outside autosave. A failure shows the banner with Retry. */
export function useDiaryWrite(): (operation: WriteOperation) => Promise<void> {
  const { store } = useDiary();
  const queryClient = useQueryClient();
  const setFailedWrite = useSetAtom(failedWriteAtom);

  async function runWrite(operation: WriteOperation): Promise<void> {
    setFailedWrite(null);
    try {
      await operation((change) => commitChange(store, change));
    } catch (error) {
      logWarning('write failed', error);
      setFailedWrite({ retry: () => runWrite(operation) });
    }
    // Also after a failure: an operation with several commits may have completed some of them.
    await queryClient.invalidateQueries();
  }

  return runWrite;
}
