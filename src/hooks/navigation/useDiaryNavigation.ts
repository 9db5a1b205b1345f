import { StackActions, useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useMemo } from 'react';
import { BackHandler } from 'react-native';

import { selectedDateAtom, todayAtom } from '@/atoms/dates';
import { pageHistoryAtom } from '@/atoms/pageHistory';
import { useConfirmSaved } from '@/hooks/autosave/useConfirmSaved';
import { useWaitUntilUncovered } from '@/hooks/lock/useWaitUntilUncovered';
import { type Page, PAGE_TABS, type StackNavigation, type StackParams } from '@/lib/routes';
import type { CalendarEntry } from '@/lib/summaries';
import { clampDate, type DateRange } from '@/utils/dates';
import { generateId } from '@/utils/ids';
import { chooseDateInRange } from '@/utils/months';

const MAX_HISTORY_LENGTH = 20;

type DiaryNavigation = {
  selectDate(date: string): Promise<boolean>;
  /** Keeps the selected date unless `date` is given. */
  openPage(page: Page, date?: string): Promise<void>;
  openPeriod(page: 'week' | 'month', range: DateRange): Promise<void>;
  /** Leaves the app when there is no previous page. */
  openPreviousPage(): Promise<void>;
  openScreen<Name extends keyof StackParams>(name: Name, params?: StackParams[Name]): Promise<void>;
  openEntry(entry: Pick<CalendarEntry, 'kind' | 'id'>): Promise<void>;
  openNewSchedule(date: string): Promise<void>;
  openNewMeeting(date: string): Promise<void>;
  openNewNote(): Promise<void>;
  closeScreen(): void;
};

/** All navigation goes through this hook, so that no move leaves unsaved text behind. */
export function useDiaryNavigation(): DiaryNavigation {
  const navigation = useNavigation<StackNavigation>();
  const atomStore = useStore();
  const confirmSaved = useConfirmSaved();
  const waitUntilUncovered = useWaitUntilUncovered();

  return useMemo(() => {
    function showPage(page: Page, history: Page[]): void {
      atomStore.set(pageHistoryAtom, history.slice(-MAX_HISTORY_LENGTH));
      navigation.navigate('Tabs', { screen: PAGE_TABS[page], params: { page } }, { pop: true });
    }

    async function openPage(page: Page, date?: string): Promise<void> {
      if (!(await confirmSaved())) return;

      const history = atomStore.get(pageHistoryAtom);
      showPage(page, history.at(-1) === page ? history : [...history, page]);
      if (date) atomStore.set(selectedDateAtom, clampDate(date));
    }

    const openScreen: DiaryNavigation['openScreen'] = async (name, params) => {
      if (!(await confirmSaved())) return;
      await waitUntilUncovered();
      // On the second press of a double tap, this screen has already lost the focus.
      if (navigation.isFocused()) navigation.dispatch(StackActions.push(name, params));
    };

    return {
      selectDate: async (date) => {
        const isSaved = await confirmSaved();
        if (isSaved) atomStore.set(selectedDateAtom, clampDate(date));
        return isSaved;
      },
      openPage,
      openPeriod: (page, range) =>
        openPage(
          page,
          chooseDateInRange(range, atomStore.get(selectedDateAtom), atomStore.get(todayAtom)),
        ),
      openPreviousPage: async () => {
        if (!(await confirmSaved())) return;
        const history = atomStore.get(pageHistoryAtom).slice(0, -1);
        const page = history.at(-1);
        if (page) showPage(page, history);
        else BackHandler.exitApp();
      },
      openScreen,
      openEntry: ({ kind, id }) =>
        kind === 'meeting'
          ? openScreen('Meeting', { meetingId: id })
          : openScreen('Schedule', { scheduleId: id }),
      openNewSchedule: (date) =>
        openScreen('Schedule', { scheduleId: generateId(), newScheduleDate: date }),
      openNewMeeting: (date) =>
        openScreen('Meeting', { meetingId: generateId(), newMeetingDate: date }),
      openNewNote: () => openScreen('Note', { noteId: generateId(), isNew: true }),
      closeScreen: () => {
        if (navigation.isFocused()) navigation.goBack();
      },
    };
  }, [navigation, atomStore, confirmSaved, waitUntilUncovered]);
}
