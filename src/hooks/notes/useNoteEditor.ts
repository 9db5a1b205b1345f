import type { Draft } from '@/autosave/Draft';
import { useAddImages } from '@/hooks/attachments/useAddImages';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useDraft, useTextDraft } from '@/hooks/autosave/useDraft';
import { useRecordEditor } from '@/hooks/autosave/useRecordEditor';
import { useConfirmation } from '@/hooks/sheets/useSheet';
import { MAX_LENGTH } from '@/lib/limits';
import type { Attachment, AttachmentOwner } from '@/lib/schemas/attachment';
import type { Note } from '@/lib/schemas/note';
import { deleteNote, isNoteEmpty, NOTES } from '@/storage/notes';

type NoteEditorState = {
  draftKey: string;
  titleDraft: Draft<string>;
  bodyDraft: Draft<string>;
  dateDraft: Draft<string | null>;
  attachments: Attachment[];
  addImages: () => Promise<void>;
  confirmAndDelete: () => Promise<void>;
};

export function useNoteEditor(note: Note, isNew: boolean): NoteEditorState {
  const askConfirmation = useConfirmation();
  const { draftKey, ensureStored, retainDuring, saveFields, deleteRecord } = useRecordEditor({
    table: NOTES,
    record: note,
    isNew,
    deleteIfEmpty: async (executor) => {
      if (await isNoteEmpty(executor, note.id)) await deleteNote(executor, note.id);
    },
  });

  const titleDraft = useTextDraft(note.title, {
    key: `${draftKey}/title`,
    maxLength: MAX_LENGTH.title,
    save: (title) => saveFields({ title }),
  });
  const bodyDraft = useTextDraft(note.body, {
    key: `${draftKey}/body`,
    maxLength: MAX_LENGTH.noteBody,
    save: (body) => saveFields({ body }),
  });
  const dateDraft = useDraft(note.date, {
    key: `${draftKey}/date`,
    save: (date) => saveFields({ date }),
  });

  const owner: AttachmentOwner = { ownerType: 'note', ownerId: note.id };
  const attachments = useAttachments(owner) ?? [];
  const pickAndAttachImages = useAddImages(owner, ensureStored);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete this note?',
      message: "Its text and images will be deleted. This can't be undone.",
      confirmLabel: 'Delete note',
    });
    if (isConfirmed)
      await deleteRecord((commit) => commit((executor) => deleteNote(executor, note.id)));
  }

  return {
    draftKey,
    titleDraft,
    bodyDraft,
    dateDraft,
    attachments,
    addImages: () => retainDuring(pickAndAttachImages),
    confirmAndDelete,
  };
}
