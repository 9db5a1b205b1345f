import type { ReactNode } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SaveIndicator } from '@/components/feedback/SaveIndicator';
import { BackHeader } from '@/components/headers/BackHeader';
import { createAddAction } from '@/components/layout/FloatingActions';
import { LeaveGuard } from '@/components/layout/LeaveGuard';
import { PageScrollView } from '@/components/layout/PageScrollView';
import { Screen } from '@/components/layout/Screen';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useRecordEditor } from '@/hooks/autosave/useRecordEditor';
import { useExpandedSections } from '@/hooks/meeting/useExpandedSections';
import { useMeetingCapture } from '@/hooks/meeting/useMeetingCapture';
import { useMeetingContent } from '@/hooks/meeting/useMeetingContent';
import { useMeetingDeletion } from '@/hooks/meeting/useMeetingDeletion';
import { useMeetingHeader } from '@/hooks/meeting/useMeetingHeader';
import { useMenu } from '@/hooks/sheets/useSheet';
import type { MeetingSection } from '@/lib/routes';
import type { ActionItem } from '@/lib/schemas/actionItem';
import type { AttachmentOwner } from '@/lib/schemas/attachment';
import type { Meeting } from '@/lib/schemas/meeting';
import { deleteMeeting, isMeetingEmpty, MEETINGS } from '@/storage/meetings';

import { ImportantButton } from './ImportantButton';
import { MeetingHeaderFields } from './MeetingHeaderFields';
import { MeetingSections } from './MeetingSections';
import { PhaseControl } from './PhaseControl';

/** Room under the caret for an action's two chip rows and the floating actions. */
const CARET_CLEARANCE_PT = 170;

type MeetingEditorProps = {
  meeting: Meeting;
  actionItems: ActionItem[];
  isNew: boolean;
  initialSection?: MeetingSection;
};

export function MeetingEditor({
  meeting,
  actionItems,
  isNew,
  initialSection,
}: MeetingEditorProps): ReactNode {
  const owner: AttachmentOwner = { ownerType: 'meeting', ownerId: meeting.id };
  const showMenu = useMenu();
  const editor = useRecordEditor({
    table: MEETINGS,
    record: meeting,
    isNew,
    deleteIfEmpty: async (executor) => {
      if (await isMeetingEmpty(executor, meeting.id)) await deleteMeeting(executor, meeting.id);
    },
  });
  const headerDrafts = useMeetingHeader(meeting, isNew, editor);
  const content = useMeetingContent(meeting, actionItems, editor);
  const sections = useExpandedSections(meeting.phase, initialSection);
  const capture = useMeetingCapture(content, sections);
  const attachments = useAttachments(owner) ?? [];
  const confirmAndDelete = useMeetingDeletion(meeting, editor, {
    actionCount: actionItems.length,
    imageCount: attachments.length,
  });

  const captureActions = [
    createAddAction('Decision', 'meetingText', () => capture.startCapture('decisions')),
    createAddAction('Action', 'meetingText', () => capture.startCapture('actions')),
  ];

  function handleMenu(): Promise<void> {
    return showMenu('Meeting', [
      {
        label: 'Delete meeting',
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: confirmAndDelete,
      },
    ]);
  }

  const buttons = (
    <>
      <ImportantButton draft={headerDrafts.important} />
      <RoundButton icon="ellipsis-horizontal" label="More" onPress={handleMenu} />
    </>
  );

  return (
    <Screen
      header={
        <BackHeader buttons={buttons}>
          <SaveIndicator draftKey={editor.draftKey} />
        </BackHeader>
      }
      actions={captureActions}
      keyboardActions={captureActions}
    >
      <LeaveGuard />
      <PageScrollView caretClearancePt={CARET_CLEARANCE_PT}>
        <MeetingHeaderFields drafts={headerDrafts} isNew={isNew} />
        <PhaseControl draft={content.phase} onChange={sections.expandPhase} />
        <MeetingSections
          meeting={meeting}
          actionItems={actionItems}
          content={content}
          sections={sections}
          capture={capture}
        />
      </PageScrollView>
    </Screen>
  );
}
