import { Platform } from 'react-native';

import type { SheetOption } from '@/atoms/sheet';
import { discardFile } from '@/attachments/temporaryFiles';
import { useConfirmSaved } from '@/hooks/autosave/useConfirmSaved';
import { useSystemScreen } from '@/hooks/lock/useSystemScreen';
import { useWaitUntilUncovered } from '@/hooks/lock/useWaitUntilUncovered';
import { type ReportProgress, useProgressSheet } from '@/hooks/sheets/useProgressSheet';
import { useActionSheet, useSheet } from '@/hooks/sheets/useSheet';
import { printPdf } from '@/pdf/printPdf';
import { useServices } from '@/providers/ServicesProvider';
import { logWarning } from '@/utils/log';

type SectionPrompt<Section extends string> = {
  title: string;
  confirmLabel: string;
  sections: Section[];
  labels: Record<NoInfer<Section>, Pick<SheetOption<Section>, 'label' | 'icon'>>;
};

type ExportSteps = {
  /** Waits for pending saves, runs `task`, and offers Retry if it fails. */
  runExport(task: () => Promise<void>): Promise<void>;
  /** Resolves with the sections to include, in their original order, or null if dismissed. */
  chooseSections<Section extends string>(prompt: SectionPrompt<Section>): Promise<Section[] | null>;
  sharePdf(
    fileName: string,
    buildHtml: (reportProgress: ReportProgress) => string | Promise<string>,
  ): Promise<void>;
};

export function useExportSteps(): ExportSteps {
  const services = useServices();
  const confirmSaved = useConfirmSaved();
  const showSheet = useSheet();
  const showActionSheet = useActionSheet();
  const runWithProgress = useProgressSheet();
  const runSystemScreen = useSystemScreen();
  const waitUntilUncovered = useWaitUntilUncovered();

  async function runExport(task: () => Promise<void>): Promise<void> {
    if (!(await confirmSaved())) return;
    try {
      await task();
    } catch (error) {
      // A native message can contain the file name, which contains the meeting's title.
      logWarning(
        `export failed with code ${error instanceof Error && 'code' in error ? String(error.code) : 'none'}`,
      );
      const choice = await showActionSheet({
        title: "Couldn't export",
        message: "Your diary hasn't changed. Check that this phone has free space, then try again.",
        options: [{ value: 'retry', label: 'Retry', icon: 'refresh' }],
      });
      if (choice !== null) await runExport(task);
    }
  }

  return {
    runExport,
    chooseSections: async ({ sections, labels, ...content }) => {
      if (sections.length === 0) return [];
      const chosenSections = await showSheet<string[]>({
        ...content,
        type: 'checklist',
        message: 'Switch off anything that you want to leave out.',
        options: sections.map((value) => ({ value, ...labels[value] })),
      });
      return chosenSections && sections.filter((section) => chosenSections.includes(section));
    },
    // It has its own Retry, which keeps the chosen sections.
    sharePdf: (fileName, buildHtml) =>
      runExport(async () => {
        const uri = await runWithProgress(async (reportProgress) => {
          const html = await buildHtml(reportProgress);
          reportProgress('Creating PDF');
          return printPdf(services, html, fileName);
        });
        // The share sheet previews the file, and would appear above the lock screen.
        await waitUntilUncovered();
        await runSystemScreen(() => services.sharing.shareFile(uri, 'pdf'));
        // On Android the recipient may still be reading the file.
        if (Platform.OS === 'ios') await discardFile(services.fileSystem, uri);
      }),
  };
}
