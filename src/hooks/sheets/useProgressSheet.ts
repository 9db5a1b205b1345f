import { useStore } from 'jotai';

import { sheetAtom } from '@/atoms/sheet';
import { generateId } from '@/utils/ids';

export type ReportProgress = (title: string, fraction?: number) => void;

/** Returns a function that blocks the screen with the progress that `task` reports, until it ends. */
export function useProgressSheet(): <Result>(
  task: (reportProgress: ReportProgress) => Promise<Result>,
) => Promise<Result> {
  const atomStore = useStore();

  return async (task) => {
    const id = generateId();
    function close(): void {
      atomStore.set(sheetAtom, (sheet) => (sheet?.id === id ? null : sheet));
    }
    try {
      return await task((title, fraction) => {
        // Whoever opened another sheet is still awaiting its result.
        atomStore.get(sheetAtom)?.close(null);
        atomStore.set(sheetAtom, { id, close, content: { type: 'progress', title, fraction } });
      });
    } finally {
      close();
    }
  };
}
