import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { AppTextInput } from '@/components/form/AppTextInput';
import { FieldError } from '@/components/form/FieldError';
import { QuickEntryChip } from '@/components/form/QuickEntryChip';
import { RuledInput } from '@/components/form/RuledInput';
import { MAX_LENGTH } from '@/lib/limits';
import type { Schedule } from '@/lib/schemas/schedule';
import type { QuickEntry } from '@/utils/quickEntry';
import { splitLines } from '@/utils/text';

type ScheduleTitleFieldProps = {
  control: Control<Schedule>;
  isNew: boolean;
  onQuickEntry: (entry: QuickEntry) => void;
};

export function ScheduleTitleField({
  control,
  isNew,
  onQuickEntry,
}: ScheduleTitleFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'title' });
  const date = useWatch({ control, name: 'date' });

  return (
    <>
      <AppTextInput
        label="Title"
        placeholder="Title"
        variant="cardTitle"
        value={field.value}
        autoFocus={isNew}
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={{ paddingTop: 14, paddingBottom: 14, paddingHorizontal: 14 }}
        onChangeText={(text) => field.onChange(splitLines(text).join(' '))}
      />
      <FieldError message={fieldState.error?.message} />
      {isNew && (
        <QuickEntryChip
          title={field.value}
          currentDate={date}
          canSpanDays
          className="-mt-3 px-3.5"
          onApply={onQuickEntry}
        />
      )}
    </>
  );
}

export function ScheduleMemoField({ control }: { control: Control<Schedule> }): ReactNode {
  const { field } = useController({ control, name: 'memo' });
  return (
    <RuledInput
      label="Memo"
      placeholder="Memo"
      value={field.value}
      lengthLimit={MAX_LENGTH.scheduleMemo}
      lineCount={4}
      onChangeText={field.onChange}
    />
  );
}
