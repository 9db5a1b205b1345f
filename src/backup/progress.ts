import { BackupError } from './BackupError';

/** File and cipher calls block JavaScript, so the work pauses this often for rendering and Cancel. */
const YIELD_INTERVAL_MS = 80;

export type ProgressOptions = { signal?: AbortSignal; onProgress?: (fraction: number) => void };

/** Await it between steps. It throws once the work is cancelled. */
export type Checkpoint = (fraction: number) => Promise<void>;

export function createCheckpoint({ signal, onProgress }: ProgressOptions): Checkpoint {
  let lastYieldMs = performance.now();

  return async (fraction) => {
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      onProgress?.(Math.min(fraction, 1));
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      lastYieldMs = performance.now();
    }
    if (signal?.aborted) throw new BackupError('cancelled', 'signal was aborted');
  };
}
