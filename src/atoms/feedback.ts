import { atom } from 'jotai';

export type Toast = { message: string; onUndo?: () => unknown };

export const toastAtom = atom<Toast | null>(null);

/** The last save or delete that failed, other than an autosave, which its draft tracks. */
export const failedWriteAtom = atom<{ retry: () => Promise<void> } | null>(null);
