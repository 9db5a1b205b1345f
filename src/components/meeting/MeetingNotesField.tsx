import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import type { Draft } from '@/autosave/Draft';
import { RuledField } from '@/components/form/RuledField';
import type { NotesHandle } from '@/hooks/meeting/useMeetingCapture';
import { MAX_LENGTH } from '@/lib/limits';

type Selection = { start: number; end: number };

export function MeetingNotesField({
  ref,
  draft,
}: {
  ref: Ref<NotesHandle>;
  draft: Draft<string>;
}): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const lastSelection = useRef<Selection>(undefined);
  // Set for one render only: a controlled selection would fight the user's typing.
  const [selection, setSelection] = useState<Selection>();

  useImperativeHandle(ref, () => ({
    resumeTyping: () => {
      setSelection(lastSelection.current);
      inputRef.current?.focus();
      requestAnimationFrame(() => setSelection(undefined));
    },
  }));

  return (
    <RuledField
      ref={inputRef}
      draft={draft}
      label="Meeting notes"
      placeholder="What is being said?"
      lengthLimit={MAX_LENGTH.meetingNotes}
      lineCount={7}
      selection={selection}
      onSelectionChange={(event) => {
        if (draft.isFocused) lastSelection.current = event.nativeEvent.selection;
      }}
    />
  );
}
