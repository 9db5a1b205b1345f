import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { runLaunchCleanup } from '@/attachments/launchCleanup';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';

/** Listing a directory blocks JavaScript, so it waits until the first page has rendered. */
const CLEANUP_DELAY_MS = 1_000;

export function useLaunchCleanup(): void {
  const services = useServices();
  const diary = useDiary();
  const queryClient = useQueryClient();

  useEffect(() => {
    const timeoutId = setTimeout(
      () => void runLaunchCleanup(services, diary, () => void queryClient.invalidateQueries()),
      CLEANUP_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [services, diary, queryClient]);
}
