import { useSetAtom } from 'jotai';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import { toastAtom } from '@/atoms/feedback';
import { isUnsaved } from '@/autosave/Draft';
import { useConfirmation } from '@/hooks/sheets/useSheet';
import { useDraftRegistry } from '@/providers/DiaryProvider';

/**
 * Returns the check that precedes navigation, export and backup. It saves pending input, and
 * resolves with false if some cannot be saved and the user chooses to keep editing.
 */
export function useConfirmSaved(): () => Promise<boolean> {
  const registry = useDraftRegistry();
  const askConfirmation = useConfirmation();
  const setToast = useSetAtom(toastAtom);

  return useCallback(async () => {
    Keyboard.dismiss();
    await registry.flushDrafts();

    const status = registry.getStatus();
    if (isUnsaved(status)) {
      const shouldDiscard = await askConfirmation({
        title: "Some changes aren't saved",
        message:
          status === 'failed'
            ? "They couldn't be written to this phone. Stay to try again, or discard them."
            : 'Fix what is marked in red to keep them, or discard them.',
        confirmLabel: 'Discard changes',
        cancelLabel: 'Keep editing',
      });
      if (!shouldDiscard) return false;
      await registry.discardDrafts();
    }
    // Its Undo would edit a field that is no longer visible.
    setToast(null);
    return true;
  }, [registry, askConfirmation, setToast]);
}
