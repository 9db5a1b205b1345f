import type { Draft } from '@/autosave/Draft';

import { useDraftValue } from './useDraft';
import { useUndoableEdit } from './useUndoableEdit';

type DraftInputProps = {
  value: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onBlur: () => void;
};

/** Returns the props that bind a text input to `draft`. Call it in a small component. */
export function useDraftInput(draft: Draft<string>): DraftInputProps {
  return {
    value: useDraftValue(draft),
    onChangeText: useUndoableEdit(
      () => draft.value,
      (text) => draft.setValue(text),
    ),
    onFocus: () => draft.setFocused(true),
    onBlur: () => draft.setFocused(false),
  };
}
