import { useSetAtom } from 'jotai';

import { scrollTargetAtom } from '@/atoms/scrollTarget';
import { useDiaryNavigation } from '@/hooks/navigation/useDiaryNavigation';
import { getPeriodDraftKey } from '@/hooks/plans/usePeriodDrafts';
import type { MeetingSection } from '@/lib/routes';
import type { SearchKind, SearchResult } from '@/lib/search';

const SCOPE_PAGES = {
  day: 'day',
  week: 'week',
  month: 'month',
  yearGoal: 'month',
  year: 'yearPlan',
} as const;
const KIND_SECTIONS: Partial<Record<SearchKind, MeetingSection>> = {
  agenda: 'agenda',
  decision: 'decisions',
  action: 'actions',
};

export function useOpenSearchResult(): (
  result: SearchResult,
  isMatchInBody: boolean,
) => Promise<void> {
  const { openScreen, openPage } = useDiaryNavigation();
  const setScrollTarget = useSetAtom(scrollTargetAtom);

  return async ({ kind, recordId, date, scope, periodKey }, isMatchInBody) => {
    if (kind === 'schedule') return openScreen('Schedule', { scheduleId: recordId });
    if (kind === 'note') return openScreen('Note', { noteId: recordId });
    if (scope === null || periodKey === null) {
      return openScreen('Meeting', {
        meetingId: recordId,
        section: isMatchInBody ? 'notes' : KIND_SECTIONS[kind],
      });
    }
    await openPage(SCOPE_PAGES[scope], date);
    setScrollTarget(getPeriodDraftKey(periodKey, scope, kind));
  };
}
