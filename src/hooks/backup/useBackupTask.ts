import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ProgressOptions } from '@/backup/progress';
import { useServices } from '@/providers/ServicesProvider';

import { reportFailure } from './failureMessages';

export type BackupTask = {
  /** A fraction while the task runs, otherwise null. */
  progress: number | null;
  errorMessage: string | null;
  /** Resolves with null if the task fails or is cancelled. */
  runTask<Result>(task: (options: ProgressOptions) => Promise<Result>): Promise<Result | null>;
  cancelTask(): void;
};

/** The progress, cancellation and failure of a backup or restore. Unmounting cancels it. */
export function useBackupTask(): BackupTask {
  const { fileSystem } = useServices();
  const runningController = useRef<AbortController | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  useEffect(() => () => runningController.current?.abort(), []);

  async function runTask<Result>(
    task: (options: ProgressOptions) => Promise<Result>,
  ): Promise<Result | null> {
    if (runningController.current) return null;
    const { signal } = (runningController.current = new AbortController());
    Keyboard.dismiss();
    setErrorMessage(null);
    setProgress(0);

    const result = await task({ signal, onProgress: setProgress }).catch(async (error: unknown) => {
      if (!signal.aborted) setErrorMessage(await reportFailure(fileSystem, error));
      return null;
    });
    runningController.current = null;
    setProgress(null);
    return signal.aborted ? null : result;
  }

  return { progress, errorMessage, runTask, cancelTask: () => runningController.current?.abort() };
}
