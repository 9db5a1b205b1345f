import { useMemo } from 'react';

import type { Draft } from '@/autosave/Draft';
import type { ListEditor } from '@/autosave/ListEditor';
import type { ListRow } from '@/autosave/listRows';
import { useDraft, useTextDraft } from '@/hooks/autosave/useDraft';
import { useListEditor } from '@/hooks/autosave/useListEditor';
import type { RecordEditor } from '@/hooks/autosave/useRecordEditor';
import { MAX_LENGTH, MAX_LIST_ROW_COUNT } from '@/lib/limits';
import type { ActionItem } from '@/lib/schemas/actionItem';
import type { Meeting, MeetingPhase } from '@/lib/schemas/meeting';
import { ACTION_ITEMS } from '@/storage/actionItems';
import { saveListChanges } from '@/storage/records';
import { generateId } from '@/utils/ids';

export type MeetingContent = {
  phase: Draft<MeetingPhase>;
  agenda: ListEditor<ListRow>;
  notes: Draft<string>;
  decisions: ListEditor<ListRow>;
  actions: ListEditor<ActionItem>;
};

function listTexts(rows: ListRow[]): string[] {
  return rows.map((row) => row.text);
}

/** Agenda and decisions are stored as strings, so their row ids exist only on screen. */
function useTextList(
  meeting: Meeting,
  field: 'agenda' | 'decisions',
  maxLength: number,
  { draftKey, saveFields }: RecordEditor<Meeting>,
): ListEditor<ListRow> {
  const texts = meeting[field];
  const storedRows = useMemo(() => texts.map((text) => ({ id: generateId(), text })), [texts]);

  return useListEditor(storedRows, {
    key: `${draftKey}/${field}`,
    limits: { maxLength, maxRowCount: MAX_LIST_ROW_COUNT },
    createRow: (text) => ({ id: generateId(), text }),
    isEqual: (first, second) =>
      JSON.stringify(listTexts(first)) === JSON.stringify(listTexts(second)),
    save: (rows) => saveFields({ [field]: listTexts(rows) }),
  });
}

export function useMeetingContent(
  meeting: Meeting,
  actionItems: ActionItem[],
  editor: RecordEditor<Meeting>,
): MeetingContent {
  const { draftKey, saveFields, saveChange } = editor;
  return {
    phase: useDraft(meeting.phase, {
      key: `${draftKey}/phase`,
      save: (phase) => saveFields({ phase }),
    }),
    agenda: useTextList(meeting, 'agenda', MAX_LENGTH.agendaItem, editor),
    notes: useTextDraft(meeting.notes, {
      key: `${draftKey}/notes`,
      maxLength: MAX_LENGTH.meetingNotes,
      save: (notes) => saveFields({ notes }),
    }),
    decisions: useTextList(meeting, 'decisions', MAX_LENGTH.decision, editor),
    actions: useListEditor(actionItems, {
      key: `${draftKey}/actions`,
      limits: { maxLength: MAX_LENGTH.actionText },
      createRow: (text) => ({
        id: generateId(),
        meetingId: meeting.id,
        text,
        owner: null,
        due: null,
        done: false,
        doneAt: null,
        order: 0,
      }),
      save: (rows, savedRows) =>
        saveChange((executor) => saveListChanges(executor, ACTION_ITEMS, savedRows, rows)),
    }),
  };
}
