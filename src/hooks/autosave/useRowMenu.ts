import { useSetAtom } from 'jotai';

import { toastAtom } from '@/atoms/feedback';
import type { ListEditor } from '@/autosave/ListEditor';
import type { ListRow } from '@/autosave/listRows';
import { useMenu } from '@/hooks/sheets/useSheet';

export function useRowMenu<Row extends ListRow>(
  editor: ListEditor<Row>,
  rowId: string,
  title: string,
): () => Promise<void> {
  const showMenu = useMenu();
  const setToast = useSetAtom(toastAtom);

  function handleDelete(): void {
    editor.deleteRow(rowId);
    setToast({ message: `${title} deleted`, onUndo: () => editor.restoreRow(rowId) });
  }

  return () => {
    const rows = editor.draft.value;
    return showMenu(title, [
      rows[0]?.id !== rowId && {
        label: 'Move up',
        icon: 'arrow-up',
        onSelect: () => editor.moveRow(rowId, -1),
      },
      rows.at(-1)?.id !== rowId && {
        label: 'Move down',
        icon: 'arrow-down',
        onSelect: () => editor.moveRow(rowId, 1),
      },
      { label: 'Delete', icon: 'trash-outline', isDestructive: true, onSelect: handleDelete },
    ]);
  };
}
