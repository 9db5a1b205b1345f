import { MEETING_SECTIONS } from '@/lib/meetingSections';
import type { MeetingSection } from '@/lib/routes';
import type { ActionItem } from '@/lib/schemas/actionItem';
import type { Attachment } from '@/lib/schemas/attachment';
import type { Meeting } from '@/lib/schemas/meeting';

import { formatFullDate, formatWeekday } from './dateFormat';
import { isBlank, joinDetails, joinNameParts } from './text';
import { formatTimeRange } from './times';

export type Minutes = { meeting: Meeting; actionItems: ActionItem[]; attachments: Attachment[] };
export type MinutesSection = Exclude<MeetingSection, 'previous'>;

/** Returns the sections that are not empty, in document order. */
export function listFilledSections({
  meeting,
  actionItems,
  attachments,
}: Minutes): MinutesSection[] {
  const rowCounts: Record<MinutesSection, number> = {
    agenda: meeting.agenda.length,
    notes: isBlank(meeting.notes) ? 0 : 1,
    decisions: meeting.decisions.length,
    actions: actionItems.length,
    images: attachments.length,
  };
  return (Object.keys(rowCounts) as MinutesSection[]).filter((section) => rowCounts[section] > 0);
}

/** Returns the header fields that have a value. */
export function listHeaderFields({
  date,
  start,
  end,
  participants,
  location,
}: Meeting): { label: string; value: string }[] {
  const fields = [
    {
      label: 'Date',
      value: joinDetails(
        `${formatWeekday(date)} ${formatFullDate(date)}`,
        formatTimeRange(start, end),
      ),
    },
    { label: 'Participants', value: participants },
    { label: 'Location', value: location },
  ];
  return fields.filter((field) => !isBlank(field.value));
}

function formatNumberedLine(text: string, index: number): string {
  return `${index + 1}. ${text}`;
}

function formatActionLine({ text, owner, due, done }: ActionItem): string {
  const details = joinNameParts(owner, due && `due ${formatFullDate(due)}`);
  return `[${done ? 'x' : ' '}] ${text}${details && ` (${details})`}`;
}

/** Formats minutes for mail or chat. */
export function formatMinutesText(
  { meeting, actionItems }: Minutes,
  sections: Exclude<MinutesSection, 'images'>[],
): string {
  const sectionLines = {
    agenda: meeting.agenda.map(formatNumberedLine),
    notes: [meeting.notes.trimEnd()],
    decisions: meeting.decisions.map(formatNumberedLine),
    actions: actionItems.map(formatActionLine),
  };
  const header = [
    meeting.title,
    ...listHeaderFields(meeting).map(({ label, value }) => `${label}: ${value}`),
  ];
  const blocks = sections.map((section) => [
    MEETING_SECTIONS[section].label.toUpperCase(),
    ...sectionLines[section],
  ]);
  return [header, ...blocks].map((lines) => lines.join('\n')).join('\n\n');
}
