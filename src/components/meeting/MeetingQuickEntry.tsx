import type { ReactNode } from 'react';

import { QuickEntryChip } from '@/components/form/QuickEntryChip';
import { useDraftValue } from '@/hooks/autosave/useDraft';
import type { MeetingHeaderDrafts } from '@/hooks/meeting/useMeetingHeader';
import type { QuickEntry } from '@/utils/quickEntry';

export function MeetingQuickEntry({ drafts }: { drafts: MeetingHeaderDrafts }): ReactNode {
  const typedTitle = useDraftValue(drafts.title);
  const currentDate = useDraftValue(drafts.date);

  function handleApply({ title, date, start, end }: QuickEntry): void {
    drafts.title.saveValue(title);
    drafts.date.saveValue(date);
    if (start !== null) drafts.times.saveValue({ start, end });
  }

  return (
    <QuickEntryChip
      title={typedTitle}
      currentDate={currentDate}
      canSpanDays={false}
      onApply={handleApply}
    />
  );
}
