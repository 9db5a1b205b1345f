import type { ReactNode } from 'react';

import { EditableList } from '@/components/lists/EditableList';
import type { ExpandedSections } from '@/hooks/meeting/useExpandedSections';
import type { MeetingCapture } from '@/hooks/meeting/useMeetingCapture';
import type { MeetingContent } from '@/hooks/meeting/useMeetingContent';
import type { ActionItem } from '@/lib/schemas/actionItem';
import type { Meeting } from '@/lib/schemas/meeting';

import { ActionItemList } from './ActionItemList';
import { CollapsibleSection } from './CollapsibleSection';
import { MeetingNotesField } from './MeetingNotesField';

type MeetingSectionsProps = {
  meeting: Meeting;
  actionItems: ActionItem[];
  content: MeetingContent;
  sections: ExpandedSections;
  capture: MeetingCapture;
};

export function formatRowCount(rows: unknown[]): string | undefined {
  return rows.length > 0 ? String(rows.length) : undefined;
}

function formatOpenCount(actionItems: ActionItem[]): string | undefined {
  if (actionItems.length === 0) return undefined;
  const openCount = actionItems.filter((actionItem) => !actionItem.done).length;
  return openCount > 0 ? `${openCount} open` : 'All done';
}

export function MeetingSections({
  meeting,
  actionItems,
  content,
  sections,
  capture: { notesRef, finishCapture },
}: MeetingSectionsProps): ReactNode {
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
    </>
  );
}
