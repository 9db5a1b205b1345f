import { useEffect, useState } from 'react';

import type { ListEditor } from '@/autosave/ListEditor';
import type { ListRow } from '@/autosave/listRows';

/** Covers the gap between the blur of one input and the focus of another in the same row. */
const FOCUS_TRANSFER_TIMEOUT_MS = 150;

export type RowFocus = { isEditing: boolean; onFocus: () => void; onBlur: () => void };

/** Tracks the focus across the inputs of one row, and removes the row if it is left blank. */
export function useRowFocus<Row extends ListRow>(editor: ListEditor<Row>, rowId: string): RowFocus {
  const [focusState, setFocusState] = useState<'focused' | 'blurring' | 'blurred'>(() =>
    editor.shouldFocusRow(rowId) ? 'focused' : 'blurred',
  );

  useEffect(() => {
    if (focusState !== 'blurring') return;
    const timeoutId = setTimeout(() => {
      setFocusState('blurred');
      editor.deleteRowIfBlank(rowId);
    }, FOCUS_TRANSFER_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [editor, rowId, focusState]);

  // A collapsing section unmounts its rows without a blur event.
  useEffect(() => () => editor.deleteRowIfBlank(rowId), [editor, rowId]);

  return {
    isEditing: focusState !== 'blurred',
    onFocus: () => {
      editor.clearFocusRequest();
      editor.draft.setFocused(true);
      setFocusState('focused');
    },
    onBlur: () => {
      editor.draft.setFocused(false);
      setFocusState('blurring');
    },
  };
}
