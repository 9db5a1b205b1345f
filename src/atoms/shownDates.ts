import { type Atom, atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { PAGE_TABS, type TabName } from '@/lib/routes';
import type { PlanScope } from '@/lib/schemas/planItem';

import { selectedDateAtom } from './dates';
import { pageHistoryAtom } from './pageHistory';

const selectionAtom = atom((get) => ({
  currentTab: PAGE_TABS[get(pageHistoryAtom).at(-1) ?? 'day'],
  date: get(selectedDateAtom),
}));

function createShownDateAtom(tab: TabName): Atom<string> {
  return selectAtom(selectionAtom, ({ currentTab, date }, shownDate?: string) =>
    currentTab === tab ? date : (shownDate ?? date),
  );
}

/** Each follows the selected date only while its tab is showing, so hidden tabs do no work. */
export const SHOWN_DATE_ATOMS: Record<PlanScope, Atom<string>> = {
  day: createShownDateAtom('Today'),
  week: createShownDateAtom('Today'),
  month: createShownDateAtom('Month'),
  year: createShownDateAtom('Year'),
};
