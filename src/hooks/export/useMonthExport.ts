import { useAtomValue } from 'jotai';

import { weekStartAtom } from '@/atoms/dates';
import { buildMonthHtml, listFilledMonthSections, MONTH_SECTIONS } from '@/pdf/monthHtml';
import { useDiary } from '@/providers/DiaryProvider';
import { readMonthRecords } from '@/storage/exportRecords';
import { formatMonthAndYear } from '@/utils/dateFormat';

import { useExportSteps } from './useExportSteps';

export function useMonthExport(monthKey: string): () => Promise<void> {
  const { store } = useDiary();
  const { runExport, chooseSections, sharePdf } = useExportSteps();
  const weekStart = useAtomValue(weekStartAtom);

  async function exportMonth(): Promise<void> {
    const title = formatMonthAndYear(monthKey);
    const records = await readMonthRecords(store, monthKey);
    const sections = await chooseSections({
      title: `Export ${title}`,
      confirmLabel: 'Share PDF',
      sections: listFilledMonthSections(records),
      labels: MONTH_SECTIONS,
    });
    if (sections)
      await sharePdf(`${monthKey} ${title}.pdf`, () =>
        buildMonthHtml(records, sections, weekStart),
      );
  }

  return () => runExport(exportMonth);
}
