import { useSetAtom } from 'jotai';
import { memo, type ReactNode } from 'react';

import { toastAtom } from '@/atoms/feedback';
import type { ListEditor } from '@/autosave/ListEditor';
import type { ListRow } from '@/autosave/listRows';
import { Touchable } from '@/components/buttons/Touchable';
import { Icon } from '@/components/text/Icon';
import { useMenu } from '@/hooks/sheets/useSheet';

type RowMenuButtonProps = {
  editor: ListEditor<ListRow>;
  rowId: string;
  rowName: string;
  label: string;
};

export const RowMenuButton = memo(function RowMenuButton({
  editor,
  rowId,
  rowName,
  label,
}: RowMenuButtonProps): ReactNode {
  const showMenu = useMenu();
  const setToast = useSetAtom(toastAtom);

  function handleDelete(): void {
    editor.deleteRow(rowId);
    setToast({ message: `${rowName} deleted`, onUndo: () => editor.restoreRow(rowId) });
  }

  function handlePress(): Promise<void> {
    const rows = editor.draft.value;
    return showMenu(rowName, [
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
  }

  return (
    <Touchable
      aria-label={label}
      className="h-[46px] w-11 items-center justify-center"
      onPress={handlePress}
    >
      <Icon name="ellipsis-horizontal" color="textSecondary" />
    </Touchable>
  );
});
