import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import { useDiaryWrite } from '@/hooks/data/useDiaryWrite';
import type { ActionItem } from '@/lib/schemas/actionItem';
import { ACTION_ITEMS } from '@/storage/actionItems';
import { updateRecord } from '@/storage/records';
import { buildCompletion } from '@/utils/actionItems';

/** Returns a function that ticks or unticks an action outside its meeting, and offers Undo. */
export function useActionCompletion(): (actionItem: ActionItem, isDone: boolean) => Promise<void> {
  const runWrite = useDiaryWrite();
  const setToast = useSetAtom(toastAtom);

  return ({ id, done, doneAt }, isDone) =>
    runWrite(async (commit) => {
      await commit((executor) => updateRecord(executor, ACTION_ITEMS, id, buildCompletion(isDone)));
      setToast({
        message: isDone ? 'Action done' : 'Action reopened',
        onUndo: () =>
          runWrite((commitUndo) =>
            commitUndo((executor) => updateRecord(executor, ACTION_ITEMS, id, { done, doneAt })),
          ),
      });
    });
}
