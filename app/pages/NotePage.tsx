import type { ReactNode } from 'react';

import { RecordFallback } from '@/components/feedback/RecordFallback';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { useEditorQuery } from '@/hooks/data/useDiaryQuery';
import type { StackScreenProps } from '@/lib/routes';
import { NOTES } from '@/storage/notes';
import { getRecord } from '@/storage/records';
import { createBlankNote } from '@/utils/newRecords';

export function NotePage({ route }: StackScreenProps<'Note'>): ReactNode {
  const { noteId, isNew = false } = route.params;
  const note = useEditorQuery([NOTES.name, noteId], async (executor) => {
    const storedNote = await getRecord(executor, NOTES, noteId);
    return storedNote ?? (isNew ? createBlankNote(noteId) : null);
  });

  if (!note) return <RecordFallback recordName="note" isLoading={note === undefined} />;
  return <NoteEditor note={note} isNew={isNew} />;
}
