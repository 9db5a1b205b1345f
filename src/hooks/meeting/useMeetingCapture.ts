import { type RefObject, useRef } from 'react';

import { useWaitUntilUncovered } from '@/hooks/lock/useWaitUntilUncovered';

import type { ExpandedSections } from './useExpandedSections';
import type { MeetingContent } from './useMeetingContent';

export type NotesHandle = {
  /** Focuses the notes with the caret where it was. */
  resumeTyping(): void;
};

export type MeetingCapture = {
  notesRef: RefObject<NotesHandle | null>;
  /** Adds a row to the section and focuses it. */
  startCapture: (section: 'decisions' | 'actions') => void;
  /** Returns to the notes if `rowId` interrupted them, and reports whether it did. */
  finishCapture: (rowId: string) => boolean;
  /** Runs `task`, then returns to the notes if they had the focus. */
  interruptNotes: (task: () => Promise<void>) => Promise<void>;
};

/** Records a decision or an action in the middle of taking notes. */
export function useMeetingCapture(
  content: MeetingContent,
  sections: ExpandedSections,
): MeetingCapture {
  const waitUntilUncovered = useWaitUntilUncovered();
  const notesRef = useRef<NotesHandle>(null);
  const capturedRowId = useRef<string | null>(null);

  function startCapture(section: 'decisions' | 'actions'): void {
    const interruptsNotes = content.notes.isFocused || capturedRowId.current !== null;
    sections.setExpanded(section, true);
    const rowId = content[section].addRow();
    capturedRowId.current = interruptsNotes ? rowId : null;
  }

  function finishCapture(rowId: string): boolean {
    if (rowId !== capturedRowId.current || notesRef.current === null) return false;
    capturedRowId.current = null;
    notesRef.current.resumeTyping();
    return true;
  }

  async function interruptNotes(task: () => Promise<void>): Promise<void> {
    const wasTyping = content.notes.isFocused;
    await task();
    await waitUntilUncovered();
    if (wasTyping) notesRef.current?.resumeTyping();
  }

  return { notesRef, startCapture, finishCapture, interruptNotes };
}
