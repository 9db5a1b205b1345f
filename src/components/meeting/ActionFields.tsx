import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { todayAtom } from '@/atoms/dates';
import type { ListEditor } from '@/autosave/ListEditor';
import { ChipRow } from '@/components/buttons/ChipRow';
import { ChoiceChip } from '@/components/buttons/ChoiceChip';
import { AppTextInput } from '@/components/form/AppTextInput';
import { Icon } from '@/components/text/Icon';
import type { RowFocus } from '@/hooks/autosave/useRowFocus';
import { useDateTimePicker } from '@/hooks/sheets/useDateTimePicker';
import type { ActionItem } from '@/lib/schemas/actionItem';
import { listDueDateChoices, splitParticipants } from '@/utils/actionItems';
import { formatShortWeekdayDate } from '@/utils/dateFormat';

type ActionFieldsProps = {
  editor: ListEditor<ActionItem>;
  actionItem: ActionItem;
  participants: string;
  focus: RowFocus;
};

/** The owner and due date of the action being edited, one tap each. A second tap clears. */
export function ActionFields({
  editor,
  actionItem,
  participants,
  focus,
}: ActionFieldsProps): ReactNode {
  const showPicker = useDateTimePicker();
  const today = useAtomValue(todayAtom);

  const { id, owner, due } = actionItem;
  const dueChoices = listDueDateChoices(today);
  const isOtherDate = due !== null && dueChoices.every((choice) => choice.date !== due);

  function handlePickDate(): Promise<void> {
    return showPicker({ title: 'Due date', mode: 'date', value: due ?? today }, (date) =>
      editor.saveRow(id, { due: date }),
    );
  }

  return (
    <View className="-mt-1 pb-1.5">
      <ChipRow>
        <View className="w-7">
          <Icon name="person-outline" size={17} color="textSecondary" />
        </View>
        {splitParticipants(participants).map((name) => (
          <ChoiceChip
            key={name}
            label={name}
            accessibleName={`Owner ${name}`}
            isSelected={name === owner}
            onPress={() => editor.saveRow(id, { owner: name === owner ? null : name })}
          />
        ))}
        <AppTextInput
          label="Owner"
          placeholder="Owner"
          variant="paragraph"
          value={owner ?? ''}
          autoCapitalize="words"
          returnKeyType="done"
          style={{ width: 180, minHeight: 44, paddingLeft: 4 }}
          onChangeText={(text) => editor.updateRow(id, { owner: text === '' ? null : text })}
          onFocus={focus.onFocus}
          onBlur={focus.onBlur}
        />
      </ChipRow>
      <ChipRow>
        <View className="w-7">
          <Icon name="alarm-outline" size={17} color="textSecondary" />
        </View>
        {isOtherDate && (
          <ChoiceChip
            label={formatShortWeekdayDate(due, today)}
            isSelected
            onPress={() => editor.saveRow(id, { due: null })}
          />
        )}
        <ChoiceChip
          icon="calendar-outline"
          label="Date"
          accessibleName="Pick due date"
          isSelected={false}
          onPress={handlePickDate}
        />
        {dueChoices.map(({ label, date }) => (
          <ChoiceChip
            key={label}
            label={label}
            accessibleName={`Due ${label}`}
            isSelected={date === due}
            onPress={() => editor.saveRow(id, { due: date === due ? null : date })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
