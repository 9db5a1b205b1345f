import { useSystemScreen } from '@/hooks/lock/useSystemScreen';
import { useMenu } from '@/hooks/sheets/useSheet';
import { MEETING_SECTIONS } from '@/lib/meetingSections';
import type { Meeting } from '@/lib/schemas/meeting';
import { readInlineImage } from '@/pdf/inlineImages';
import { buildMeetingHtml, type InlineImage } from '@/pdf/meetingHtml';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import { readMinutes } from '@/storage/exportRecords';
import { formatFullDate } from '@/utils/dateFormat';
import { buildMeetingFileName } from '@/utils/fileNames';
import { formatMinutesText, listFilledSections } from '@/utils/minutes';

import { useExportSteps } from './useExportSteps';

/** Returns the handler of Share minutes, which offers a PDF or plain text. */
export function useMeetingExport(meeting: Meeting): () => Promise<void> {
  const services = useServices();
  const diary = useDiary();
  const showMenu = useMenu();
  const runSystemScreen = useSystemScreen();
  const { runExport, chooseSections, sharePdf } = useExportSteps();

  async function exportPdf(): Promise<void> {
    const minutes = await readMinutes(diary.store, meeting);
    const sections = await chooseSections({
      title: 'Export PDF',
      confirmLabel: 'Share PDF',
      sections: listFilledSections(minutes),
      labels: MEETING_SECTIONS,
    });
    if (sections === null) return;

    await sharePdf(
      buildMeetingFileName(minutes.meeting.date, minutes.meeting.title),
      async (reportProgress) => {
        const attachments = sections.includes('images') ? minutes.attachments : [];
        const images: InlineImage[] = [];
        for (const { fileName } of attachments) {
          reportProgress('Preparing images', images.length / attachments.length);
          images.push(await readInlineImage(services, diary, fileName));
        }
        return buildMeetingHtml(minutes, sections, images);
      },
    );
  }

  async function exportText(): Promise<void> {
    const minutes = await readMinutes(diary.store, meeting);
    const textSections = listFilledSections(minutes).filter((section) => section !== 'images');
    const sections = await chooseSections({
      title: 'Share as text',
      confirmLabel: 'Share text',
      sections: textSections,
      labels: MEETING_SECTIONS,
    });
    if (sections === null) return;

    const subject = `Minutes: ${minutes.meeting.title}, ${formatFullDate(minutes.meeting.date)}`;
    await runSystemScreen(() =>
      services.sharing.shareText(subject, formatMinutesText(minutes, sections)),
    );
  }

  return () =>
    showMenu('Share minutes', [
      { label: 'Export PDF', icon: 'document-outline', onSelect: () => runExport(exportPdf) },
      { label: 'Share as text', icon: 'chatbox-outline', onSelect: () => runExport(exportText) },
    ]);
}
