import { type ReactNode, useEffect, useState } from 'react';

import type { Services } from '@/services/services';
import { openDiary } from '@/storage/generations';

import { App } from '../app/App';
import { type DiaryRecords, insertDiaryRecords } from './sampleData/diaryRecords';
import { simulator } from './simulator';

declare global {
  /** What the phone frame, browser tests and benchmarks can reach. */
  interface Window {
    simulator: typeof simulator;
    insertDiaryRecords(records: DiaryRecords): Promise<void>;
    quitApp(): void;
    relaunchApp(): void;
  }
}

export function PreviewApp({ services }: { services: Services }): ReactNode {
  const [launchId, setLaunchId] = useState<number | null>(0);

  useEffect(() => {
    window.simulator = simulator;
    window.insertDiaryRecords = async (records) =>
      insertDiaryRecords((await openDiary(services)).store, records);
    window.quitApp = () => setLaunchId(null);
    window.relaunchApp = () => setLaunchId(performance.now());
  }, [services]);

  return launchId !== null && <App key={launchId} services={services} />;
}
