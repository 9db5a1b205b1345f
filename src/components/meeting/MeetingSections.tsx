import type { ReactNode } from 'react';

import { RowButton } from '@/components/buttons/RowButton';
import { ThumbnailGrid } from '@/components/images/Thumbnails';
import { EditableList } from '@/components/lists/EditableList';
import type { MeetingEditorState } from '@/hooks/meeting/useMeetingEditor';
import type { ActionItem } from '@/lib/schemas/actionItem';
import type { Meeting } from '@/lib/schemas/meeting';

import { ActionItemList } from './ActionItemList';
import { CollapsibleSection } from './CollapsibleSection';
import { MeetingNotesField } from './MeetingNotesField';

type MeetingSectionsProps = {
  meeting: Meeting;
  actionItems: ActionItem[];
  editor: MeetingEditorState;
};

function formatRowCount(rows: unknown[]): string | undefined {
  return rows.length > 0 ? String(rows.length) : undefined;
}

function formatOpenCount(actionItems: ActionItem[]): string | undefined {
  if (actionItems.length === 0) return undefined;
  const openCount = actionItems.filter((actionItem) => !actionItem.done).length;
  return openCount > 0 ? `${openCount} open` : 'All done';
}

export function MeetingSections({ meeting, actionItems, editor }: MeetingSectionsProps): ReactNode {
  const { content, attachments, sections } = editor;
  const { notesRef, finishCapture } = editor.capture;
  return (
    <>
      <CollapsibleSection
        section="agenda"
        sections={sections}
        detail={formatRowCount(meeting.agenda)}
      >
        <EditableList editor={content.agenda} rowName="Agenda item" addLabel="Add an agenda item" />
      </CollapsibleSection>
      <CollapsibleSection section="notes" sections={sections}>
        <MeetingNotesField ref={notesRef} draft={content.notes} />
      </CollapsibleSection>
      <CollapsibleSection
        section="decisions"
        sections={sections}
        detail={formatRowCount(meeting.decisions)}
      >
        <EditableList
          editor={content.decisions}
          rowName="Decision"
          addLabel="Add a decision"
          onSubmit={finishCapture}
        />
      </CollapsibleSection>
      <CollapsibleSection
        section="actions"
        sections={sections}
        detail={formatOpenCount(actionItems)}
      >
        <ActionItemList
          editor={content.actions}
          participants={meeting.participants}
          onSubmit={finishCapture}
        />
      </CollapsibleSection>
      <CollapsibleSection section="images" sections={sections} detail={formatRowCount(attachments)}>
        {attachments.length > 0 && <ThumbnailGrid attachments={attachments} />}
        <RowButton
          icon="add"
          color="textTertiary"
          label="Add an image"
          onPress={editor.addImages}
        />
      </CollapsibleSection>
    </>
  );
}
