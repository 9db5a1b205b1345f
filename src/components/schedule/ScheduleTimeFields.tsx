import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/form/FieldError';
import { FormRow } from '@/components/form/FormRow';
import { PickerButton } from '@/components/form/PickerButton';
import { ExtendSeriesRow, RepeatRows } from '@/components/form/RepeatRows';
import { SwitchRow } from '@/components/form/SwitchRow';
import { RowGroup } from '@/components/layout/RowGroup';
import type { ScheduleFormState } from '@/hooks/schedule/useScheduleForm';
import type { SeriesPosition } from '@/storage/series/occurrences';

type ScheduleTimeFieldsProps = { formState: ScheduleFormState; position: SeriesPosition | null };

export function ScheduleTimeFields({ formState, position }: ScheduleTimeFieldsProps): ReactNode {
  const {
    form: { control },
    repeat,
    repeatError,
    setRepeat,
    setFields,
    setAllDay,
    setDate,
    setStart,
    setEnd,
  } = formState;
  const [allDay, date, endDate, start, end] = useWatch({
    control,
    name: ['allDay', 'date', 'endDate', 'start', 'end'],
  });
  const { errors } = useFormState({ control, name: ['date', 'endDate', 'end'] });

  return (
    <RowGroup>
      <SwitchRow label="All day" isOn={allDay} onChange={setAllDay} />
      <FormRow label="Starts">
        <PickerButton label="Start date" mode="date" value={date} onChange={setDate} />
        {!allDay && (
          <PickerButton label="Start time" mode="time" value={start} onChange={setStart} />
        )}
      </FormRow>
      <View>
        <FormRow label="Ends">
          <PickerButton
            label="End date"
            mode="date"
            value={endDate ?? date}
            isInvalid={errors.endDate !== undefined}
            onChange={(value) => setFields({ endDate: value === date ? null : value })}
          />
          {!allDay && (
            <PickerButton
              label="End time"
              mode="time"
              value={end}
              isInvalid={errors.end !== undefined}
              onChange={setEnd}
            />
          )}
        </FormRow>
        <FieldError message={(errors.date ?? errors.endDate ?? errors.end)?.message} />
      </View>
      <RepeatRows
        date={date}
        repeat={repeat}
        position={position}
        error={repeatError}
        onChange={setRepeat}
      />
      {position?.isLast && !formState.hasNewRepeat && (
        <ExtendSeriesRow repeat={position.rule} onChange={setRepeat} />
      )}
    </RowGroup>
  );
}
