import { createExportUri } from '@/attachments/temporaryFiles';
import type { PageLayout } from '@/services/pdf';
import type { Services } from '@/services/services';
import { createTaskQueue } from '@/utils/taskQueue';

export const A4_LAYOUT: PageLayout = { widthPt: 595, heightPt: 842, marginPt: 48 };

/** expo-print never settles if the system terminates its renderer. */
const PRINT_TIMEOUT_MS = 90_000;

/** Concurrent print calls hang on Android. */
const enqueuePrint = createTaskQueue();

function printWithTimeout({ pdf }: Pick<Services, 'pdf'>, html: string): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`printToFile did not finish within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    pdf
      .printToFile(html, A4_LAYOUT)
      .finally(() => clearTimeout(timeoutId))
      .then(resolve, reject);
  });
}

/** Returns the URI of a temporary PDF named `fileName`. */
export async function printPdf(
  services: Pick<Services, 'pdf' | 'fileSystem'>,
  html: string,
  fileName: string,
): Promise<string> {
  const printedUri = await enqueuePrint(() => printWithTimeout(services, html));
  const exportUri = await createExportUri(services.fileSystem, fileName);
  await services.fileSystem.moveFile(printedUri, exportUri);
  return exportUri;
}
