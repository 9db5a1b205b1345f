import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import { removesMoreThan } from '@/utils/textEdits';

const MAX_REMOVED_LENGTH_WITHOUT_UNDO = 100;

/** Returns a text change handler that offers Undo when one edit removes a lot of text. */
export function useUndoableEdit(
  getText: () => string,
  setText: (text: string) => void,
): (text: string) => void {
  const setToast = useSetAtom(toastAtom);

  function applyEdit(text: string): void {
    const previousText = getText();
    setText(text);
    if (removesMoreThan(MAX_REMOVED_LENGTH_WITHOUT_UNDO, previousText, text)) {
      setToast({ message: 'Text removed', onUndo: () => applyEdit(previousText) });
    }
  }

  return applyEdit;
}
