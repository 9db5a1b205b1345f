import { useState } from 'react';

import type { DraftConfig } from '@/autosave/Draft';
import { ListEditor } from '@/autosave/ListEditor';
import { type ListLimits, type ListRow, validateRows } from '@/autosave/listRows';

import { useDraft } from './useDraft';

type ListConfig<Row> = Omit<DraftConfig<Row[]>, 'validate'> & {
  limits: ListLimits;
  createRow: (text: string) => Row;
};

export function useListEditor<Row extends ListRow>(
  storedRows: Row[],
  { limits, createRow, ...draftConfig }: ListConfig<Row>,
): ListEditor<Row> {
  const draft = useDraft(storedRows, {
    ...draftConfig,
    validate: (rows, savedRows) => validateRows(rows, savedRows, limits),
  });
  const [editor, setEditor] = useState(() => new ListEditor(draft, limits, createRow));
  if (editor.draft !== draft) setEditor(new ListEditor(draft, limits, createRow));
  return editor;
}
