import { type QueryKey, useQueryClient } from '@tanstack/react-query';

import { useDiary } from '@/providers/DiaryProvider';
import { type Change, commitChange } from '@/storage/changes';

/** Returns the write function of a draft. It refreshes `editorQueryKey` and marks the rest stale. */
export function useAutosaveCommit(editorQueryKey: QueryKey): (change: Change) => Promise<void> {
  const { store } = useDiary();
  const queryClient = useQueryClient();

  return async (change) => {
    await commitChange(store, change);
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await queryClient.refetchQueries({ queryKey: editorQueryKey });
  };
}
