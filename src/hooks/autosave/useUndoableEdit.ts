import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import { findRemovedSpan } from '@/utils/textEdits';

const MAX_REMOVED_LENGTH_WITHOUT_UNDO = 100;

/** Returns a text change handler that offers Undo when one edit removes a lot of text. */
export function useUndoableEdit(
  getText: () => string,
  setText: (text: string) => void,
): (text: string) => void {
  const setToast = useSetAtom(toastAtom);

  return (text) => {
    const previousText = getText();
    const removedSpan = findRemovedSpan(previousText, text);
    setText(text);

    /** Words that were typed after the removal stay, behind the restored text. */
    function restoreRemovedSpan(): void {
      const currentText = getText();
      const mergedText =
        currentText.slice(0, removedSpan.index) +
        removedSpan.text +
        currentText.slice(removedSpan.index);
      setText(currentText === text ? previousText : mergedText);
    }

    if (removedSpan.text.length > MAX_REMOVED_LENGTH_WITHOUT_UNDO)
      setToast({ message: 'Text removed', onUndo: restoreRemovedSpan });
  };
}
