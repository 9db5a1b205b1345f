import { useAddImages } from '@/hooks/attachments/useAddImages';
import { useAttachments } from '@/hooks/attachments/useAttachments';
import { useRecordEditor } from '@/hooks/autosave/useRecordEditor';
import { useMeetingExport } from '@/hooks/export/useMeetingExport';
import { useMenu } from '@/hooks/sheets/useSheet';
import type { MeetingSection } from '@/lib/routes';
import type { ActionItem } from '@/lib/schemas/actionItem';
import type { Attachment, AttachmentOwner } from '@/lib/schemas/attachment';
import type { Meeting } from '@/lib/schemas/meeting';
import { deleteMeeting, isMeetingEmpty, MEETINGS } from '@/storage/meetings';
import { setMeetingRepeat } from '@/storage/series/meetingSeries';
import { isBlank } from '@/utils/text';

import { type ExpandedSections, useExpandedSections } from './useExpandedSections';
import { type MeetingCapture, useMeetingCapture } from './useMeetingCapture';
import { type MeetingContent, useMeetingContent } from './useMeetingContent';
import { useMeetingDeletion } from './useMeetingDeletion';
import { type MeetingHeaderDrafts, useMeetingHeader } from './useMeetingHeader';
import { type MeetingSeries, useMeetingSeries } from './useMeetingSeries';

export type MeetingSource = {
  meeting: Meeting;
  actionItems: ActionItem[];
  isNew: boolean;
  initialSection?: MeetingSection;
};

export type MeetingEditorState = {
  draftKey: string;
  header: MeetingHeaderDrafts;
  content: MeetingContent;
  attachments: Attachment[];
  sections: ExpandedSections;
  capture: MeetingCapture;
  series: MeetingSeries;
  addImages: () => Promise<void>;
  shareMinutes: () => Promise<void>;
  openMenu: () => Promise<void>;
};

export function useMeetingEditor({
  meeting,
  actionItems,
  isNew,
  initialSection,
}: MeetingSource): MeetingEditorState {
  const owner: AttachmentOwner = { ownerType: 'meeting', ownerId: meeting.id };
  const showMenu = useMenu();
  const editor = useRecordEditor({
    table: MEETINGS,
    record: meeting,
    isNew,
    deleteIfEmpty: async (executor) => {
      if (!(await isMeetingEmpty(executor, meeting.id))) return;
      await setMeetingRepeat(executor, meeting.id, null);
      await deleteMeeting(executor, meeting.id);
    },
  });
  const header = useMeetingHeader(meeting, isNew, editor);
  const content = useMeetingContent(meeting, actionItems, editor);
  const attachments = useAttachments(owner) ?? [];
  const sections = useExpandedSections(meeting.phase, initialSection);
  const capture = useMeetingCapture(content, sections);
  const series = useMeetingSeries(meeting, isNew, editor.ensureStored);
  const pickAndAttachImages = useAddImages(owner, editor.ensureStored);
  const shareMinutes = useMeetingExport(meeting);
  const confirmAndDelete = useMeetingDeletion(meeting, editor);

  function addImages(): Promise<void> {
    sections.setExpanded('images', true);
    return capture.interruptNotes(() => editor.retainDuring(pickAndAttachImages));
  }

  function openMenu(): Promise<void> {
    const counts = {
      actionCount: content.actions.draft.value.filter((row) => !isBlank(row.text)).length,
      imageCount: attachments.length,
    };
    return showMenu('Meeting', [
      { label: 'Follow-up meeting', icon: 'arrow-redo-outline', onSelect: series.openFollowUp },
      series.position?.isLast === false && {
        label: 'Apply to following meetings',
        icon: 'repeat',
        onSelect: series.applyToFollowing,
      },
      {
        label: 'Delete meeting',
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: () => confirmAndDelete(counts),
      },
    ]);
  }

  return {
    draftKey: editor.draftKey,
    header,
    content,
    attachments,
    sections,
    capture,
    series,
    addImages,
    shareMinutes,
    openMenu,
  };
}
