import { useSetAtom } from 'jotai';

import { sheetAtom } from '@/atoms/sheet';
import { generateId } from '@/utils/ids';

export type ReportProgress = (title: string, fraction?: number) => void;

/** Returns a function that blocks the screen with the progress that `task` reports, until it ends. */
export function useProgressSheet(): <Result>(
  task: (reportProgress: ReportProgress) => Promise<Result>,
) => Promise<Result> {
  const setSheet = useSetAtom(sheetAtom);

  return async (task) => {
    const id = generateId();
    function close(): void {
      setSheet((sheet) => (sheet?.id === id ? null : sheet));
    }
    try {
      return await task((title, fraction) =>
        setSheet({ id, close, content: { type: 'progress', title, fraction } }),
      );
    } finally {
      close();
    }
  };
}
