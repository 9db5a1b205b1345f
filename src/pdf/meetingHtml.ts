import { MEETING_SECTIONS } from '@/lib/meetingSections';
import { listHeaderFields, type Minutes, type MinutesSection } from '@/utils/minutes';

import {
  joinHeading,
  renderActionColumns,
  renderActionRow,
  renderDocument,
  renderRow,
  renderRowSection,
  renderTextSection,
} from './blocks';
import { type Markup, markup, type MarkupValue } from './markup';

/** A base64 JPEG, or null for a missing file. */
export type InlineImage = string | null;

function renderImage(image: InlineImage): Markup {
  const content =
    image === null
      ? markup`<div class="missing">Image missing</div>`
      : markup`<img alt="" src="data:image/jpeg;base64,${{ source: image }}">`;
  return markup`<div class="figure">${content}</div>`;
}

function renderSection(
  section: MinutesSection,
  { meeting, actionItems }: Minutes,
  images: InlineImage[],
): MarkupValue {
  const { label } = MEETING_SECTIONS[section];
  switch (section) {
    case 'agenda':
    case 'decisions':
      return renderRowSection(
        label,
        meeting[section].map((text, index) => renderRow(index + 1, text)),
      );
    case 'notes':
      return renderTextSection(label, meeting.notes);
    case 'actions': {
      const columnHeadings = renderRow(null, '', renderActionColumns('Owner', 'Due', 'Status'));
      return renderRowSection(label, joinHeading(columnHeadings, actionItems.map(renderActionRow)));
    }
    case 'images':
      return renderRowSection(label, images.map(renderImage));
  }
}

export function buildMeetingHtml(
  minutes: Minutes,
  sections: MinutesSection[],
  images: InlineImage[],
): string {
  const headerRows = listHeaderFields(minutes.meeting).map(
    ({ label, value }) =>
      markup`<div class="row"><div class="detail label">${label}</div><div class="cell">${value}</div></div>`,
  );
  return renderDocument({
    tone: 'meeting',
    kind: 'Meeting minutes',
    title: minutes.meeting.title,
    body: [
      markup`<div class="plain">${headerRows}</div>`,
      sections.map((section) => renderSection(section, minutes, images)),
    ],
  });
}
