import { atom } from 'jotai';

import type { Page } from '@/lib/routes';

/** The visited pages, ending with the current one. */
export const pageHistoryAtom = atom<Page[]>(['day']);
