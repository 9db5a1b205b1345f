import { type ReactNode, useRef } from 'react';
import { Pressable, type TextInput, View } from 'react-native';

import type { ListEditor } from '@/autosave/ListEditor';
import type { ListRow } from '@/autosave/listRows';
import { Checkbox } from '@/components/buttons/Checkbox';
import { AppTextInput } from '@/components/form/AppTextInput';
import { FieldError } from '@/components/form/FieldError';
import { AppText } from '@/components/text/AppText';
import { useDraftSelector } from '@/hooks/autosave/useDraft';
import { type RowFocus, useRowFocus } from '@/hooks/autosave/useRowFocus';
import { useUndoableEdit } from '@/hooks/autosave/useUndoableEdit';
import { isBlank } from '@/utils/text';

import { RowMenuButton } from './RowMenuButton';

export type SharedRowProps<Row extends ListRow> = {
  editor: ListEditor<Row>;
  /** What one row is called, such as "Agenda item". */
  rowName: string;
  /** Gives rows a checkbox in place of a number. */
  onCheck?: (row: Row, isChecked: boolean) => void;
  /** Return true to handle the Return key, which otherwise adds the next row. */
  onSubmit?: (rowId: string) => boolean;
  renderDetails?: (row: Row, focus: RowFocus) => ReactNode;
};

type EditableRowProps<Row extends ListRow> = SharedRowProps<Row> & { rowId: string; index: number };

export function EditableRow<Row extends ListRow>({
  editor,
  rowId,
  index,
  rowName,
  onCheck,
  onSubmit,
  renderDetails,
}: EditableRowProps<Row>): ReactNode {
  const row = useDraftSelector(editor.draft, () => editor.getRow(rowId));
  const error = useDraftSelector(editor.draft, () => editor.getError(rowId));
  const focus = useRowFocus(editor, rowId);

  const editText = useUndoableEdit(
    () => editor.getRow(rowId)?.text ?? '',
    (text) => editor.setRowText(rowId, text),
  );
  const inputRef = useRef<TextInput>(null);

  if (!row) return null;
  const { text } = row;
  const label = `${rowName} ${index + 1}`;
  const isDone = 'done' in row && row.done === true;

  function handleSubmit(): void {
    if (onSubmit?.(rowId)) return;
    if (isBlank(text)) inputRef.current?.blur();
    else editor.addRow(index + 1);
  }

  function handleChangeText(nextText: string): void {
    // Some keyboards send Return as a line break instead of a submit event.
    if (nextText === `${text}\n`) handleSubmit();
    else editText(nextText);
  }

  return (
    <View className="border-b border-separator">
      <View className="flex-row items-start">
        {onCheck ? (
          <Checkbox
            label={text || label}
            isChecked={isDone}
            onChange={(isChecked) => onCheck(row, isChecked)}
          />
        ) : (
          <AppText
            aria-hidden
            variant="label"
            color="meetingText"
            className="w-[50px] pt-3.5 text-center"
          >
            {index + 1}
          </AppText>
        )}
        <AppTextInput
          ref={inputRef}
          label={label}
          value={text}
          color={isDone ? 'textTertiary' : 'textPrimary'}
          multiline
          scrollEnabled={false}
          autoFocus={editor.shouldFocusRow(rowId)}
          submitBehavior="submit"
          returnKeyType="next"
          style={{
            flex: 1,
            paddingTop: 12,
            paddingBottom: 12,
            paddingRight: focus.isEditing ? 0 : 14,
            textDecorationLine: isDone ? 'line-through' : 'none',
          }}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          onFocus={focus.onFocus}
          onBlur={focus.onBlur}
        />
        {focus.isEditing && (
          <RowMenuButton
            editor={editor}
            rowId={rowId}
            rowName={rowName}
            label={`${label} options`}
          />
        )}
      </View>
      <FieldError message={error} className="pb-2.5 pl-[50px] pr-3.5" />
      {renderDetails && (
        <Pressable accessible={false} onPress={() => inputRef.current?.focus()}>
          {renderDetails(row, focus)}
        </Pressable>
      )}
    </View>
  );
}
