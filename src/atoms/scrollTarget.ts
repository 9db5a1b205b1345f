import { atom } from 'jotai';

/** The draft key of the plan or memo that its page should scroll to. */
export const scrollTargetAtom = atom<string | null>(null);
