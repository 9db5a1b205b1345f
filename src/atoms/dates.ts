import { atom } from 'jotai';
import { atomWithLazy } from 'jotai/utils';

import type { WeekStart } from '@/lib/schemas/settings';
import { getWallClock } from '@/utils/clock';

/** Updated every minute and on each return to the foreground. */
export const clockAtom = atomWithLazy(() => getWallClock());

export const todayAtom = atom((get) => get(clockAtom).date);

/** Shared by the Day, Week, Month and Year pages. */
export const selectedDateAtom = atomWithLazy(() => getWallClock().date);

/** Mirrors the stored setting, so that calendars can read it synchronously. */
export const weekStartAtom = atom<WeekStart>('mon');
