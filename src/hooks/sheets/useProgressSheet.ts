import { useStore } from 'jotai';

import { openSheetAtom, removeSheetAtom } from '@/atoms/sheet';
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
      atomStore.set(removeSheetAtom, id);
    }
    try {
      return await task((title, fraction) => {
        atomStore.set(openSheetAtom, { id, close, content: { type: 'progress', title, fraction } });
      });
    } finally {
      close();
    }
  };
}
