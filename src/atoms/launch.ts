import { atom } from 'jotai';

import type { OpenDiary } from '@/backup/replaceDiary';
import type { Diary } from '@/storage/generations';

import { selectedDateAtom, todayAtom, weekStartAtom } from './dates';

type LaunchState =
  { status: 'opening' } | { status: 'failed'; error: unknown } | { status: 'open'; diary: Diary };

export const launchAtom = atom<LaunchState>({ status: 'opening' });

/** Puts a diary on screen: at launch, after a restore and after Delete all data. */
export const showDiaryAtom = atom(null, (get, set, { diary, settings }: OpenDiary) => {
  set(weekStartAtom, settings.weekStart);
  set(selectedDateAtom, get(todayAtom));
  set(launchAtom, { status: 'open', diary });
});
