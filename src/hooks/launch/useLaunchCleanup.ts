import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { deleteUnusedFiles, processPickerCopies } from '@/attachments/launchCleanup';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesProvider';
import { logWarning } from '@/utils/log';

/** Listing the attachments blocks JavaScript, so it waits until the first page has its data. */
const CLEANUP_DELAY_MS = 1_000;

export function useLaunchCleanup(): void {
  const services = useServices();
  const diary = useDiary();
  const queryClient = useQueryClient();

  useEffect(() => {
    processPickerCopies(services, diary, () => void queryClient.invalidateQueries()).catch(
      (cause: unknown) => logWarning('processPickerCopies failed', cause),
    );
    const timeoutId = setTimeout(() => void deleteUnusedFiles(services, diary), CLEANUP_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [services, diary, queryClient]);
}
