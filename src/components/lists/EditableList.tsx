import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ListRow } from '@/autosave/listRows';
import { RowButton } from '@/components/buttons/RowButton';
import { useDraftSelector } from '@/hooks/autosave/useDraft';

import { EditableRow, type SharedRowProps } from './EditableRow';

type EditableListProps<Row extends ListRow> = SharedRowProps<Row> & {
  addLabel: string;
  addAccessibleName?: string;
};

/** The list of plan items, agenda items, decisions or action items, edited in place. */
export function EditableList<Row extends ListRow>({
  addLabel,
  addAccessibleName,
  ...rowProps
}: EditableListProps<Row>): ReactNode {
  const { editor } = rowProps;
  // A string compares by value, so a keystroke in one row does not re-render the list.
  const rowIdsJson = useDraftSelector(editor.draft, (rows) =>
    JSON.stringify(rows.map((row) => row.id)),
  );
  const rowIds: string[] = JSON.parse(rowIdsJson);

  return (
    <View>
      {rowIds.map((rowId, index) => (
        <EditableRow key={rowId} rowId={rowId} index={index} {...rowProps} />
      ))}
      <RowButton
        icon="add"
        color="textTertiary"
        label={addLabel}
        accessibleName={addAccessibleName}
        onPress={() => editor.addRow()}
      />
    </View>
  );
}
